import { readFileSync } from "node:fs";
import { describeCases } from "@/test/reference";
import { antipodeOf } from "./antipode";
import { separationOf } from "./separation";

describeCases("tools/projection.json", (path) => {
  const { inverse, antipode } = JSON.parse(readFileSync(path, "utf8"));

  test.each(inverse)("from $input.from to $input.to", ({ input, expected: { sphere } }) => {
    const { distanceM, bearing = null } = separationOf(input.from, input.to);
    expect(distanceM).toBeCloseTo(sphere.distanceM, 2);
    expect(bearing).toEqual(sphere.bearing === null ? null : expect.closeTo(sphere.bearing, 5));
  });

  test.each(antipode)("the antipode of $input", ({ input, expected }) => {
    expect(antipodeOf(input)).toEqual({ lat: expected.lat, lon: expect.closeTo(expected.lon, 9) });
  });
});
