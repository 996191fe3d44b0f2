/** Assembles one-function chunks that luac on this kind of machine would not write. */

export const OP = {
  LOADK: 1,
  LOADBOOL: 2,
  NEWTABLE: 10,
  JMP: 22,
  EQ: 23,
  RETURN: 30,
  FORPREP: 32,
  TFORLOOP: 33,
  SETLIST: 34,
};

export const op = (opcode: number, A = 0, B = 0, C = 0) => (opcode | (A << 6) | (C << 14) | (B << 23)) >>> 0;
export const wideOp = (opcode: number, A: number, Bx: number) => (opcode | (A << 6) | (Bx << 14)) >>> 0;
export const jumpOp = (offset: number, opcode = OP.JMP) => wideOp(opcode, 0, offset + 0x1ffff);

export function writeChunk(
  words: number[],
  constants: (number | string)[] = [],
  { bigEndian = false, sizeBytes = 4 } = {},
) {
  const ordered = (littleEndian: Iterable<number>) =>
    bigEndian ? [...littleEndian].reverse() : [...littleEndian];
  const int = (value: number, size = 4) =>
    ordered(Buffer.from(BigUint64Array.of(BigInt(value)).buffer, 0, size));
  const constant = (value) =>
    typeof value === "number"
      ? [3, ...ordered(Buffer.from(Float64Array.of(value).buffer))]
      : [4, ...int(value.length + 1, sizeBytes), ...Buffer.from(`${value}\0`, "latin1")];
  const list = (items, write) => [...int(items.length), ...items.flatMap((item) => write(item))];
  return Uint8Array.from([
    ...[...Buffer.from("\x1bLua"), 0x51, 0, bigEndian ? 0 : 1, 4, sizeBytes, 4, 8, 0],
    ...[...int(0, sizeBytes), ...int(0), ...int(0), 0, 0, 2, 8],
    ...list(words, int),
    ...list(constants, constant),
    ...new Array(16).fill(0),
  ]);
}
