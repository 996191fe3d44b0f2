import { readFileSync } from "node:fs";
import { describeCases } from "@/test/reference";
import { evaluateExpression } from "./expression";
import { solveTemplate } from "./template";
import { outcomeOf } from "./testing/outcome";

describeCases("tools/formulas.json", (path) => {
  const { templates, expressions } = JSON.parse(readFileSync(path, "utf8"));

  test.each(templates)("$input.template", ({ input, expected, error }) => {
    const result = solveTemplate(input.template, input.variables);
    expect(outcomeOf(result)).toBe(error ?? expected.dmm);
    if (expected) expect(result.notices.some(({ code }) => code === "padded")).toBe(expected.padded);
  });

  test.each(expressions)("$input.expression", ({ input, expected }) => {
    expect(evaluateExpression(input.expression, input.variables)).toMatchObject({ value: expected });
  });
});
