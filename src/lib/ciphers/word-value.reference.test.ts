import { readFileSync } from "node:fs";
import { describeCases } from "@/test/reference";
import { valueOfText } from "./word-value";

describeCases("tools/word-values.json", (path) => {
  test.each(JSON.parse(readFileSync(path, "utf8")).cases)("$input", ({ input, expected }) => {
    const { words, ...totals } = valueOfText(input);
    expect({ ...totals, perWord: words.map(({ sum }) => sum) }).toEqual(expected);
  });
});
