import { charactersOf, digitalRoot, digitSum, isDigit, isLetter, letterValue } from "./letter-values";

export interface WordValue {
  word: string;
  /** Of each letter or digit that counts, in order. */
  values: number[];
  sum: number;
}

interface TextValue {
  words: WordValue[];
  sum: number;
  digitSum: number;
  digitalRoot: number;
  lettersNotCounted: string[];
}

const total = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

/** Only spaces and line breaks part words. Digits count at face value, and punctuation for nothing. */
export function valueOfText(text: string): TextValue {
  const notCounted = new Set<string>();
  const words = text.split(/\s+/).flatMap((word): WordValue[] => {
    const characters = charactersOf(word).filter((character) => isLetter(character) || isDigit(character));
    const values = characters.flatMap((character) => {
      const value = isDigit(character) ? Number(character) : letterValue(character);
      if (value === undefined) notCounted.add(character);
      return value ?? [];
    });
    return characters.length > 0 ? [{ word, values, sum: total(values) }] : [];
  });
  const sum = total(words.map((word) => word.sum));
  return {
    words,
    sum,
    digitSum: digitSum(sum),
    digitalRoot: digitalRoot(sum),
    lettersNotCounted: [...notCounted],
  };
}
