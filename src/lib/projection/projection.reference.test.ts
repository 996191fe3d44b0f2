import { readFileSync } from "node:fs";
import { formatDmm } from "@/src/lib/geo/format";
import { describeCases } from "@/test/reference";
import { readLeg } from "./read-leg";
import { alternativeTo, solve } from "./solution";

describeCases("tools/projection.json", (path) => {
  const { direct } = JSON.parse(readFileSync(path, "utf8"));

  test.each(direct)(
    "projects $input.distance $input.unit at $input.bearing",
    ({ input, expected, error }) => {
      const leg = readLeg(input, {});
      if (error) {
        const fault = [leg.bearing, leg.distance].find((amount) => amount.status !== "ok");
        return expect(fault.cause ?? fault.status).toBe(error);
      }
      for (const model of ["sphere", "wgs84"]) {
        const solution = solve({ lat: input.lat, lon: input.lon }, [leg], 0, model);
        const [target, other] = [solution.target, alternativeTo(solution, 0, model)];
        expect(Math.abs(target.lat - expected[model].lat)).toBeLessThan(1e-7);
        expect(Math.abs(target.lon - expected[model].lon)).toBeLessThan(1e-7);
        expect(formatDmm(target)).toBe(expected[model].dmm);
        expect(other.printsDifferently).toBe(expected.sphere.dmm !== expected.wgs84.dmm);
        expect(Math.abs(other.gapM - expected.gapM)).toBeLessThanOrEqual(0.01);
      }
    },
  );
});
