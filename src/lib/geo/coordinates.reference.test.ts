import { readFileSync } from "node:fs";
import { describeCases } from "@/test/reference";
import { formatDd, formatDmm, formatDms } from "./format";
import { parseCoordinate } from "./parse-coordinate";

describeCases("tools/coordinates.json", (path) => {
  const cases = JSON.parse(readFileSync(path, "utf8"));

  test.each(cases.parse)("reads $input", ({ input, expected, error }) => {
    const reading = parseCoordinate(input);
    if (error) return expect(reading.cause ?? reading.status).toBe(error);
    expect(Math.abs(reading.coordinate.lat - expected.lat)).toBeLessThan(1e-8);
    expect(Math.abs(reading.coordinate.lon - expected.lon)).toBeLessThan(1e-8);
  });

  test.each(cases.format)("prints $expected.dd", ({ input, expected }) =>
    expect({ dd: formatDd(input), dmm: formatDmm(input), dms: formatDms(input) }).toEqual(expected),
  );
});
