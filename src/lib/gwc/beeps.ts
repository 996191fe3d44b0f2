interface Beep {
  /** 0 is a pause. */
  hertz: number;
  ms: number;
}

const sampleRate = 22_050;
const longestMs = 30_000;
const wavHeaderSize = 44;
const silence = 128;
const amplitude = 90;
/** Each beep fades in and out over this many samples, or it would click. */
const fadeSamples = 60;

/** Garmin's FDL format: triples of (silent flag, hertz, milliseconds). */
export function parseFdl(bytes: Uint8Array): Beep[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const beeps: Beep[] = [];
  for (let at = 0, totalMs = 0; at + 6 <= bytes.length && totalMs < longestMs; at += 6) {
    const ms = Math.min(view.getUint16(at + 4, true), longestMs - totalMs);
    if (ms > 0) beeps.push({ hertz: view.getUint16(at, true) ? 0 : view.getUint16(at + 2, true), ms });
    totalMs += ms;
  }
  return beeps;
}

const samplesIn = (beep: Beep) => Math.round((beep.ms * sampleRate) / 1000);

/** An 8-bit mono WAV file. */
export function beepsToWav(beeps: readonly Beep[]): Uint8Array {
  const wav = new Uint8Array(beeps.reduce((size, beep) => size + samplesIn(beep), wavHeaderSize));
  writeWavHeader(wav);
  const { min, round, sin } = Math;
  let start = wavHeaderSize;
  for (const beep of beeps) {
    const count = samplesIn(beep);
    const step = (2 * Math.PI * beep.hertz) / sampleRate;
    for (let index = 0; index < count; index++) {
      const fade = min(1, index / fadeSamples, (count - index) / fadeSamples);
      wav[start + index] = silence + round(amplitude * fade * sin(step * index));
    }
    start += count;
  }
  return wav;
}

function writeWavHeader(wav: Uint8Array) {
  const view = new DataView(wav.buffer);
  wav.set(new TextEncoder().encode("RIFF....WAVEfmt "));
  view.setUint32(4, wav.length - 8, true);
  view.setUint32(16, 16, true); // Size of the format block.
  view.setUint16(20, 1, true); // PCM.
  view.setUint16(22, 1, true); // Channels.
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate, true); // Bytes a second.
  view.setUint16(32, 1, true); // Bytes a frame.
  view.setUint16(34, 8, true); // Bits a sample.
  wav.set(new TextEncoder().encode("data"), 36);
  view.setUint32(40, wav.length - wavHeaderSize, true);
}
