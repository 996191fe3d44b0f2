import { create } from "zustand";
import { savesFolder } from "@/src/features/cartridges/cartridge-files";
import { files } from "@/src/services/files/files";
import { SAVE_KINDS, type SaveFile, type SaveKind } from "./saves.types";

/** Each kind is pruned by itself, so that none pushes out another. */
const KEPT: Record<SaveKind, number> = {
  user: 3,
  checkpoint: 3,
  recovery: 2,
  dropped: 1,
  preerror: 2,
  damaged: 3,
};

/** Counts changes, for the views that list saves. */
export const useSavesRevision = create(() => 0);

const pathOf = ({ cartridgeId, serial, kind, savedAt }: SaveFile) =>
  `${savesFolder(cartridgeId)}/${serial}-${kind}-${savedAt}.json`;

const isReal = ({ kind }: SaveFile) => kind === "user" || kind === "checkpoint";

/** Of a list that is newest first: the saves that Resume can continue from. */
export const resumable = (saves: readonly SaveFile[]): SaveFile[] =>
  saves.filter((save) => isReal(save) || save.kind === "recovery");

async function list(cartridgeId: string): Promise<SaveFile[]> {
  const saves = (await files.list(savesFolder(cartridgeId))).flatMap((name) => {
    const [, serial, kindText, savedAt] = /^(\d+)-([a-z]+)-(\d+)\.json$/.exec(name) ?? [];
    const kind = SAVE_KINDS.find((known) => known === kindText);
    return kind ? [{ cartridgeId, serial: Number(serial), kind, savedAt: Number(savedAt) }] : [];
  });
  return saves.sort((a, b) => b.serial - a.serial);
}

// What is left over does no harm, and goes with the next write.
const removeAll = (saves: SaveFile[]) => Promise.allSettled(saves.map((save) => files.remove(pathOf(save))));

/** Always a new file. Older ones go only once it is there. */
async function add(cartridgeId: string, kind: SaveKind, data: string, savedAt: number) {
  const older = await list(cartridgeId);
  const save = { cartridgeId, serial: (older[0]?.serial ?? 0) + 1, kind, savedAt };
  await files.write(pathOf(save), data);
  await removeAll([
    ...older.filter((other) => other.kind === kind).slice(KEPT[kind] - 1),
    ...older.filter((other) => isReal(save) && other.kind === "recovery"),
  ]);
  return save;
}

async function copy(save: SaveFile, kind: SaveKind) {
  return add(save.cartridgeId, kind, (await files.readText(pathOf(save))) ?? "", save.savedAt);
}

let queue: Promise<unknown> = Promise.resolve();

/** One at a time, so that a save sees all that was asked for before it. */
function inTurn<T>(work: () => Promise<T>): Promise<T> {
  const result = queue.then(work);
  queue = result.catch(() => undefined);
  return result;
}

const change = <T>(work: () => Promise<T>) =>
  inTurn(work).finally(() => useSavesRevision.setState((revision) => revision + 1, true));

/** Newest first. */
export const listSaves = (cartridgeId: string): Promise<SaveFile[]> =>
  inTurn(async () => (await list(cartridgeId)).filter(({ kind }) => kind !== "damaged"));

export const readSave = (save: SaveFile): Promise<string | undefined> =>
  inTurn(() => files.readText(pathOf(save)));

export const writeSave = (cartridgeId: string, kind: SaveKind, data: string): Promise<SaveFile> =>
  change(() => add(cartridgeId, kind, data, Date.now()));

/** Copies the save that Resume would open, if there is one. */
export const keepLatestSave = (
  cartridgeId: string,
  kind: "dropped" | "preerror",
): Promise<SaveFile | undefined> =>
  change(async () => {
    const [latest] = resumable(await list(cartridgeId));
    return latest && copy(latest, kind);
  });

/** Makes a real save of the recovery that an interrupted game left. Gives the save that Resume now opens. */
export const adoptRecovery = (cartridgeId: string): Promise<SaveFile | undefined> =>
  change(async () => {
    const [latest] = resumable(await list(cartridgeId));
    return latest?.kind === "recovery" ? copy(latest, "user") : latest;
  });

export const removeRecoveries = (cartridgeId: string): Promise<unknown> =>
  change(async () => removeAll((await list(cartridgeId)).filter(({ kind }) => kind === "recovery")));

export const setSaveAside = (save: SaveFile): Promise<unknown> =>
  change(async () => {
    await copy(save, "damaged");
    await removeAll([save]);
  });
