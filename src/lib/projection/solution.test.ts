import fc from "fast-check";
import { formatDmm, formatMargin } from "@/src/lib/geo/format";
import { parseCoordinate } from "@/src/lib/geo/parse-coordinate";
import { courseBetween, destinationOf } from "@/src/lib/geo/sphere";
import { readLeg } from "./read-leg";
import { searchAreaOf, totalsOf } from "./route";
import { alternativeTo, solve } from "./solution";

const TAMPERE = { lat: 61.4975, lon: 23.76 };
const leg = (bearing, distance, unit = "m") => readLeg({ bearing, distance, unit }, {});
const between = (min, max) => fc.double({ min, max, noNaN: true });
const starts = fc.record({
  lat: fc.oneof(between(-90, 90), fc.constantFrom(90, -90, 89.99999, -89.99999, 0)),
  lon: fc.oneof(between(-180, 180), fc.constantFrom(180, -180, 179.99999, -179.99999)),
});
const courses = fc.record({
  bearing: fc.integer({ min: 0, max: 35_999 }).map((hundredths) => hundredths / 100),
  distanceM: between(0, 7.3).map((power) => 10 ** power),
});

test("projecting and then measuring returns the inputs, also at the poles and the date line", () =>
  fc.assert(
    fc.property(starts, courses, (start, course) => {
      const end = destinationOf(start, course);
      const measured = courseBetween(start, end);
      expect(Math.abs(end.lat) <= 90 && Math.abs(end.lon) <= 180).toBe(true);
      expect(measured.distanceM).toBeCloseTo(course.distanceM, 4);
      expect(((measured.bearing - course.bearing + 540) % 360) - 180).toBeCloseTo(0, 4);
    }),
    { seed: 4, numRuns: 1000 },
  ));

test("each leg starts from the printed end of the one before", () =>
  fc.assert(
    fc.property(starts, courses, (start, { bearing, distanceM }) => {
      const legs = [leg(String(bearing), distanceM.toFixed(2)), leg("10", "100")];
      const [first, second] = solve(start, legs, 1, "sphere").stretches;
      const printed = parseCoordinate(formatDmm(first.to)).coordinate;
      expect(courseBetween(second.from, printed).distanceM).toBeLessThan(1e-6);
    }),
    { seed: 4, numRuns: 200 },
  ));

test("gives the total and the straight line home", () => {
  const { totalM, home } = totalsOf(
    solve(TAMPERE, [leg("N", "300"), leg("E", "0,4", "km")], 1, "sphere").stretches,
  );
  expect(totalM).toBe(700);
  expect(Math.abs(home.distanceM - 500)).toBeLessThan(1);
  expect(Math.round(home.bearing)).toBe(233);
});

test("an unfinished leg leaves the later ones without a target", () => {
  const legs = [leg("10", "100"), leg("", "100"), leg("10", "100")];
  expect(legs.map((_, active) => !!solve(TAMPERE, legs, active, "sphere").target)).toEqual([
    true,
    false,
    false,
  ]);
});

test("legs are drawn before there is a start, but give no coordinates", () => {
  const { plan, target, stretches } = solve(undefined, [leg("10", "100"), leg("90", "50")], 1, "sphere");
  expect([plan.paths.length, target, stretches]).toEqual([1, undefined, []]);
});

test("WGS84 prints differently at 1 km, but not at 100 m north", () => {
  const otherOf = (given) => alternativeTo(solve(TAMPERE, [given], 0, "sphere"), 0, "sphere");
  expect(otherOf(leg("0", "100")).printsDifferently).toBe(false);
  const other = otherOf(leg("90", "1000"));
  expect([formatDmm(other.target), formatMargin(other.gapM)]).toEqual([
    "N 61° 29.850 E 023° 46.727",
    "3.7 m",
  ]);
});

test.each([
  [leg("45", "1000"), "8.7 m", "0.5 m"],
  [leg("45,0", "1,00", "km"), "0.87 m", "5 m"],
  [leg("NE", "100"), "39.3 m", "0.5 m"],
])("the digits given set the search area (%#)", (given, sideways, along) => {
  const { sidewaysM, alongM } = searchAreaOf(given);
  expect([formatMargin(sidewaysM), formatMargin(alongM)]).toEqual([sideways, along]);
});
