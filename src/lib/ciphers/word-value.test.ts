import { valueOfText } from "./word-value";

test.each(["Öljy", "O\u0308ljy", "ÖLJY", "\ufeff öljy!\r\n"])("%j is 29+12+10+25", (text) => {
  expect(valueOfText(text)).toMatchObject({
    words: [{ values: [29, 12, 10, 25], sum: 76 }],
    sum: 76,
    digitSum: 13,
    digitalRoot: 4,
  });
});

test("a hyphen parts no word, a lone dash is none, and digits count at face value", () => {
  const { words } = valueOfText("linja-auto\u00a0– A10");
  expect(words.map(({ word, sum }) => [word, sum])).toEqual([
    ["linja-auto", 103],
    ["A10", 2],
  ]);
});

test("folds accents, and lists each letter that it cannot count once", () => {
  expect(valueOfText("é ßß øa")).toMatchObject({ sum: 6, lettersNotCounted: ["ß", "ø"] });
});
