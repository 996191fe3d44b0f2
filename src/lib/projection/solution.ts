import { inAlphabetOrder } from "@/src/lib/ciphers/letter-values";
import type { Coordinate } from "@/src/lib/geo/coordinate";
import { formatDmm } from "@/src/lib/geo/format";
import { distanceOnWgs84 } from "@/src/lib/geo/wgs84";
import { planAround, type Plan } from "./plan";
import type { Leg } from "./read-leg";
import { asPrinted, walk, type EarthModel, type Stretch } from "./route";

export interface Solution {
  /** The legs that are complete, from the first on. None until there is a start. */
  stretches: Stretch[];
  /** Where the active leg starts and ends. */
  centre?: Coordinate;
  target?: Coordinate;
  /** The same target on the other earth model. */
  other?: { target: Coordinate; gapM: number; printsDifferently: boolean };
  plan: Plan;
  letters: string[];
}

/** The legs can be drawn before their start is known, since their shape hardly depends on it. */
const STAND_IN_START = { lat: 0, lon: 0 };

export function solve(
  start: Coordinate | undefined,
  legs: Leg[],
  active: number,
  model: EarthModel,
): Solution {
  const courses = legs.map((leg) => leg.course);
  const stretches = walk(start ?? STAND_IN_START, courses, model);
  const previous = stretches[active - 1];
  const centre = active === 0 ? (start ?? STAND_IN_START) : previous && asPrinted(previous.to);
  const drawing = {
    plan: planAround(centre ?? STAND_IN_START, centre ? stretches : [], active),
    letters: inAlphabetOrder(legs.flatMap((leg) => leg.letters)),
  };
  if (!start) return { ...drawing, stretches: [] };

  const target = stretches[active]?.to;
  const otherTarget = walk(start, courses, model === "sphere" ? "wgs84" : "sphere")[active]?.to;
  const other = target &&
    otherTarget && {
      target: otherTarget,
      gapM: distanceOnWgs84(target, otherTarget),
      printsDifferently: formatDmm(target) !== formatDmm(otherTarget),
    };
  return { ...drawing, stretches, centre, target, other };
}
