import { readFileSync } from "node:fs";
import fc from "fast-check";
import { sourceOfBytes } from "./byte-source";
import { readCartridge } from "./cartridge";
import { CartridgeError } from "./cartridge-error";
import { packCartridge } from "./testing/pack-cartridge";

const fixture = (name) => readFileSync(`${__dirname}/fixtures/${name}`);
const finnish = fixture("finnish.gwc");
const chunk = fixture("finnish.luac");

const read = (bytes) => readCartridge(sourceOfBytes(bytes));
const readParts = (parts) => read(packCartridge({ chunk, ...parts }));
const record = (format, size, fill = 1) => ({ format, bytes: Buffer.alloc(size, fill) });
const bytesOf = async ({ content }) => Buffer.from(await content.read(0, content.size));
const refusal = { message: "Not a valid cartridge file" };

describe("a cartridge", () => {
  test("has a header in Finnish, a program and a picture", async () => {
    const cartridge = await read(finnish);
    expect(cartridge.header).toMatchObject({
      name: "Näsijärven kätkö",
      author: "Pöllöt & Ålandin ystävät",
      description: "Kävele rantaan.\nÄlä unohda kynää!",
      startDescription: "Särkänniemen pysäköintialue",
      activity: "Geocache",
      version: "1.2",
      start: { lat: 61.4975, lon: 23.76 },
    });
    expect(await cartridge.readProgram()).toEqual({
      chunk: new Uint8Array(chunk),
      playerName: "V\xc3\xa4in\xc3\xb6",
      completionCode: "ABCDEFGHIJKLMNOPQR",
      device: "Windows PPC",
    });
    const picture = await cartridge.openMedia(1);
    expect(picture).toMatchObject({ kind: "image", format: "png" });
    expect(await bytesOf(picture)).toEqual(fixture("lake.png"));
  });

  test.each([undefined, { lat: 0, lon: 0 }, { lat: NaN, lon: 23 }])("at %j plays anywhere", async (start) => {
    expect((await readParts({ start })).header.start).toBeUndefined();
  });

  test("may be of version 2.11, and have bytes after its end", async () => {
    const bytes = Buffer.concat([finnish, Buffer.alloc(3000, 0xff)]).fill(0x0b, 1, 2);
    expect((await read(bytes)).header.name).toBe("Näsijärven kätkö");
  });

  test("is opened without reading its program or media", async () => {
    const source = sourceOfBytes(packCartridge({ chunk, media: [record("jpg", 1e6), record("mp3", 1e6)] }));
    const spy = jest.spyOn(source, "read");
    await (await readCartridge(source)).openMedia(2);
    expect(spy.mock.calls.reduce((total, [, length]) => total + length, 0)).toBeLessThan(400);
  });
});

describe("media", () => {
  test("are found by id in a shuffled table", async () => {
    const bytes = packCartridge({ chunk, media: [record("png", 5), record("ogg", 6)] });
    bytes.writeUInt16LE(2, 15);
    bytes.writeUInt16LE(1, 21);
    const cartridge = await read(bytes);
    expect(await cartridge.openMedia(1)).toMatchObject({ kind: "sound", format: "ogg" });
    expect(await cartridge.openMedia(2)).toMatchObject({ kind: "image", format: "png" });
  });

  test("that are omitted, empty, unplayable or unknown are absent", async () => {
    const cartridge = await readParts({ media: [[], record("wav", 0), record("swf", 9)] });
    for (const id of [0, 1, 2, 3, 4]) expect(await cartridge.openMedia(id)).toBeUndefined();
  });

  test("give the first record that can be played, and beeps as WAV", async () => {
    const beep = { format: "fdl", bytes: Buffer.from(Uint16Array.of(0, 880, 100).buffer) };
    const medium = await (await readParts({ media: [[record("wav", 0), beep]] })).openMedia(1);
    expect(medium).toMatchObject({ kind: "sound", format: "wav" });
    expect((await bytesOf(medium)).toString("latin1", 0, 4)).toBe("RIFF");
  });

  test.each([
    [{ posterId: 1, iconId: 2 }, 1],
    [{ posterId: 2, iconId: 1 }, 1],
    [{ posterId: 3, iconId: 2 }, 2],
    [{ posterId: 4 }, undefined],
    [{}, undefined],
  ])("the artwork of %j is %j", async (ids, artwork) => {
    const media = [record("jpg", 900), record("png", 40), [], record("mp3", 5000)];
    expect(await (await readParts({ media, ...ids })).findArtwork()).toBe(artwork);
  });
});

describe("a file is refused", () => {
  test.each([
    ["text", "N 61° 29.850 E 023° 45.600", undefined],
    ["one byte", "\x02", undefined],
    ["empty", "", expect.stringContaining("empty")],
    ["a .gwz", "PK\x03\x04\x14\0\0\0", expect.stringContaining(".gwz")],
    ["a .gws", "\x02\x0aSYNC\0\x40\0\0\0", expect.stringContaining("saved game")],
  ])("when it is %s", async (_, content, hint) => {
    await expect(read(Buffer.from(content))).rejects.toMatchObject({ ...refusal, hint });
  });

  test.each([
    ["media", finnish],
    ["a picture last", packCartridge({ chunk, media: [record("png", 20)] })],
    ["no media", packCartridge({ chunk })],
  ])("wherever it is cut off, with %s", async (_, bytes) => {
    for (let length = 0; length < bytes.length; length++) {
      await expect(read(bytes.subarray(0, length))).rejects.toMatchObject(refusal);
    }
  });

  test("when its program is not compiled Lua 5.1", async () => {
    await expect(readParts({ chunk: fixture("finnish.lua") })).rejects.toMatchObject(refusal);
  });

  test("over 100 MB, without being read", async () => {
    const source = { size: 100 * 1024 * 1024 + 1, read: jest.fn() };
    await expect(readCartridge(source)).rejects.toMatchObject({ hint: expect.stringContaining("100 MB") });
    expect(source.read).not.toHaveBeenCalled();
  });
});

test("a mutated file opens or is refused, and is never read out of bounds", async () => {
  const beeps = { format: "fdl", bytes: Buffer.from(Uint16Array.of(0, 880, 5).buffer) };
  const original = packCartridge({ chunk, posterId: 1, media: [record("png", 9), [], [beeps, beeps]] });
  const place = fc.oneof(fc.nat(200), fc.integer({ min: original.length - 70, max: original.length - 1 }));
  const byte = fc.oneof(fc.constantFrom(0, 0x7f, 0x80, 0xff), fc.nat(255));
  const outcomes = new Set();

  const property = fc.asyncProperty(fc.array(fc.tuple(place, byte), { minLength: 1 }), async (edits) => {
    const bytes = Buffer.from(original);
    for (const [at, value] of edits) bytes[at] = value;
    const source = {
      size: bytes.length,
      async read(offset, length) {
        if (offset < 0 || length < 0 || offset + length > bytes.length) throw new Error("Out of bounds");
        return bytes.subarray(offset, offset + length);
      },
    };
    try {
      const cartridge = await readCartridge(source);
      await cartridge.readProgram();
      await cartridge.findArtwork();
      for (const id of [1, 2, 3]) await cartridge.openMedia(id).then((medium) => medium && bytesOf(medium));
      outcomes.add("opened");
    } catch (error) {
      expect(error).toBeInstanceOf(CartridgeError);
      outcomes.add("refused");
    }
  });
  await fc.assert(property, { seed: 2, numRuns: 1000 });
  expect(outcomes).toEqual(new Set(["opened", "refused"]));
});
