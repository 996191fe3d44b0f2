import fc from "fast-check";
import { antipodeOf } from "./antipode";
import { separationOf } from "./separation";

test.each([
  [
    { lat: 61.5, lon: 23.75 },
    { lat: -61.5, lon: -156.25 },
  ],
  [
    { lat: 0, lon: 0 },
    { lat: 0, lon: 180 },
  ],
  [
    { lat: -10, lon: -180 },
    { lat: 10, lon: 0 },
  ],
])("the antipode of %j", (point, antipode) => expect(antipodeOf(point)).toEqual(antipode));

test("there is no bearing from any point to itself or to its antipode", () => {
  const angle = (max) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(fc.record({ lat: angle(90), lon: angle(180) }), (point) => {
      expect(separationOf(point, point)).toEqual({ kind: "same", distanceM: 0 });
      expect(separationOf(point, antipodeOf(point)).kind).toBe("opposite");
    }),
    { seed: 6 },
  );
});

test("one place under two names is the same place", () => {
  expect(separationOf({ lat: 90, lon: 10 }, { lat: 90, lon: -70 }).kind).toBe("same");
  expect(separationOf({ lat: 5, lon: 180 }, { lat: 5, lon: -180 }).kind).toBe("same");
});

test("points a hand's breadth apart have a bearing", () => {
  const separation = separationOf({ lat: 61, lon: 23 }, { lat: 60.999999, lon: 23 });
  expect(separation).toEqual({ kind: "apart", distanceM: expect.closeTo(0.111, 3), bearing: 180 });
});
