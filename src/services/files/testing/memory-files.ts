/**
 * A stand-in for the files service:
 *
 *   jest.mock("@/src/services/files/files", () => require("@/src/services/files/testing/memory-files"));
 *   beforeEach(() => memoryFiles.reset());
 */
import { sourceOfBytes } from "@/src/lib/gwc/byte-source";
import type { FileStore } from "../files.types";

const contents = new Map<string, Uint8Array>();
const prefixOf = (folder: string) => folder.replace(/\/?$/, "/");

export const memoryFiles = {
  /** While set, every write rejects. */
  full: false,
  names: () => [...contents.keys()].sort(),
  reset() {
    contents.clear();
    memoryFiles.full = false;
  },
};

export const files: FileStore = {
  async write(name, content) {
    if (memoryFiles.full) throw new Error("No space left on device");
    contents.set(name, Buffer.from(content));
  },
  async copyIn(name, source, onProgress) {
    await files.write(name, await source.read(0, source.size));
    onProgress?.(1);
  },
  async readText(name) {
    const bytes = contents.get(name);
    return bytes && Buffer.from(bytes).toString();
  },
  async open(name) {
    const bytes = contents.get(name);
    return bytes && sourceOfBytes(bytes);
  },
  async list(folder) {
    const inside = memoryFiles.names().filter((name) => name.startsWith(prefixOf(folder)));
    return [...new Set(inside.map((name) => name.slice(prefixOf(folder).length).replace(/\/.*/, "")))];
  },
  async remove(name) {
    for (const key of memoryFiles.names()) {
      if (key === name || key.startsWith(prefixOf(name))) contents.delete(key);
    }
  },
  uri: async (name) => (contents.has(name) ? `memory:///${name}` : undefined),
};
