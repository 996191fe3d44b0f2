import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { ByteSource } from "@/src/lib/gwc/byte-source";

let temporaryCount = 0;

/** A name that is not in use. The first call clears what an earlier run left when it was killed. */
export function temporaryFile() {
  const folder = new Directory(Paths.cache, "unfinished-files");
  if (temporaryCount === 0) removeIfPresent(folder);
  folder.create({ idempotent: true });
  return new File(folder, String(++temporaryCount));
}

export function removeIfPresent(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const sourceOfFile = (file: File): ByteSource => ({
  size: file.size,
  async read(offset, length) {
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
});
