import { characterOf } from "./alphabet";
import { keyingOf, tonesIn, type Tone } from "./keying";
import {
  fitTiming,
  gapsBetween,
  gapUnits,
  LONG_FROM_UNITS,
  toneUnits,
  wordGapFrom,
  type Timing,
} from "./timing";

/** What one stretch of sound teaches about the sender, for reading the next. */
export interface Rhythm {
  timing: Timing;
  wordGapUnits: number | undefined;
}

export interface Letter extends Tone {
  character: string;
  rhythm: Rhythm;
}

/** In steps. The noisier the sound, the more smoothing it takes before the tones show their lengths. */
const TRIAL_SMOOTHINGS = [1, 6, 14, 30];
const CLEAR_MISFIT = 0.1;
/** Speech, music and birdsong have tones too, but not of these lengths. */
const WORST_MISFIT = 0.25;
const UNDIVIDED_MISFIT = 0.04;
const STRAY_PART_MISFIT = 0.15;
const FEWEST_TONES_ALONE = 5;
const PAUSES_TRIED = 3;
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

interface Stretch {
  /** Its place in the passage, in steps. */
  offset: number;
  tones: Tone[];
  timing: Timing;
}

function stretchOf(keying: Float32Array, offset: number, knownUnit: number | undefined): Stretch {
  const rough = roughTiming(keying, knownUnit);
  const tones = tonesIn(keying, 0.7 * rough.unit * (1 - Math.abs(rough.weight)));
  return { offset, tones, timing: fitTiming(tones, knownUnit) };
}

/** The whole passage, or its two parts if a pause divides two speeds, or Morse from an announcement. */
function stretchesOf(keying: Float32Array, knownUnit: number | undefined): Stretch[] {
  const whole = stretchOf(keying, 0, knownUnit);
  const { tones, timing } = whole;
  if (timing.misfit < UNDIVIDED_MISFIT) return [whole];

  const pauses = gapsBetween(tones)
    .map((steps, index) => ({ steps, count: index + 1 }))
    .filter(({ count }) => count >= FEWEST_TONES_ALONE && tones.length - count >= FEWEST_TONES_ALONE)
    .sort((a, b) => b.steps - a.steps);
  for (const { steps, count } of pauses.slice(0, PAUSES_TRIED)) {
    const cut = tones[count]!.start - (steps >> 1);
    const parts = [
      stretchOf(keying.subarray(0, cut), 0, undefined),
      stretchOf(keying.subarray(cut), cut, undefined),
    ];
    const clear = parts.filter(
      (part) => part.timing.misfit < timing.misfit / 3 && part.tones.length >= FEWEST_TONES_ALONE,
    );
    const [main] = clear;
    const rest = parts.find((part) => !clear.includes(part));
    if (!rest) return clear;
    // A lesser part that fits far worse than the clear one beside it is not Morse.
    if (main && rest.timing.misfit > STRAY_PART_MISFIT && rest.tones.length < main.tones.length) return clear;
  }
  return [whole];
}

function lettersOf({ offset, tones: heard, timing }: Stretch, known: Rhythm | undefined): Letter[] {
  const tones = heard.filter((tone) => {
    const units = toneUnits(tone, timing);
    return units >= SHORTEST_TONE_UNITS && units <= LONGEST_TONE_UNITS;
  });
  const rhythm = { timing, wordGapUnits: wordGapFrom(tones, timing, known?.wordGapUnits) };
  const letters: Letter[] = [];
  let code = "";
  tones.forEach((tone, index) => {
    code += toneUnits(tone, timing) < LONG_FROM_UNITS ? "." : "-";
    const next = tones[index + 1];
    if (next && gapUnits(next.start - tone.end, timing) < LONG_FROM_UNITS) return;
    const start = offset + tones[index + 1 - code.length]!.start;
    letters.push({ character: characterOf(code), start, end: offset + tone.end, rhythm });
    code = "";
  });
  return letters;
}

/** Reads the letters out of a tone's levels. There are none if the levels are not Morse. */
export function transcribe(levels: Float32Array, known: Rhythm | undefined): Letter[] {
  const keying = keyingOf(levels);
  if (!keying) return [];
  return stretchesOf(keying, known?.timing.unit)
    .filter(({ timing }) => timing.misfit <= WORST_MISFIT)
    .flatMap((stretch) => lettersOf(stretch, known));
}
