import { MorseDecoder } from "./morse-decoder";
import type { Sound } from "./sound";

/** About −80 dB: the rounding of 16-bit samples, and little more. */
const SILENT_PEAK = 1e-4;
const WORK_MS_BETWEEN_PAUSES = 20;

type SoundReading = { kind: "text"; text: string } | { kind: "silence" } | { kind: "no-morse" };

interface Options {
  signal: AbortSignal;
  onProgress(share: number): void;
}

/** Decodes a second at a time, and pauses often enough for the screen to draw and Cancel to be heard. */
export async function decodeSound(sound: Sound, { signal, onProgress }: Options): Promise<SoundReading> {
  const decoder = new MorseDecoder();
  let isSilent = true;
  let lastPause = Date.now();
  for (let start = 0; start < sound.length; start += sound.sampleRate) {
    if (signal.aborted) throw new Error("Cancelled");
    const samples = await sound.read(start, Math.min(sound.length, start + sound.sampleRate));
    isSilent &&= samples.every((sample) => Math.abs(sample) < SILENT_PEAK);
    decoder.push(samples, sound.sampleRate);
    if (Date.now() - lastPause < WORK_MS_BETWEEN_PAUSES) continue;
    onProgress(start / sound.length);
    await new Promise((resume) => setTimeout(resume));
    lastPause = Date.now();
  }
  if (isSilent) return { kind: "silence" };
  const text = decoder.finalText();
  return text === "" ? { kind: "no-morse" } : { kind: "text", text };
}
