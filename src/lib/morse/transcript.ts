import { characterOf } from "./alphabet";
import { keyingOf, tonesIn, type Tone } from "./keying";
import { fitTiming, gapUnits, LONG_FROM_UNITS, toneUnits, wordGapFrom, type Timing } from "./timing";

/** What one stretch of sound teaches about the sender, for reading the next. */
export interface Rhythm {
  timing: Timing;
  wordGapUnits: number | undefined;
}

export interface Letter extends Tone {
  character: string;
}

export interface Transcript {
  letters: Letter[];
  rhythm: Rhythm;
}

/** In steps. The noisier the sound, the more smoothing it takes before the tones show their lengths. */
const TRIAL_SMOOTHINGS = [1, 6, 14, 30];
const CLEAR_MISFIT = 0.1;
/** Speech, music and birdsong have tones too, but not of these lengths. */
const WORST_MISFIT = 0.25;
const SHORTEST_TONE_UNITS = 0.4;
const LONGEST_TONE_UNITS = 7;

function roughTiming(keying: Float32Array, knownUnit: number | undefined): Timing {
  const fit = (smoothing: number) => fitTiming(tonesIn(keying, smoothing), knownUnit);
  let best: Timing | undefined;
  for (const smoothing of TRIAL_SMOOTHINGS) {
    const timing = fit(smoothing);
    if (!best || timing.misfit < best.misfit * 0.7) best = timing;
    if (best.misfit < CLEAR_MISFIT) break;
  }
  return best!;
}

function lettersOf(tones: Tone[], timing: Timing): Letter[] {
  const letters: Letter[] = [];
  let code = "";
  tones.forEach((tone, index) => {
    code += toneUnits(tone, timing) < LONG_FROM_UNITS ? "." : "-";
    const next = tones[index + 1];
    if (next && gapUnits(next.start - tone.end, timing) < LONG_FROM_UNITS) return;
    letters.push({
      character: characterOf(code),
      start: tones[index + 1 - code.length]!.start,
      end: tone.end,
    });
    code = "";
  });
  return letters;
}

/** Reads the letters out of a tone's levels, or gives null if they are not Morse. */
export function transcribe(levels: Float32Array, known: Rhythm | undefined): Transcript | null {
  const keying = keyingOf(levels);
  if (!keying) return null;

  const rough = roughTiming(keying, known?.timing.unit);
  const heard = tonesIn(keying, 0.7 * rough.unit * (1 - Math.abs(rough.weight)));
  const timing = fitTiming(heard, known?.timing.unit);
  const tones = heard.filter((tone) => {
    const units = toneUnits(tone, timing);
    return units >= SHORTEST_TONE_UNITS && units <= LONGEST_TONE_UNITS;
  });
  if (tones.length === 0 || timing.misfit > WORST_MISFIT) return null;
  return {
    letters: lettersOf(tones, timing),
    rhythm: { timing, wordGapUnits: wordGapFrom(tones, timing, known?.wordGapUnits) },
  };
}
