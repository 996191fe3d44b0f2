import { AppState } from "react-native";
import { markInProgress } from "@/src/features/cartridges/cartridges.store";
import { tell } from "@/src/features/notices/notices.store";
import type { Coordinate } from "@/src/lib/geo/coordinate";
import type { Fix } from "@/src/lib/wherigo/game.types";
import {
  locationStatus,
  requestLocationAccess,
  watchLocationAccess,
} from "@/src/services/location/location-access";
import type { PositionFix, Stop } from "@/src/services/location/location.types";
import { explainFailure, openGame, readSource, type GameSource } from "./play.opener";
import { isRough, watchTrustedPosition } from "./play.position";
import { usePlayPrefs } from "./play.prefs";
import { Runner } from "./play.runner";
import { FRESH_PLAY, usePlay } from "./play.store";
import type { Opening } from "./play.types";

/** Cartridges wait for an accuracy between 1 and 30 m, so a device that gives none is taken to have this. */
const ASSUMED_ACCURACY_M = 10;
const PRACTICE_ACCURACY_M = 3;

const toGameFix = ({ lat, lon, altitudeM, accuracyM = ASSUMED_ACCURACY_M }: PositionFix): Fix => ({
  lat,
  lon,
  altitudeM,
  accuracyM,
});

/** One visit to the play screen: opens a game, feeds it positions, and pauses it when it cannot be played. */
export class PlaySession {
  runner?: Runner;
  private source?: GameSource;
  private openings = 0;
  private inBackground = false;
  private held = false;
  private stopFixes?: Stop;
  private stops: Stop[] = [];

  constructor(
    readonly cartridgeId: string,
    readonly canPractise: boolean,
  ) {}

  begin(opening: Opening): void {
    const appState = AppState.addEventListener("change", (state) =>
      this.setBackground(state === "background"),
    );
    this.stops = [
      () => appState.remove(),
      watchLocationAccess(() => this.review()),
      usePlay.subscribe(
        (state, before) => !state.trouble !== !before.trouble && queueMicrotask(() => this.review()),
      ),
    ];
    usePlay.setState(FRESH_PLAY, true);
    void this.open(opening);
    this.setPractice(this.canPractise && usePlayPrefs.getState().practiceWalk, { remember: false });
  }

  /** Puts another game in this one's place. What this one has not written is dropped. */
  async open(opening: Opening): Promise<void> {
    const turn = ++this.openings;
    this.runner?.stop();
    this.runner = this.source = undefined;
    usePlay.setState(({ position, practice }) => ({ ...FRESH_PLAY, position, practice }), true);
    try {
      const source = await readSource(this.cartridgeId, opening);
      if (turn !== this.openings) return;
      this.source = source;
      usePlay.setState({ phase: "locating" });
      this.startIfLocated();
    } catch (error) {
      await this.fail(turn, error);
    }
  }

  /** A new game lays out its zones round the first fix, so it waits for a good one unless told not to. */
  startIfLocated({ evenIfRough = false } = {}): void {
    const { phase, position } = usePlay.getState();
    if (phase !== "locating" || !this.source || !position) return;
    if (evenIfRough || this.source.from || !isRough(position)) void this.start(this.source, position);
  }

  setPractice(practice: boolean, { remember = true } = {}): void {
    if (practice && !this.canPractise) return;
    if (remember) usePlayPrefs.setState({ practiceWalk: practice });
    const spot = usePlay.getState().position ?? usePlayPrefs.getState().practiceSpot;
    usePlay.setState({ practice, position: undefined });
    this.review();
    if (practice) this.walkTo(spot);
    else void requestLocationAccess();
  }

  walkTo({ lat, lon }: Coordinate): void {
    if (usePlay.getState().practice) this.move({ lat, lon, accuracyM: PRACTICE_ACCURACY_M, at: Date.now() });
  }

  /** Pauses the game while the player decides something. */
  hold(held: boolean): void {
    this.held = held;
    this.review();
  }

  /** The screen is gone. If nobody decided what happens to unsaved progress, a recovery save holds it. */
  close(): void {
    this.openings++;
    this.stops.forEach((stop) => stop());
    this.stops = [];
    this.review();
    if (this.runner?.saver.unsaved) void this.runner.saver.recover();
    this.runner?.stop();
    this.runner = undefined;
    usePlay.setState(FRESH_PLAY, true);
  }

  private async start(source: GameSource, position: PositionFix) {
    const turn = this.openings;
    usePlay.setState({ phase: "starting" });
    try {
      // A cartridge's opening can hold the thread for seconds: let the screen say so first.
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      if (turn !== this.openings) return;
      const { game, point, ...opening } = await openGame(source, toGameFix(position));
      if (turn !== this.openings) return;
      markInProgress(this.cartridgeId);
      this.runner = new Runner(this.cartridgeId, game, point);
      this.runner.follow(opening);
      usePlay.setState({ phase: "playing" });
      this.review();
      const latest = usePlay.getState().position;
      if (latest && latest !== position) this.move(latest);
    } catch (error) {
      await this.fail(turn, error);
    }
  }

  private async fail(turn: number, error: unknown) {
    const failure = await explainFailure(error, this.source);
    if (turn === this.openings) usePlay.setState({ phase: "failed", failure });
  }

  private move(position: PositionFix) {
    usePlay.setState({ position });
    this.startIfLocated();
    if (!this.runner || this.paused) return;
    const progress = usePlay.getState().view?.progress;
    this.runner.send({ type: "fix", fix: toGameFix(position) });
    // A practice walk goes on from where the sample was last played, with GPS or without.
    const worthKeeping = usePlay.getState().practice || usePlay.getState().view?.progress !== progress;
    if (this.canPractise && worthKeeping)
      usePlayPrefs.setState({ practiceSpot: { lat: position.lat, lon: position.lon } });
  }

  private get paused() {
    const { practice, trouble } = usePlay.getState();
    return this.inBackground || this.held || !!trouble || (!practice && locationStatus() !== "granted");
  }

  /** Brings the GPS and the game's clock in line with the session's state. */
  private review() {
    const open = this.stops.length > 0;
    if (open && !this.inBackground && !usePlay.getState().practice) {
      this.stopFixes ??= watchTrustedPosition((fix) => this.move(fix));
    } else {
      this.stopFixes?.();
      this.stopFixes = undefined;
    }
    if (open) this.runner?.setPaused(this.paused);
  }

  private setBackground(inBackground: boolean) {
    if (inBackground === this.inBackground) return;
    this.inBackground = inBackground;
    this.review();
    if (!this.runner || usePlay.getState().trouble) return;
    if (inBackground) return void this.runner.saver.recover();
    if (usePlayPrefs.getState().toldOfBackgroundPause) return;
    usePlayPrefs.setState({ toldOfBackgroundPause: true });
    void tell(
      "The game paused while you were away",
      "In the background, timers stop and zones are not entered. To keep playing with the phone put away, use Pocket mode.",
    );
  }
}
