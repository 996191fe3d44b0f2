export const FINNISH_ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZÅÄÖ";

// Both cases are listed because upper-casing would turn ß into SS.
const VALUES = new Map(
  [...FINNISH_ALPHABET].flatMap((letter, index): [string, number][] => [
    [letter, index + 1],
    [letter.toLowerCase(), index + 1],
  ]),
);

/** A=1 … Z=26, Å=27, Ä=28, Ö=29. Any other accent folds to its base letter; ß, ø and non-letters have no value. */
export function letterValue(character: string): number | undefined {
  return (
    VALUES.get(character) ??
    VALUES.get(character.normalize("NFC")) ??
    VALUES.get(character.normalize("NFD").charAt(0))
  );
}

/** The composed characters of a text, so that a decomposed Ö is one letter. */
export const charactersOf = (text: string) => [...text.normalize("NFC")];

export const isLetter = (character: string) => /^\p{L}/u.test(character);

export const isDigit = (character: string) => character.length === 1 && character >= "0" && character <= "9";

/** Adds up the digits of a number or a text; other characters count for nothing. */
export function digitSum(value: number | string): number {
  let sum = 0;
  for (const character of String(value)) if (isDigit(character)) sum += Number(character);
  return sum;
}

/** The digit sum, repeated until one digit is left. */
export function digitalRoot(value: number | string): number {
  const sum = digitSum(value);
  return sum === 0 ? 0 : 1 + ((sum - 1) % 9);
}

/** Sorts capitals as Finnish does: Å, Ä and Ö come last, in that order. */
export const inAlphabetOrder = (letters: Iterable<string>) => {
  const present = new Set(letters);
  return [...FINNISH_ALPHABET].filter((letter) => present.has(letter));
};
