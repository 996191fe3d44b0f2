import { FINNISH_ALPHABET } from "./letter-values";

/** Symbols 0–28 are the letters A–Ö. The last stands for anything between words. */
const GAP = FINNISH_ALPHABET.length;
export const SYMBOL_COUNT = GAP + 1;

const RING = FINNISH_ALPHABET.toLowerCase();

/** A composed text as symbols, with one gap between words and one at each end. */
export function symbolsOf(text: string, limit = Infinity): number[] {
  const symbols = [GAP];
  for (const character of text.toLowerCase()) {
    if (symbols.length >= limit) return symbols;
    const place = RING.indexOf(character);
    if (place >= 0) symbols.push(place);
    else if (symbols.at(-1) !== GAP) symbols.push(GAP);
  }
  return symbols.at(-1) === GAP ? symbols : [...symbols, GAP];
}

/** How often each pair of symbols occurs, by `first × SYMBOL_COUNT + second`. */
export function countPairs(symbols: readonly number[]): Map<number, number> {
  const counts = new Map<number, number>();
  for (let at = 1; at < symbols.length; at++) {
    const pair = (symbols[at - 1] ?? GAP) * SYMBOL_COUNT + (symbols[at] ?? GAP);
    counts.set(pair, (counts.get(pair) ?? 0) + 1);
  }
  return counts;
}
