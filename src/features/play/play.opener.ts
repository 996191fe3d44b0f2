import Constants from "expo-constants";
import { Platform } from "react-native";
import { loadProgram } from "@/src/features/cartridges/cartridge-files";
import {
  adoptRecovery,
  keepLatestSave,
  listSaves,
  readSave,
  resumable,
  setSaveAside,
} from "@/src/features/saves/saves.storage";
import type { SaveFile } from "@/src/features/saves/saves.types";
import { whenSaved } from "@/src/features/saves/saves.words";
import { restoreGame, startGame } from "@/src/lib/wherigo/game";
import type { Fix, GameHost, GameProgram, OpenedGame } from "@/src/lib/wherigo/game.types";
import { SaveError } from "@/src/lib/wherigo/save-error";
import type { SavePoint } from "./play.saver";
import type { Opening, OpeningFailure } from "./play.types";

const SYSTEM = Platform.select({ ios: "iOS", android: "Android", default: "Web" });

const host: GameHost = {
  now: () => Date.now(),
  platform: `${SYSTEM} ${Platform.Version}`,
  appVersion: Constants.expoConfig?.version ?? "",
};

export interface GameSource {
  cartridgeId: string;
  program: GameProgram;
  /** Unset for a new game. */
  from?: { save: SaveFile; data: string };
}

/** Reads all that opening needs, while the GPS is still looking for a position. */
export async function readSource(cartridgeId: string, opening: Opening): Promise<GameSource> {
  const program = await loadProgram(cartridgeId);
  const save =
    opening === "latest"
      ? resumable(await listSaves(cartridgeId))[0]
      : opening === "new"
        ? undefined
        : opening;
  return { cartridgeId, program, from: save && { save, data: (await readSave(save)) ?? "" } };
}

/** Opens the game, after making safe whatever an earlier one left. Rejects with a `SaveError` or a storage error. */
export async function openGame(
  { cartridgeId, program, from }: GameSource,
  fix: Fix,
): Promise<OpenedGame & { point?: SavePoint }> {
  if (!from) {
    await adoptRecovery(cartridgeId);
    await keepLatestSave(cartridgeId, "dropped");
    return startGame(program, host, fix);
  }
  const opened = restoreGame(program, host, from.data, fix);
  const wasLatest = resumable(await listSaves(cartridgeId))[0]?.serial === from.save.serial;
  // With storage full, the newest game still opens, and counts as unsaved.
  const latest = await (wasLatest
    ? adoptRecovery(cartridgeId).catch(() => undefined)
    : adoptRecovery(cartridgeId));
  const movedOn = opened.effects.some(({ type }) => type === "entered");
  return {
    ...opened,
    point: latest && wasLatest && !movedOn ? { save: latest, view: opened.view } : undefined,
  };
}

const SAVE_FAULTS: Record<SaveError["kind"], string> = {
  damaged: "is damaged",
  unsavable: "is damaged",
  "other-cartridge": "belongs to another version of this cartridge",
  "newer-version": "was made by a newer version of this app",
};

/** Says why a game did not open, and finds the save before a bad one. */
export async function explainFailure(
  error: unknown,
  source: GameSource | undefined,
): Promise<OpeningFailure> {
  if (!source)
    return {
      title: "This cartridge could not be read",
      detail: "Its file is missing or damaged. Import it again; choosing Replace keeps your saves.",
    };
  if (!(error instanceof SaveError) || !source.from)
    return {
      title: "The game could not be opened",
      detail:
        "Your saved game has to be kept first, and the device's storage may be full. Free some space and try again.",
    };
  const { save } = source.from;
  if (error.kind === "damaged") await setSaveAside(save).catch(() => undefined);
  const older = (await listSaves(save.cartridgeId).catch(() => [])).filter(
    ({ serial }) => serial < save.serial,
  );
  return {
    title: "This save cannot be opened",
    detail: `The save from ${whenSaved(save)} ${SAVE_FAULTS[error.kind]}.`,
    earlier: resumable(older)[0] ?? older[0],
  };
}
