import { decodeSound } from "./decode-sound";
import { morseClip, wavFile } from "./testing/clips";
import { openWav } from "./wav";

const decode = (samples, options = {}) =>
  decodeSound(openWav(wavFile(samples)), {
    signal: new AbortController().signal,
    onProgress() {},
    ...options,
  });

afterEach(() => jest.restoreAllMocks());

test("tells text, silence and other sound apart", async () => {
  expect(await decode(morseClip("SOS"))).toEqual({ kind: "text", text: "SOS" });
  expect(await decode(new Float32Array(9000))).toEqual({ kind: "silence" });
  expect(await decode(morseClip("", { snrDb: 0 }))).toEqual({ kind: "no-morse" });
});

test("gives way between slices, and stops when cancelled", async () => {
  let now = 0;
  jest.spyOn(Date, "now").mockImplementation(() => (now += 50));
  const controller = new AbortController();
  const onProgress = jest.fn(() => setTimeout(() => controller.abort()));
  await expect(decode(new Float32Array(80_000), { signal: controller.signal, onProgress })).rejects.toThrow(
    "Cancelled",
  );
  expect(onProgress).toHaveBeenCalledTimes(1);
});
