import { randomUUID } from "expo-crypto";
import type { ByteSource } from "@/src/lib/gwc/byte-source";
import type { CartridgeFile } from "@/src/lib/gwc/cartridge";
import { files } from "@/src/services/files/files";
import type { ProgressListener } from "@/src/services/files/files.types";
import {
  cartridgeFolder,
  fileCache,
  gwcName,
  loadProgram,
  revisionFolder,
  savesFolder,
} from "./cartridge-files";
import { type Cartridge, dropCartridge, putCartridge, useLibrary } from "./cartridges.store";

/** Records share a small storage, so a name cannot be allowed to fill it. */
const LONGEST_NAME = 200;
const oneLine = (text: string) => text.replace(/\s+/g, " ").slice(0, LONGEST_NAME);

export async function newRecord(file: CartridgeFile, isSample: boolean): Promise<Cartridge> {
  return {
    id: randomUUID(),
    revision: randomUUID(),
    name: oneLine(file.header.name) || "Untitled cartridge",
    author: oneLine(file.header.author),
    start: file.header.start,
    artworkId: await file.findArtwork(),
    status: "new",
    importedAt: Date.now(),
    isSample,
  };
}

/** A save fits only the program that made it. If the old file is unreadable, this one may be its repair. */
export async function changesProgram(old: Cartridge, file: CartridgeFile): Promise<boolean> {
  const before = await loadProgram(old.id).catch(() => undefined);
  const { chunk } = await file.readProgram();
  return (
    !!before && (chunk.length !== before.chunk.length || chunk.some((byte, at) => byte !== before.chunk[at]))
  );
}

export const hasSaves = async (id: string) => (await files.list(savesFolder(id))).length > 0;

/** Stores the file and then its record. If either fails, it rejects and the library is as it was. */
export async function storeCartridge(
  cartridge: Cartridge,
  source: ByteSource,
  onProgress: ProgressListener,
): Promise<void> {
  await files.copyIn(gwcName(cartridge), source, onProgress);
  const before = useLibrary.getState();
  putCartridge(cartridge);
  if (await useLibrary.written()) return;
  useLibrary.setState(before);
  const isNew = !before.cartridges.some(({ id }) => id === cartridge.id);
  await files.remove(isNew ? cartridgeFolder(cartridge.id) : revisionFolder(cartridge));
  throw new Error("The library could not be written.");
}

const forgetFiles = ({ revision }: Cartridge) => fileCache.removeQueries({ queryKey: [revision] });

/** Clears up after Replace. The new file is in use by now, so a failure here only costs space. */
export async function removeReplaced(old: Cartridge, { withSaves }: { withSaves: boolean }): Promise<void> {
  const folders = withSaves ? [savesFolder(old.id), revisionFolder(old)] : [revisionFolder(old)];
  await Promise.allSettled(folders.map((folder) => files.remove(folder)));
  forgetFiles(old);
}

/** The files go first: on a full device, the record cannot be written before they have made room. */
export async function removeCartridge(cartridge: Cartridge): Promise<void> {
  await files.remove(cartridgeFolder(cartridge.id));
  dropCartridge(cartridge.id);
  forgetFiles(cartridge);
}
