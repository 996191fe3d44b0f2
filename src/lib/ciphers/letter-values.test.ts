import { charactersOf, digitalRoot, digitSum, letterValue } from "./letter-values";

test("letters count from A=1 to Ö=29, in either case and composed or not", () => {
  expect(charactersOf("aZåÄO\u0308").map(letterValue)).toEqual([1, 26, 27, 28, 29]);
});

test("other accents fold to their base letter, and the rest have no value", () => {
  expect([..."šÉü"].map(letterValue)).toEqual([19, 5, 21]);
  expect([..."ßøя7º "].map(letterValue).filter(Boolean)).toEqual([]);
});

test("digit sum and digital root", () => {
  expect([0, 9, 1779, "N 61° 29.850"].map(digitSum)).toEqual([0, 9, 24, 31]);
  expect([0, 9, 1779, 999].map(digitalRoot)).toEqual([0, 9, 6, 9]);
});
