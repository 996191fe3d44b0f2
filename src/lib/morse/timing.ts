import type { Tone } from "./keying";
import { quantile } from "./series";

export interface Timing {
  /** A dot's time in steps. */
  unit: number;
  /** The units that echo or a heavy hand adds to every tone and takes from every gap. */
  weight: number;
  /** From 0, when every tone and gap has a Morse length, to 1, when none has. */
  misfit: number;
}

/** From 20 ms to 0.8 s, or 60 to 1.5 words a minute. */
const UNITS = Array.from({ length: 49 }, (_, index) => 5 * 1.08 ** index);
const WEIGHTS = [0, 0.2, -0.2, 0.4, -0.35];

// Small leanings, for when two readings fit alike: "..." is S rather than TTT, unless the speed is known.
const LETTER_GAP_COST = 0.2;
const DASH_COST = 0.02;
const SPEED_CHANGE_COST = 0.15;
const WEIGHT_COST = 0.4;

/** Where a dot ends and a dash begins, and likewise the gap inside a letter and the one after it. */
export const LONG_FROM_UNITS = 1.8;
const WORD_FROM_UNITS = 4.7;

export const toneUnits = ({ start, end }: Tone, { unit, weight }: Timing): number =>
  (end - start) / unit - weight;

export const gapUnits = (steps: number, { unit, weight }: Timing): number => steps / unit + weight;

export const gapsBetween = (tones: Tone[]): number[] =>
  tones.slice(1).map((tone, index) => tone.start - tones[index]!.end);

/** Near-equal lengths are counted together, which bounds the search whatever the number of tones. */
function tally(lengths: number[]): { length: number; count: number }[] {
  const groups = new Map<number, { length: number; count: number }>();
  for (const length of lengths) {
    const key = Math.round(Math.log(length) * 10);
    const group = groups.get(key) ?? { length: 0, count: 0 };
    group.length += (length - group.length) / ++group.count;
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Capped, so that a click or a dropout counts as one stray however odd its length. */
function misfitOf(units: number): number {
  const off = units < LONG_FROM_UNITS ? (units - 1) / 0.5 : (units - 3) / 1.1;
  return off > 1 || off < -1 ? 1 : off * off;
}

/** Finds the length at which the shortest tones cluster, with dashes and gaps at their multiples of it. */
export function fitTiming(tones: Tone[], knownUnit: number | undefined): Timing {
  const toneGroups = tally(tones.map(({ start, end }) => end - start));
  const gapGroups = tally(gapsBetween(tones));
  const runs = Math.max(1, 2 * tones.length - 1);
  let best = { unit: 1, weight: 0, misfit: 1 };
  let leastCost = Infinity;

  for (const weight of WEIGHTS) {
    for (const unit of UNITS) {
      const changesSpeed = knownUnit !== undefined && Math.abs(Math.log(unit / knownUnit)) > 0.3;
      let leaning = runs * (weight * weight * WEIGHT_COST + (changesSpeed ? SPEED_CHANGE_COST : 0));
      let misfit = 0;
      for (const { length, count } of toneGroups) {
        const units = length / unit - weight;
        misfit += count * misfitOf(units);
        if (units >= LONG_FROM_UNITS) leaning += count * DASH_COST;
      }
      if (misfit + leaning >= leastCost) continue;
      for (const { length, count } of gapGroups) {
        const units = length / unit + weight;
        if (units < 3) misfit += count * misfitOf(units);
        if (units >= LONG_FROM_UNITS) leaning += count * LETTER_GAP_COST;
      }
      if (misfit + leaning >= leastCost) continue;
      leastCost = misfit + leaning;
      best = { unit, weight, misfit: misfit / runs };
    }
  }
  return best;
}

/**
 * The units from which a gap parts words. Practice recordings often send quick letters with long gaps
 * (Farnsworth spacing), and then the limit stretches with the gap between letters.
 */
export function wordGapFrom(tones: Tone[], timing: Timing, known: number | undefined): number | undefined {
  const gaps = gapsBetween(tones)
    .map((steps) => gapUnits(steps, timing))
    .filter((units) => units >= LONG_FROM_UNITS);
  if (gaps.length === 0) return known;

  const shortest = quantile(gaps, 0.1);
  const letterGap = quantile(
    gaps.filter((units) => units < shortest * 1.6),
    0.5,
  );
  if (letterGap < 3.6) return WORD_FROM_UNITS;
  const stretched = (letterGap * WORD_FROM_UNITS) / 3;
  const hasWordGaps = gaps.some((units) => units > letterGap * 1.8 && units < letterGap * 3);
  if (hasWordGaps) return stretched;
  // Gaps of one kind only: at seven units they are the standard word gap between single letters.
  return known ?? (letterGap > 6.2 && letterGap < 8.3 ? WORD_FROM_UNITS : stretched);
}
