/** Reads a compiled Lua 5.1 chunk into plain records. Every read is checked against the chunk's end. */
import { fromBytes } from "../byte-string";
import { LuaError } from "../lua-error";
import type { ByteString } from "../lua.types";

export type Constant = undefined | boolean | number | ByteString;

export interface FunctionRecord {
  source: ByteString;
  upvalueCount: number;
  parameterCount: number;
  varargFlags: number;
  registerCount: number;
  words: number[];
  constants: Constant[];
  children: FunctionRecord[];
  lines: number[];
  locals: { name: ByteString; start: number; end: number }[];
  upvalueNames: ByteString[];
}

const SIGNATURE = "\x1bLua";
const VERSION = 0x51;
const HEADER_SIZE = 12;
const DEEPEST_NESTING = 200;

export function rejectChunk(problem: string): never {
  throw new LuaError(`bad Lua chunk: ${problem}`, "chunk");
}

export function readChunk(bytes: Uint8Array): FunctionRecord {
  const text = fromBytes(bytes);
  if (!text.startsWith(SIGNATURE)) rejectChunk("it is not compiled Lua");
  if (bytes.length < HEADER_SIZE) rejectChunk("it ends too soon");
  const [version, format, byteOrder, intSize, sizeSize, wordSize, numberSize, integral] = bytes.subarray(4);
  if (version !== VERSION || format !== 0) rejectChunk("it is not for Lua 5.1");
  const hasKnownSizes = intSize === 4 && (sizeSize === 4 || sizeSize === 8) && wordSize === 4;
  if (!hasKnownSizes || numberSize !== 8 || integral !== 0 || byteOrder! > 1)
    rejectChunk("its number format is not supported");

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const littleEndian = byteOrder === 1;
  let offset = HEADER_SIZE;

  /** Passes over `size` bytes, and gives where they begin. */
  function take(size: number) {
    if (size > text.length - offset) rejectChunk("it ends too soon");
    offset += size;
    return offset - size;
  }
  const byte = () => bytes[take(1)]!;
  const word = () => view.getUint32(take(4), littleEndian);

  function size() {
    if (sizeSize === 4) return word();
    return littleEndian ? word() + word() * 2 ** 32 : word() * 2 ** 32 + word();
  }

  function string(): ByteString {
    const length = size();
    const start = take(length);
    // The length counts a closing zero.
    return length === 0 ? "" : text.slice(start, start + length - 1);
  }

  function list<Item>(item: () => Item): Item[] {
    const items: Item[] = [];
    for (let left = word(); left > 0; left--) items.push(item());
    return items;
  }

  /** Most of a chunk is these, so they are checked and read in one go. */
  function words(): number[] {
    const values: number[] = [];
    for (let at = take(word() * 4); at < offset; at += 4) values.push(view.getUint32(at, littleEndian));
    return values;
  }

  function constant(): Constant {
    const type = byte();
    if (type === 4) return string();
    if (type === 3) return view.getFloat64(take(8), littleEndian);
    if (type === 1) return byte() !== 0;
    return type === 0 ? undefined : rejectChunk("a constant has an unknown type");
  }

  function record(outerSource: ByteString, depth: number): FunctionRecord {
    if (depth > DEEPEST_NESTING) rejectChunk("its functions nest too deeply");
    const source = string() || outerSource;
    // The function's first and last line.
    take(8);
    return {
      source,
      upvalueCount: byte(),
      parameterCount: byte(),
      varargFlags: byte(),
      registerCount: byte(),
      words: words(),
      constants: list(constant),
      children: list(() => record(source, depth + 1)),
      lines: words(),
      locals: list(() => ({ name: string(), start: word(), end: word() })),
      upvalueNames: list(string),
    };
  }

  return record("=?", 0);
}
