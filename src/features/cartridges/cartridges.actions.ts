import { create } from "zustand";
import sampleAsset from "@/assets/sample/sauna-elf.gwc";
import { ask, tell, toast } from "@/src/features/notices/notices.store";
import { type CartridgeFile, readCartridge } from "@/src/lib/gwc/cartridge";
import { CartridgeError } from "@/src/lib/gwc/cartridge-error";
import type { OutsideFile } from "@/src/services/files/files.types";
import { openBundledFile, openOutsideFile, pickFile } from "@/src/services/files/outside-files";
import { haptics } from "@/src/services/haptics";
import {
  changesProgram,
  hasSaves,
  newRecord,
  removeCartridge,
  removeReplaced,
  storeCartridge,
} from "./cartridges.storage";
import { type Cartridge, titleOf, useLibrary } from "./cartridges.store";

/** The import under way. It has no name until its header is read. */
export const useImport = create<{ progress?: { name?: string; share: number } }>(() => ({}));

/** A smaller file is in before its progress could be read. */
const INSTANT_SIZE = 2 * 1024 * 1024;

interface ImportPlan {
  record: Cartridge;
  replaces?: { old: Cartridge; withSaves: boolean };
}

/** Asks what to do if the library has the same name and author. Unset if the user cancels. */
async function planImport(record: Cartridge, file: CartridgeFile): Promise<ImportPlan | undefined> {
  const namesakes = useLibrary
    .getState()
    .cartridges.filter(({ name, author }) => name === record.name && author === record.author)
    .sort((a, b) => (b.copyNumber ?? 1) - (a.copyNumber ?? 1));
  const [old] = namesakes;
  if (!old) return { record };

  const changed = await changesProgram(old, file);
  const saved = await hasSaves(old.id);
  const replace = { value: "replace", label: "Replace", danger: saved && changed } as const;
  const keepBoth = { value: "keep-both", label: "Keep both" } as const;
  const consequence = changed
    ? " This file is a different version, so replacing it will end your saved game."
    : " Replacing it keeps your saved game.";
  const choice = await ask({
    title: "Already in your library",
    message: `You have “${titleOf(old)}”${old.author && ` by ${old.author}`}.${saved ? consequence : ""}`,
    choices: replace.danger ? [keepBoth, replace] : [replace, keepBoth],
  });
  if (!choice) return undefined;
  if (choice === "keep-both") return { record: { ...record, copyNumber: (old.copyNumber ?? 1) + 1 } };

  const { id, copyNumber, completionCode } = old;
  const status = changed && old.status === "in-progress" ? "new" : old.status;
  return {
    record: { ...record, id, copyNumber, completionCode, status },
    replaces: { old, withSaves: changed },
  };
}

async function importFile(source: OutsideFile, isSample: boolean) {
  const show = (share: number, name?: string) =>
    source.size > INSTANT_SIZE && useImport.setState({ progress: { name, share } });
  show(0);
  const file = await readCartridge(source);
  const candidate = await newRecord(file, isSample);
  const plan = await planImport(candidate, file);
  if (!plan) return undefined;

  try {
    await storeCartridge(plan.record, source, (share) => show(share, candidate.name));
  } catch {
    throw new CartridgeError(
      "The cartridge could not be stored",
      "Your device may be out of space. Free some and try again. Your library is as it was.",
    );
  }
  if (plan.replaces) await removeReplaced(plan.replaces.old, plan.replaces);
  haptics.success();
  toast(plan.replaces ? "Cartridge replaced" : "Added to your library", { tone: "success" });
  return plan.record.id;
}

let lastImport: Promise<unknown> = Promise.resolve();

/** One import at a time, so that each sees what the one before added. */
function importInTurn(source: OutsideFile, isSample: boolean) {
  const turn = lastImport
    .then(() => importFile(source, isSample))
    .finally(() => {
      useImport.setState({ progress: undefined });
      source.release?.();
    });
  lastImport = turn.catch(() => undefined);
  return turn;
}

/** Gives the cartridge's id. If there is none, the user has cancelled or been told why. */
async function importAndTell(opening: Promise<OutsideFile | undefined>, isSample: boolean) {
  try {
    const source = await opening;
    return source && (await importInTurn(source, isSample));
  } catch (error) {
    if (error instanceof CartridgeError) void tell(error.message, error.hint);
    else
      void tell(
        "The file could not be read",
        "If it is in a cloud folder, download it first. Then try again.",
      );
    return undefined;
  }
}

export const importOutsideFile = (uri: string) => importAndTell(openOutsideFile(uri), false);
export const importPickedFile = () => importAndTell(pickFile(".gwc"), false);
export const addSample = () => importAndTell(openBundledFile(sampleAsset), true);

/** Asks first. `onConfirmed` lets its screen leave while there is still something to show. */
export async function deleteCartridge(cartridge: Cartridge, onConfirmed: () => void): Promise<void> {
  const lost = cartridge.completionCode ? "Its saved games and its completion code" : "Any saved games";
  const choice = await ask({
    title: `Delete “${titleOf(cartridge)}”?`,
    message: `${lost} will be deleted with it. This cannot be undone.`,
    choices: [{ value: "delete", label: "Delete", danger: true }],
  });
  if (!choice) return;
  onConfirmed();
  try {
    await removeCartridge(cartridge);
    toast("Cartridge deleted");
  } catch {
    void tell("The cartridge could not be deleted", "Restart the app and try again.");
  }
}
