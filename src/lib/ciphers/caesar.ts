import { parseNumber } from "@/src/lib/geo/parse-number";
import { FINNISH_ALPHABET } from "./letter-values";

/** A–Z, or A–Z with Å, Ä and Ö. */
export type AlphabetSize = 26 | 29;

export interface CaesarRules {
  alphabet: AlphabetSize;
  /** Cache hints leave `[bracketed]` text readable. */
  keepBrackets: boolean;
}

export const ROT13 = 13;

const SMALL_ALPHABET = FINNISH_ALPHABET.toLowerCase();
// A letter that still has an accent after composing is not one of the ring's.
const RING_LETTER = { 26: /[A-Za-z](?![\u0300-\u036f])/g, 29: /[A-Za-zÅÄÖåäö](?![\u0300-\u036f])/g };

/** A place or a shift, brought into 0 … size − 1. */
export const wrap = (place: number, size: number) => ((place % size) + size) % size;

/** The shifts that change a text: 1–25, or 1–28. */
export const shiftsOf = (alphabet: AlphabetSize) =>
  Array.from({ length: alphabet - 1 }, (_, index) => index + 1);

/** The next shift up or down, passing over 0. */
export const stepShift = (shift: number, step: number, alphabet: AlphabetSize) =>
  wrap(shift - 1 + step, alphabet - 1) + 1;

/** The composed text in runs: those at even places are shifted, and those at odd places are kept. */
export function runsOf(text: string, keepBrackets: boolean): string[] {
  const composed = text.normalize("NFC");
  const runs: string[] = [];
  let from = 0;
  while (keepBrackets) {
    const open = composed.indexOf("[", from);
    const close = open < 0 ? -1 : composed.indexOf("]", open);
    if (close < 0) break;
    runs.push(composed.slice(from, open), composed.slice(open, close + 1));
    from = close + 1;
  }
  return [...runs, composed.slice(from)];
}

function shiftRuns(runs: string[], shift: number, alphabet: AlphabetSize) {
  const moved: Record<string, string> = {};
  for (const letters of [FINNISH_ALPHABET, SMALL_ALPHABET])
    for (let place = 0; place < alphabet; place++)
      moved[letters.charAt(place)] = letters.charAt(wrap(place + shift, alphabet));
  const move = (letter: string) => moved[letter] ?? letter;
  return runs.map((run, index) => (index % 2 ? run : run.replace(RING_LETTER[alphabet], move))).join("");
}

/** Moves each letter forward, or back for a negative shift. Case and everything else stay. */
export const shiftText = (text: string, shift: number, { alphabet, keepBrackets }: CaesarRules) =>
  shiftRuns(runsOf(text, keepBrackets), shift, alphabet);

/** Gives the opening of the result under any shift, at a cost that does not depend on the rest of the text. */
export function previewer(text: string, length: number, { alphabet, keepBrackets }: CaesarRules) {
  const opening: string[] = [];
  let room = length;
  for (const run of runsOf(text, keepBrackets)) {
    // Never ends on half of an emoji.
    opening.push(run.slice(0, room).replace(/[\ud800-\udbff]$/, ""));
    room -= run.length;
    if (room < 0) break;
  }
  return (shift: number) => shiftRuns(opening, shift, alphabet) + (room < 0 ? "…" : "");
}

/** Where on the ring the letter at an offset of the composed text sits, unless it stays as it is. */
export function ringPlaceAt(text: string, offset: number, { alphabet, keepBrackets }: CaesarRules) {
  let within = offset;
  for (const [index, run] of runsOf(text, keepBrackets).entries()) {
    if (within >= run.length) {
      within -= run.length;
      continue;
    }
    const moves =
      index % 2 === 0 && within >= 0 && run.slice(within, within + 2).search(RING_LETTER[alphabet]) === 0;
    return moves ? SMALL_ALPHABET.indexOf(run.charAt(within).toLowerCase()) : undefined;
  }
  return undefined;
}

/** The wheel's setting: how far, and which way. */
export interface Turn {
  /** From 1 to one short of the alphabet. */
  shift: number;
  decoding: boolean;
}

export const forwardShift = ({ shift, decoding }: Turn) => (decoding ? -shift : shift);

/** Reads a forward shift as a link gives it; a negative one decodes. One that moves nothing is no turn. */
export function readTurn(text: string, alphabet: AlphabetSize): Turn | undefined {
  const reading = parseNumber(text);
  if (reading.status !== "ok" || !Number.isSafeInteger(reading.value)) return undefined;
  const shift = Math.abs(reading.value) % alphabet;
  return shift === 0 ? undefined : { shift, decoding: reading.value < 0 };
}
