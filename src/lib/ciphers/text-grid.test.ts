import fc from "fast-check";
import { breakLines, offsetsNear } from "./text-grid";

const linesOf = (text, columns) => breakLines(text, columns).map(({ start, end }) => text.slice(start, end));

test("breaks between words, at line breaks, and inside a word only when it must", () => {
  expect(linesOf("under the rock\n\nkuusenjuurella a", 9)).toEqual([
    "under the",
    "rock",
    "",
    "kuusenjuu",
    "rella a",
  ]);
  expect(linesOf("abc🌲d", 4)).toEqual(["abc", "🌲d"]);
});

test("no line is too long, and only spaces and line breaks are dropped", () => {
  const text = fc.string({ unit: fc.constantFrom(..."abc \n🌲"), maxLength: 60, size: "max" });
  fc.assert(
    fc.property(text, fc.integer({ min: 1, max: 12 }), (source, columns) => {
      const lines = linesOf(source, columns);
      expect(lines.filter((line) => line.length > columns)).toEqual([]);
      expect(lines.join("").replace(/ /g, "")).toBe(source.replace(/\s/g, ""));
    }),
    { seed: 2 },
  );
});

test("a touch finds its character first, then the nearer neighbour, within its line", () => {
  const lines = breakLines("abcd efgh", 4);
  expect(offsetsNear(lines, 1.5, 1.8)).toEqual([6, 7, 5]);
  expect(offsetsNear(lines, 0.2, 0.1)).toEqual([0, 1]);
  expect(offsetsNear(lines, 0.2, 9)).toEqual([]);
});
