import type { Coordinate } from "./coordinate";
import { courseBetween, EARTH_RADIUS_M } from "./sphere";

/** Far below any written coordinate's precision, and far above floating-point error. */
const SAME_PLACE_M = 0.001;

/** No bearing leads from a point to itself, and every bearing leads to its antipode. */
export type Separation = { distanceM: number } & (
  { kind: "apart"; bearing: number } | { kind: "same" | "opposite" }
);

export function separationOf(from: Coordinate, to: Coordinate): Separation {
  const { distanceM, bearing } = courseBetween(from, to);
  if (distanceM < SAME_PLACE_M) return { kind: "same", distanceM: 0 };
  if (Math.PI * EARTH_RADIUS_M - distanceM < SAME_PLACE_M) return { kind: "opposite", distanceM };
  return { kind: "apart", distanceM, bearing };
}
