import { Directory, File, FileMode, Paths } from "expo-file-system";
import { sourceOfBytes } from "@/src/lib/gwc/byte-source";
import type { FileStore } from "./files.types";
import { removeIfPresent, sourceOfFile, temporaryFile } from "./native-file";
import { forEachPiece } from "./pieces";

// The documents folder moves when iOS updates the app, which is why names are relative.
const fileAt = (name: string) => new File(Paths.document, name);
const folderAt = (name: string) => new Directory(Paths.document, name);

function existing(name: string) {
  const file = fileAt(name);
  return file.exists ? file : undefined;
}

async function writeThenMove(name: string, fill: (temporary: File) => void | Promise<void>) {
  const temporary = temporaryFile();
  try {
    temporary.create();
    await fill(temporary);
    const target = fileAt(name);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    // Synchronous, so that nothing reads or writes between its delete and its rename.
    temporary.moveSync(target, { overwrite: true });
  } catch (error) {
    removeIfPresent(temporary);
    throw error;
  }
}

// Bytes go through a handle: Android's File.write can stop short on a full disk without an error.
const copyIn: FileStore["copyIn"] = (name, source, onProgress) =>
  writeThenMove(name, async (temporary) => {
    const handle = temporary.open(FileMode.WriteOnly);
    try {
      await forEachPiece(source, (piece) => handle.writeBytes(piece), onProgress);
    } finally {
      handle.close();
    }
  });

export const files: FileStore = {
  copyIn,
  write: (name, content) =>
    typeof content === "string"
      ? writeThenMove(name, (temporary) => temporary.write(content))
      : copyIn(name, sourceOfBytes(content)),
  readText: async (name) => existing(name)?.text(),
  async open(name) {
    const file = existing(name);
    return file && sourceOfFile(file);
  },
  async list(name) {
    const folder = folderAt(name);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },
  async remove(name) {
    const folder = folderAt(name);
    removeIfPresent(folder.exists ? folder : fileAt(name));
  },
  uri: async (name) => existing(name)?.uri,
};
