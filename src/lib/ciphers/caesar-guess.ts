import { runsOf, wrap, type CaesarRules } from "./caesar";
import { PAIR_COSTS } from "./letter-pairs.generated";
import { countPairs, SYMBOL_COUNT, symbolsOf } from "./letter-symbols";

export type Language = keyof typeof PAIR_COSTS;

export interface Reading {
  /** Forward. 0 is the text as it stands. */
  shift: number;
  language: Language;
  /** From 0 for random letters to 1 for ordinary prose. */
  likeness: number;
}

export interface Guess {
  /** `unreadable`: there is text enough, but no shift makes it Finnish or English. */
  verdict: "no-letters" | "too-short" | "unreadable" | "plain" | "shifted";
  best: Reading;
  /** By forward shift. */
  readings: Reading[];
}

/** More letters than this change no verdict, and would slow typing. */
const SAMPLE = 1000;
const MIN_LETTERS = 5;
const AMPLE_LETTERS = 25;
// Costs are in tenths of a bit; these two are for one pair.
const PROSE_COST = 36;
const NOISE_COST = 76;
/** The best reading must be 16 times as probable as the next. */
const CLEAR_LEAD = 40;
const READABLE = 0.55;

const LANGUAGES = Object.keys(PAIR_COSTS) as Language[];

/** Scores every shift by how probable its letter pairs are in Finnish and in English. */
export function guessShift(text: string, { alphabet, keepBrackets }: CaesarRules): Guess {
  const moving = runsOf(text, keepBrackets).filter((_, index) => index % 2 === 0);
  const symbols = symbolsOf(moving.join(" "), SAMPLE);
  const letters = symbols.filter((symbol) => symbol < alphabet).length;
  const pairs = [...countPairs(symbols)].map(([pair, count]) => ({
    first: Math.floor(pair / SYMBOL_COUNT),
    second: pair % SYMBOL_COUNT,
    count,
  }));

  function read(shift: number, language: Language) {
    const costs = PAIR_COSTS[language];
    let cost = 0;
    for (const { first, second, count } of pairs) {
      const row = costs[first < alphabet ? (first + shift) % alphabet : first];
      cost += count * (row?.[second < alphabet ? (second + shift) % alphabet : second] ?? 0);
    }
    const likeness =
      letters === 0 ? 0 : (NOISE_COST - cost / (symbols.length - 1)) / (NOISE_COST - PROSE_COST);
    return { shift, language, cost, likeness: Math.min(1, Math.max(0, likeness)) };
  }

  const readings = Array.from({ length: alphabet }, (_, shift) =>
    cheapest(LANGUAGES.map((language) => read(shift, language))),
  );
  const best = cheapest(readings);
  const lead = cheapest(readings.filter((reading) => reading !== best)).cost - best.cost;
  return { verdict: verdictOn(best, lead, letters), best, readings };
}

const cheapest = <Item extends { cost: number }>(items: Item[]) =>
  items.reduce((best, item) => (item.cost < best.cost ? item : best));

function verdictOn(best: Reading, lead: number, letters: number): Guess["verdict"] {
  if (letters === 0) return "no-letters";
  if (letters >= MIN_LETTERS && lead >= CLEAR_LEAD && best.likeness >= READABLE)
    return best.shift === 0 ? "plain" : "shifted";
  return letters < AMPLE_LETTERS ? "too-short" : "unreadable";
}

/** A guess by the wheel's own shifts, which count backward when it decodes. */
export interface Bars {
  likeness: number[];
  /** Absent unless the guess is sure. */
  likeliest?: number;
}

export function barsOf({ verdict, best, readings }: Guess, decoding: boolean): Bars {
  const mirrored = (shift: number) => wrap(decoding ? -shift : shift, readings.length);
  return {
    likeness: readings.map((_, shift) => readings[mirrored(shift)]?.likeness ?? 0),
    likeliest: verdict === "shifted" ? mirrored(best.shift) : undefined,
  };
}
