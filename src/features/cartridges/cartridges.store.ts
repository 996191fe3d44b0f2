import * as v from "valibot";
import { createPersistedStore } from "@/src/services/storage/persisted-store";

/** Both name a folder. */
const folderName = v.pipe(v.string(), v.regex(/^[\w-]+$/));

const cartridgeRecord = v.object({
  id: folderName,
  /** New for each imported file, so that Replace never writes over the one in use. */
  revision: folderName,
  name: v.string(),
  author: v.string(),
  /** 2 and up, for those added with "Keep both". */
  copyNumber: v.optional(v.number()),
  /** Unset for a cartridge that plays anywhere. */
  start: v.optional(v.object({ lat: v.number(), lon: v.number() })),
  artworkId: v.optional(v.number()),
  status: v.picklist(["new", "in-progress", "completed"]),
  /** Set on completion, never earlier. It may be empty. */
  completionCode: v.optional(v.string()),
  importedAt: v.number(),
  /** The bundled cartridge, added by the library's own button. No imported file can claim it. */
  isSample: v.boolean(),
});

export type Cartridge = v.InferOutput<typeof cartridgeRecord>;

/** Descriptions can be long, so they stay in the files and out of this record. */
export const useLibrary = createPersistedStore({
  name: "cartridges",
  subject: "cartridge library",
  version: 1,
  fields: { cartridges: v.array(cartridgeRecord) },
  initial: { cartridges: [] },
});

export const findCartridge = (id: string) =>
  useLibrary.getState().cartridges.find((cartridge) => cartridge.id === id);

/** Adds the record, or takes the place of the one with its id. */
export function putCartridge(cartridge: Cartridge): void {
  useLibrary.setState(({ cartridges }) => ({
    cartridges: [...cartridges.filter(({ id }) => id !== cartridge.id), cartridge],
  }));
}

export function dropCartridge(id: string): void {
  useLibrary.setState(({ cartridges }) => ({ cartridges: cartridges.filter((other) => other.id !== id) }));
}

/** A completed cartridge stays completed when it is played again. */
export function markInProgress(id: string): void {
  const cartridge = findCartridge(id);
  if (cartridge?.status === "new") putCartridge({ ...cartridge, status: "in-progress" });
}

/** For when the only game has been discarded. */
export function markUnplayed(id: string): void {
  const cartridge = findCartridge(id);
  if (cartridge?.status === "in-progress") putCartridge({ ...cartridge, status: "new" });
}

export function markCompleted(id: string, code: string): void {
  const cartridge = findCartridge(id);
  if (cartridge) {
    putCartridge({ ...cartridge, status: "completed", completionCode: code || cartridge.completionCode });
  }
}

export const titleOf = ({ name, copyNumber }: Cartridge) => (copyNumber ? `${name} (${copyNumber})` : name);
