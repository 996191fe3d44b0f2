const typeCodes = { bmp: 1, png: 2, jpg: 3, gif: 4, wav: 17, mp3: 18, fdl: 19, ogg: 21, swf: 33, txt: 49 };

export interface MediaRecord {
  format: keyof typeof typeCodes;
  bytes: Uint8Array;
}

export interface CartridgeParts {
  /** A compiled Lua 5.1 chunk. */
  chunk: Uint8Array;
  /** Objects 1 and up, in the order that the script creates its ZMedia. An empty list is an omitted medium. */
  media?: (MediaRecord | MediaRecord[])[];
  name?: string;
  author?: string;
  company?: string;
  description?: string;
  startDescription?: string;
  activity?: string;
  version?: string;
  /** Without it the cartridge plays anywhere. */
  start?: { lat: number; lon: number };
  posterId?: number;
  iconId?: number;
  playerName?: string;
  completionCode?: string;
  device?: string;
}

function number(size: number, write: (buffer: Buffer) => void) {
  const buffer = Buffer.alloc(size);
  write(buffer);
  return buffer;
}
const i16 = (value: number) => number(2, (buffer) => buffer.writeInt16LE(value));
const i32 = (value: number) => number(4, (buffer) => buffer.writeInt32LE(value));
const i64 = (value: number) => number(8, (buffer) => buffer.writeBigInt64LE(BigInt(value)));
const f64 = (value: number) => number(8, (buffer) => buffer.writeDoubleLE(value));
const cstr = (text = "") => Buffer.from(`${text}\0`);

function packHeader(parts: CartridgeParts) {
  const code = cstr(parts.completionCode ?? "TESTCODE2345ABCDEF");
  return Buffer.concat([
    f64(parts.start?.lat ?? 360),
    f64(parts.start?.lon ?? 360),
    f64(parts.start ? 0 : 360),
    i64(0), // Build time.
    i16(parts.posterId ?? -1),
    i16(parts.iconId ?? -1),
    cstr(parts.activity ?? "Puzzle"),
    cstr(parts.playerName ?? "Player"),
    i64(-1), // Player id.
    cstr(parts.name ?? "Test cartridge"),
    cstr("00000000-0000-4000-8000-000000000000"),
    ...[parts.description, parts.startDescription, parts.version, parts.author, parts.company].map(cstr),
    cstr(parts.device ?? "Windows PPC"),
    i32(code.length),
    code,
  ]);
}

const packMedium = (records: MediaRecord[]) =>
  Buffer.concat([
    Buffer.of(records.length),
    ...records.flatMap(({ format, bytes }) => [i32(typeCodes[format]), i32(bytes.length), bytes]),
  ]);

/** Writes a .gwc. The same parts always give the same bytes. */
export function packCartridge(parts: CartridgeParts): Buffer {
  const header = packHeader(parts);
  const objects = [
    Buffer.concat([i32(parts.chunk.length), parts.chunk]),
    ...(parts.media ?? []).map((medium) => packMedium([medium].flat())),
  ];
  let offset = 9 + 6 * objects.length + 4 + header.length;
  const table = objects.flatMap((object, id) => {
    const entry = [i16(id), i32(offset)];
    offset += object.length;
    return entry;
  });
  const signature = Buffer.from("\x02\x0aCART\0");
  return Buffer.concat([signature, i16(objects.length), ...table, i32(header.length), header, ...objects]);
}
