import fc from "fast-check";
import { courseBetween, destinationOf } from "@/src/lib/geo/sphere";
import { centreOf, courseToOutline, outlineOf, viewpointAt } from "./outline";

const measure = (from, points) => courseToOutline(viewpointAt(from), outlineOf(points));
const squareAround = (centre, halfSideM) =>
  [45, 135, 225, 315].map((bearing) => destinationOf(centre, { bearing, distanceM: halfSideM * Math.SQRT2 }));

test.each([
  ["Tampere", { lat: 61.5, lon: 23.76 }],
  ["the date line", { lat: -16.8, lon: 180 }],
  ["the equator at Greenwich", { lat: 0, lon: 0 }],
])("a square at %s is measured to its nearest edge", (_name, centre) => {
  const square = squareAround(centre, 10);
  expect(measure(centre, square).distanceM).toBe(0);
  expect(courseBetween(centre, centreOf(outlineOf(square))).distanceM).toBeLessThan(0.001);
  for (const bearing of [90, 180, 270]) {
    const course = measure(destinationOf(centre, { bearing, distanceM: 50 }), square);
    expect(course.distanceM).toBeCloseTo(40, 2);
    expect(Math.cos(((course.bearing - bearing) * Math.PI) / 180)).toBeCloseTo(-1, 5);
  }
});

test("a zone around the pole holds the pole", () => {
  const ring = [0, 90, 180, -90].map((lon) => ({ lat: 89.999, lon }));
  expect(measure({ lat: 90, lon: 0 }, ring).distanceM).toBe(0);
});

test("the notch of a concave zone is outside", () => {
  const at = (x, y) => ({ lat: y * 0.001, lon: x * 0.001 });
  const letterU = [at(0, 0), at(3, 0), at(3, 3), at(2, 3), at(2, 1), at(1, 1), at(1, 3), at(0, 3)];
  expect(measure(at(0.5, 2), letterU).distanceM).toBe(0);
  expect(measure(at(1.5, 2), letterU).distanceM).toBeCloseTo(55.6, 1);
});

test("a ring of equal points is as far as the point, anywhere on earth", () => {
  const place = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(place, place, (from, to) => {
      const gap = measure(from, [to, to, to]).distanceM - courseBetween(from, to).distanceM;
      expect(Math.abs(gap)).toBeLessThan(0.011);
    }),
    { seed: 1 },
  );
});

test("the far side of the earth is not inside", () => {
  const square = squareAround({ lat: 10, lon: 20 }, 100);
  expect(measure({ lat: -10, lon: -160 }, square).distanceM).toBeGreaterThan(20_000_000);
});
