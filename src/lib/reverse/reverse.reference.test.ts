import { readFileSync } from "node:fs";
import { describeCases } from "@/test/reference";
import { solveThreeCodes } from "./three-codes";
import { solveTwoCodes } from "./two-codes";

function expectSolution(solution, { expected, error }) {
  if (expected) return expect(solution).toMatchObject({ status: "ok", coordinate: expected });
  // Too few codes are refused with a hint, since the rest may be on its way.
  expect(solution.status === "incomplete" ? "bad-code" : solution.cause).toBe(error);
}

describeCases("tools/reverse.json", (path) => {
  const cases = JSON.parse(readFileSync(path, "utf8"));

  test.each(cases.threeCode)("three codes $input", (sample) => {
    expectSolution(solveThreeCodes(sample.input.join(" "), {}), sample);
  });

  test.each(cases.tenYear)("ten-year edition $input", ({ input, expected }) => {
    const { cause, alternatives } = solveThreeCodes(input.join(" "), {});
    expect(cause).toBe("checksum-mismatch");
    expect(alternatives.find(({ kind }) => kind === "ten-year")?.coordinate).toEqual(expected);
  });

  test.each(cases.twoCode)("two codes $input", (sample) => {
    expectSolution(solveTwoCodes(sample.input.join(" "), {}), sample);
  });

  test.each(cases.variables)("variables $input.codes", (sample) => {
    const { variant, codes, variables } = sample.input;
    expectSolution(
      (variant === "three" ? solveThreeCodes : solveTwoCodes)(codes.join(" "), variables),
      sample,
    );
  });
});
