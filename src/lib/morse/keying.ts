import { quantile, smooth } from "./series";
import { STEPS_PER_SECOND } from "./tone-meter";

/** In steps; the end is exclusive. */
export interface Tone {
  start: number;
  end: number;
}

/** Levels are smooth over six steps, so every third one tells all there is to know of their spread. */
const THINNING = 3;
/** Split in two, noise alone gives clusters about 2.3 times apart, and more by chance when it is brief. */
const leastContrast = (loudCount: number) => 2.8 + 18 / loudCount;
/** How far a tone may fade, as a share of the typical tone, and still be followed. */
const DEEPEST_FADE = 0.15;
const FADE_BLOCK = STEPS_PER_SECOND / 2;
const HYSTERESIS = 0.06;

const thinned = (levels: Float32Array) =>
  Float32Array.from({ length: Math.ceil(levels.length / THINNING) }, (_, index) => levels[index * THINNING]!);

/** Taken beside the tones only, since the silence that pads a recording says nothing of the noise in it. */
function quietBesideTones(levels: Float32Array, middle: number): number {
  const reach = FADE_BLOCK / THINNING;
  const beside: number[] = [];
  let lastTone = -Infinity;
  let nextTone = 0;
  levels.forEach((level, index) => {
    while (nextTone < index || levels[nextTone]! <= middle) nextTone++;
    if (level > middle) lastTone = index;
    else if (index - lastTone <= reach || (nextTone < levels.length && nextTone - index <= reach))
      beside.push(level);
  });
  return beside.length > 0 ? quantile(beside, 0.5) : middle;
}

/** The medians of the two level clusters, approached from above, since tones may fill very little of the time. */
function levelClusters(levels: Float32Array): { quiet: number; loud: number; loudCount: number } {
  const sorted = levels.slice().sort();
  const count = sorted.length;
  let quiet = sorted[Math.floor(count / 10)]!;
  let loud = sorted[count - 1 - Math.min(8, count >> 6)]!;
  let split = count - 1;
  for (let round = 0; round < 8; round++) {
    const middle = (quiet + loud) / 2;
    while (split > 0 && sorted[split - 1]! > middle) split--;
    while (split < count - 1 && sorted[split]! <= middle) split++;
    quiet = sorted[split >> 1]!;
    loud = sorted[(split + count) >> 1]!;
  }
  return { quiet: quietBesideTones(levels, (quiet + loud) / 2), loud, loudCount: count - split };
}

/** Scales levels so that a pause is 0 and a tone is 1 even as it fades. Null if there are no two such levels. */
export function keyingOf(levels: Float32Array): Float32Array | null {
  const sample = thinned(levels);
  const { quiet, loud, loudCount } = levelClusters(sample);
  if (!(loud > quiet * leastContrast(loudCount))) return null;

  const audible = Math.min((quiet + loud) / 2, Math.max(quiet * 4, loud * DEEPEST_FADE));
  const keying = new Float32Array(levels.length);
  for (let start = 0; start < levels.length; start += FADE_BLOCK) {
    const nearby = sample
      .subarray(Math.max(0, start - FADE_BLOCK) / THINNING, (start + 2 * FADE_BLOCK) / THINNING)
      .filter((level) => level > audible);
    // A few stray peaks of noise say nothing about how loud the tone is here.
    const localLoud = nearby.length >= 8 ? quantile(nearby, 0.65) : loud;
    const end = Math.min(levels.length, start + FADE_BLOCK);
    for (let step = start; step < end; step++) {
      const share = (levels[step]! - quiet) / (localLoud - quiet);
      keying[step] = share > 1 ? 1 : share;
    }
  }
  return keying;
}

export function tonesIn(keying: Float32Array, smoothingSteps: number): Tone[] {
  const smoothed = smooth(keying, Math.round(smoothingSteps));
  const tones: Tone[] = [];
  let start = -1;
  for (let step = 0; step < smoothed.length; step++) {
    if (start < 0) {
      if (smoothed[step]! > 0.5 + HYSTERESIS) start = step;
    } else if (smoothed[step]! < 0.5 - HYSTERESIS) {
      tones.push({ start, end: step });
      start = -1;
    }
  }
  if (start >= 0) tones.push({ start, end: smoothed.length });
  return tones;
}
