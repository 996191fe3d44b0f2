import { fromBytes } from "@/src/lib/lua/byte-string";
import type { ByteString } from "@/src/lib/lua/lua.types";
import type { ByteSource } from "./byte-source";
import { damagedCartridge } from "./cartridge-error";

/** Reads little-endian fields one after another, and refuses to run past the end. */
export class ByteCursor {
  private readonly view: DataView;
  private position = 0;

  constructor(private readonly bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  /** Returns where the skipped bytes begin. */
  skip(length: number) {
    const start = this.position;
    if (start + length > this.bytes.length) throw damagedCartridge();
    this.position += length;
    return start;
  }

  u8() {
    return this.view.getUint8(this.skip(1));
  }

  u16() {
    return this.view.getUint16(this.skip(2), true);
  }

  i32() {
    return this.view.getInt32(this.skip(4), true);
  }

  f64() {
    return this.view.getFloat64(this.skip(8), true);
  }

  /** Bytes up to a zero. */
  string(): ByteString {
    const end = this.bytes.indexOf(0, this.position);
    if (end < 0) throw damagedCartridge();
    return fromBytes(this.bytes.subarray(this.skip(end + 1 - this.position), end));
  }
}

export function checkRange(source: ByteSource, offset: number, length: number) {
  if (offset < 0 || length < 0 || offset + length > source.size) throw damagedCartridge();
}

export async function readRange(source: ByteSource, offset: number, length: number) {
  checkRange(source, offset, length);
  return source.read(offset, length);
}

export const cursorAt = async (source: ByteSource, offset: number, length: number) =>
  new ByteCursor(await readRange(source, offset, length));
