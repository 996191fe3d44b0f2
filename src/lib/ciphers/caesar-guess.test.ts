import { shiftsOf, shiftText } from "./caesar";
import { guessShift } from "./caesar-guess";

const rules = { alphabet: 26, keepBrackets: true };

test.each([
  ["Kätkö on kuusen juurella", "Finnish", 26],
  ["Kätkö on kuusen juurella", "Finnish", 29],
  ["Magnetic, behind the sign", "English", 26],
  ["Magnetic, behind the sign", "English", 29],
])("finds %s (%s, %d letters) under every shift", (plain, language, alphabet) => {
  for (const shift of shiftsOf(alphabet)) {
    const secret = shiftText(plain, shift, { ...rules, alphabet });
    const guess = guessShift(secret, { ...rules, alphabet });
    expect(guess).toMatchObject({ verdict: "shifted", best: { shift: alphabet - shift, language } });
    expect(guess.readings.filter(({ likeness }) => likeness >= guess.best.likeness)).toHaveLength(1);
  }
});

test.each([
  ["", "no-letters"],
  ["61 29.850 [note]", "no-letters"],
  ["xvi", "too-short"],
  ["Under the big rock", "plain"],
  ["Ison kiven alla", "plain"],
  ["qzjx wkvb pfgm hdyc rtln zqxj bvkw mgfp cydh", "unreadable"],
])("%j is %s", (text, verdict) => {
  expect(guessShift(text, rules).verdict).toBe(verdict);
});

test("plain words in brackets do not sway it", () => {
  expect(guessShift("[This is the hint for the second stage] xvira nyyn", rules).best.shift).toBe(13);
});
