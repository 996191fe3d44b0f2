import { Vibration } from "react-native";
import { markCompleted } from "@/src/features/cartridges/cartridges.store";
import type { Game, GameCommand, GameEffect, GameStep, ScriptProblem } from "@/src/lib/wherigo/game.types";
import { announce } from "@/src/services/announce";
import { haptics } from "@/src/services/haptics";
import { panelAfter } from "./play.panel";
import { Saver, type SavePoint } from "./play.saver";
import { Speaker } from "./play.speaker";
import { usePlay } from "./play.store";

/** Long enough to be felt through a jacket while walking. */
const POCKET_BUZZ = [0, 400, 200, 400];

/** Drives an open game: sends it commands, keeps its timers going, and carries out its effects. */
export class Runner {
  readonly saver: Saver;
  readonly speaker: Speaker;
  /** An event was cut off half way, so the game can neither go on nor be saved. */
  broken = false;
  private readonly knownProblems = new Set<string>();
  private tickTimer?: ReturnType<typeof setTimeout>;
  private paused = false;
  private stopped = false;

  constructor(
    private readonly cartridgeId: string,
    private readonly game: Game,
    point: SavePoint,
  ) {
    this.saver = new Saver(cartridgeId, game, (step) => this.follow(step), point);
    this.speaker = new Speaker(cartridgeId, () =>
      this.send({ type: "note", text: "A sound could not be played, and was skipped." }),
    );
  }

  send(command: GameCommand): void {
    if (!this.stopped && !this.broken) this.follow(this.game.send(command), command.type);
  }

  setPaused(paused: boolean): void {
    if (paused === this.paused) return;
    this.paused = paused;
    this.send({ type: paused ? "pause" : "unpause" });
  }

  follow(step: GameStep, cause?: GameCommand["type"]): void {
    if (this.stopped) return;
    const before = usePlay.getState();
    const beating = cause === "tick" && this.game.nextTickInMs() !== undefined;
    const after = panelAfter(before, step, beating ? "beat" : cause);
    usePlay.setState({ ...after, unsaved: this.saver.unsaved }, true);
    const unasked = cause === "fix" || cause === "tick";
    const reached = after.cover === "pocket" && step.effects.some(({ type }) => type === "entered");
    if (reached || (unasked && after.promptCalls > before.promptCalls)) this.nudge();

    // Problems come first: a save that the same event asked for must not pass for the one before the error.
    for (const effect of step.effects) if (effect.type === "problem") this.meet(effect.problem);
    clearTimeout(this.tickTimer);
    if (this.broken) return;
    for (const effect of step.effects) this.carryOut(effect);

    if (!usePlay.getState().trouble) this.saver.followGame();
    const wait = this.game.nextTickInMs();
    clearTimeout(this.tickTimer);
    if (wait !== undefined) this.tickTimer = setTimeout(() => this.send({ type: "tick" }), wait);
  }

  /** The player has seen the code. The farewell that came before it is no reason to ask about saving. */
  closeCompletion(): void {
    if (usePlay.getState().completionDue && this.saver.unsaved) void this.saver.save("checkpoint");
    usePlay.setState({ completionDue: false, cover: undefined });
  }

  /** Runs the cartridge's `OnEnd`, whose effects nobody is left to see. */
  end(): void {
    if (!this.stopped && !this.broken) this.game.send({ type: "end" });
    this.stop();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.tickTimer);
    this.saver.stop();
    this.speaker.stop();
  }

  private nudge() {
    if (usePlay.getState().cover === "pocket") Vibration.vibrate(POCKET_BUZZ);
    else haptics.tap();
  }

  private carryOut(effect: GameEffect) {
    switch (effect.type) {
      case "sound":
        return this.speaker.play(effect.media);
      case "beep":
        return this.speaker.play("beep");
      case "stop-sound":
        return this.speaker.stop();
      case "entered":
        haptics.success();
        return announce(`Entered ${effect.name}`);
      case "checkpoint":
        // After an error it would replace the save that the player is being offered.
        return usePlay.getState().trouble ? undefined : void this.saver.save("checkpoint");
      case "save-and-close":
        return void this.saver
          .save("checkpoint")
          .then((closing) => this.stopped || usePlay.setState({ closing }));
      case "completed":
        markCompleted(this.cartridgeId, this.game.view.completionCode ?? "");
        usePlay.setState({ completionDue: true });
        return void this.saver.save("user");
    }
  }

  private meet(problem: ScriptProblem) {
    const open = usePlay.getState().trouble;
    if (problem.fatal) {
      this.broken = true;
      this.saver.stop();
      this.speaker.stop();
    }
    if (open && !problem.fatal) return;
    usePlay.setState({ trouble: { ...open, problem } });
    this.nudge();
    if (open) return;
    // An error that comes again must not push out the save from before its first time.
    const kept = this.knownProblems.has(problem.details)
      ? this.saver.latestSave()
      : this.saver.keepBeforeError();
    this.knownProblems.add(problem.details);
    void kept
      .catch(() => this.saver.latestSave())
      .then(
        (lastSave) =>
          this.stopped ||
          usePlay.setState(({ trouble }) => ({ trouble: trouble && { ...trouble, lastSave } })),
      );
  }
}
