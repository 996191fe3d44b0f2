import { beepsToWav, parseFdl } from "./beeps";

const fdl = (...numbers) => new Uint8Array(Uint16Array.from(numbers).buffer);

test("FDL triples are beeps and pauses", () => {
  expect(parseFdl(fdl(0, 880, 200, 1, 440, 100, 0, 660))).toEqual([
    { hertz: 880, ms: 200 },
    { hertz: 0, ms: 100 },
  ]);
});

test("beeps stop after 30 seconds", () => {
  const beeps = parseFdl(fdl(0, 440, 20_000, 0, 440, 65_535, 0, 440, 65_535));
  expect(beeps.map((beep) => beep.ms)).toEqual([20_000, 10_000]);
});

test("the WAV has each beep's pitch and length", () => {
  const wav = Buffer.from(
    beepsToWav([
      { hertz: 441, ms: 1000 },
      { hertz: 0, ms: 200 },
    ]),
  );
  const rate = wav.readUInt32LE(24);
  const samples = wav.subarray(44);
  expect(wav.toString("latin1", 8, 16)).toBe("WAVEfmt ");
  expect(wav.readUInt32LE(40)).toBe(samples.length);
  expect(samples.length / rate).toBeCloseTo(1.2);
  expect(samples.filter((sample, index) => sample > 128 && samples[index - 1] <= 128)).toHaveLength(441);
  expect(new Set(samples.subarray(rate))).toEqual(new Set([128]));
});
