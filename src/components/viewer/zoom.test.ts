import { panned, swipeStep, UNZOOMED, zoomedAt } from "./zoom";

const stage = { width: 400, height: 800, aspect: 1 };

test("zoom stays within 1 and 5, and comes back to the centre", () => {
  const close = zoomedAt(UNZOOMED, 100, 0, 0, stage);
  expect(close.scale).toBe(5);
  const back = zoomedAt(close, 0.001, 400, 800, stage);
  expect([back.scale, Math.abs(back.x), Math.abs(back.y)]).toEqual([1, 0, 0]);
});

test("the point under the fingers stays under them", () => {
  const { scale, x } = zoomedAt(UNZOOMED, 3, 300, 400, stage);
  expect(200 + x + 100 * scale).toBe(300);
});

test("panning stops at the picture's edges", () => {
  expect(panned({ scale: 3, x: 0, y: 0 }, 9999, -9999, stage)).toEqual({ scale: 3, x: 400, y: -200 });
});

test.each([
  [-150, 0, 1],
  [150, 0, -1],
  [-30, -900, 1],
  [-30, 0, 0],
  [-150, 2000, 0],
])("a swipe of %d at %d a second turns %d", (distance, velocity, step) => {
  expect(swipeStep(distance, velocity, 400)).toBe(step);
});
