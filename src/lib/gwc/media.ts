import { beepsToWav, parseFdl } from "./beeps";
import { checkRange, cursorAt } from "./byte-cursor";
import { type ByteSource, sourceOfBytes } from "./byte-source";

export interface Medium {
  kind: "image" | "sound";
  /** Also its file extension: "bmp", "png", "jpg", "gif", "wav", "mp3" or "ogg". */
  format: string;
  content: ByteSource;
}

interface MediaRecord {
  type: number;
  offset: number;
  length: number;
}

const fdlType = 19;
/** More than the beeps that are rendered can take. */
const longestFdl = 180_000;

/** By the container's type code. SND, SWF and text records cannot be shown or played. */
const playableTypes: Record<number, Omit<Medium, "content">> = {
  1: { kind: "image", format: "bmp" },
  2: { kind: "image", format: "png" },
  3: { kind: "image", format: "jpg" },
  4: { kind: "image", format: "gif" },
  17: { kind: "sound", format: "wav" },
  18: { kind: "sound", format: "mp3" },
  [fdlType]: { kind: "sound", format: "wav" },
  21: { kind: "sound", format: "ogg" },
};

/** A media object is a count and that many records. A count of 0 is a medium left out for this device. */
export async function readMediaRecords(source: ByteSource, objectOffset: number) {
  const count = (await cursorAt(source, objectOffset, 1)).u8();
  const records: MediaRecord[] = [];
  for (let next = objectOffset + 1; records.length < count;) {
    const cursor = await cursorAt(source, next, 8);
    const record = { type: cursor.i32(), length: cursor.i32(), offset: next + 8 };
    checkRange(source, record.offset, record.length);
    records.push(record);
    next = record.offset + record.length;
  }
  return records;
}

/** The object's first record that can be shown or played. */
export async function openMedium(source: ByteSource, objectOffset: number): Promise<Medium | undefined> {
  for (const { type, offset, length } of await readMediaRecords(source, objectOffset)) {
    const playable = playableTypes[type];
    if (!playable || length === 0) continue;
    const content: ByteSource =
      type === fdlType
        ? sourceOfBytes(beepsToWav(parseFdl(await source.read(offset, Math.min(length, longestFdl)))))
        : { size: length, read: (at, count) => source.read(offset + at, Math.min(count, length - at)) };
    return { ...playable, content };
  }
  return undefined;
}
