import { lettersInThreeCodes, solveThreeCodes } from "./three-codes";
import { lettersInTwoCodes, solveTwoCodes } from "./two-codes";

const TAMPERE = { lat: 61.49761, lon: 23.76 };

describe("three codes", () => {
  test.each([
    "706101 647710 201963",
    "\ufeff706101\r\n647710\r\n201963\r\n",
    "706101,\u00a0647710; 201963",
    "706101647710201963",
    "706101-647710-201963",
    "706101 / 647710 / 201963",
  ])("reads %j", (text) => expect(solveThreeCodes(text, {})).toMatchObject({ coordinate: TAMPERE }));

  test("keeps the hemisphere, and never gives a signed zero", () => {
    expect(solveThreeCodes("705318 041017 041780", {}).coordinate).toEqual({ lat: 51.47788, lon: -0.00147 });
    expect(solveThreeCodes("000350 505403 785008", {}).coordinate).toEqual({ lat: 0, lon: -78.45583 });
  });

  test("takes letters of either case, several-digit values and spaced arithmetic", () => {
    const text = "7a6101 6B10 (C - 1)01963";
    expect(lettersInThreeCodes(text)).toEqual(["A", "B", "C"]);
    expect(solveThreeCodes(text, { A: 0, B: 477, C: 3 })).toMatchObject({ coordinate: TAMPERE });
  });

  test("reports a typo as a checksum mismatch", () => {
    expect(solveThreeCodes("706102 647710 201963", {})).toEqual({
      status: "error",
      cause: "checksum-mismatch",
      message: "Checksum mismatch",
      alternatives: [],
    });
  });

  test("offers the order that passes", () => {
    expect(solveThreeCodes("201963 706101 647710", {})).toMatchObject({
      cause: "checksum-mismatch",
      alternatives: [{ kind: "order", order: [2, 3, 1], coordinate: TAMPERE }],
    });
  });

  test("offers the ten-year edition", () => {
    expect(solveThreeCodes("829557 980975 982388", {})).toMatchObject({
      cause: "checksum-mismatch",
      alternatives: [{ kind: "ten-year", coordinate: TAMPERE }],
    });
  });

  test.each(["", "706101", "706101 647710 20", "7A6101 647710 201963", "706101 647710 (2"])(
    "takes %j as still being typed",
    (text) => expect(solveThreeCodes(text, {}).status).toBe("incomplete"),
  );

  test.each([
    ["70610 647710 201963", "Code 1 needs 6 digits, but has 5."],
    ["7A6101 647710 201963", "Code 1 needs 6 digits, but comes to 7106101, which has 7."],
    ["706101 647710 201963 1", "There are 4 codes here, and 3 are needed."],
    ["074031 606600 905752", "hemisphere"],
    ["009100 655710 201003", "Latitude out of range"],
  ])("refuses %j", (text, message) => {
    expect(solveThreeCodes(text, { A: 10 })).toMatchObject({
      status: "error",
      message: expect.stringContaining(message),
    });
  });
});

describe("two codes", () => {
  const exact = { status: "ok", coordinate: { lat: 61.4975, lon: 23.76 }, isRounded: false };

  test.each(["c49q0 pm80e", "C49Q0\r\nPM80E", "c49q0pm80e", "c49q0-pm80e"])("reads %j", (text) => {
    expect(solveTwoCodes(text, {})).toEqual(exact);
  });

  test("takes only bracketed letters as variables", () => {
    const text = "c(A)(2 * (A + 1) - 1)q0 pm(b)0e";
    expect(lettersInTwoCodes(text)).toEqual(["A", "B"]);
    expect(solveTwoCodes(text, { A: 4, B: 8 })).toEqual(exact);
    expect(solveTwoCodes(text, { A: 4 })).toEqual({
      status: "incomplete",
      hint: "Code 2: B has no value yet.",
    });
  });

  test("notices repeated last digits", () => expect(solveTwoCodes("c49q0 pm88m", {}).isRounded).toBe(true));

  test.each([
    ["c49qä pm80e", "bad-code"],
    ["c49q00 pm80e", "bad-code"],
    ["z49q0 pm80e", "longitude-out-of-range"],
  ])("refuses %j", (text, cause) => expect(solveTwoCodes(text, {}).cause).toBe(cause));
});
