import { inAlphabetOrder } from "@/src/lib/ciphers/letter-values";
import type { Coordinate } from "@/src/lib/geo/coordinate";
import { formatDmm } from "@/src/lib/geo/format";
import { distanceOnWgs84 } from "@/src/lib/geo/wgs84";
import { planAround, type Plan } from "./plan";
import type { Leg } from "./read-leg";
import { asPrinted, walk, type EarthModel, type Stretch } from "./route";

interface Solution {
  /** The legs that are complete, from the first on. None until there is a start. */
  stretches: Stretch[];
  /** Where the active leg starts and ends. */
  centre?: Coordinate;
  target?: Coordinate;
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

  return { ...drawing, stretches, centre, target: stretches[active]?.to };
}

export interface Alternative {
  model: EarthModel;
  target: Coordinate;
  gapM: number;
  printsDifferently: boolean;
}

/** The same target with every leg worked out on the other earth model. */
export function alternativeTo(
  { stretches }: Solution,
  active: number,
  used: EarthModel,
): Alternative | undefined {
  const [start, ours] = [stretches[0]?.from, stretches[active]?.to];
  const model = used === "sphere" ? "wgs84" : "sphere";
  const courses = stretches.map(({ course }) => course);
  const target = start && walk(start, courses, model)[active]?.to;
  if (!ours || !target) return undefined;
  const printsDifferently = formatDmm(ours) !== formatDmm(target);
  return { model, target, gapM: distanceOnWgs84(ours, target), printsDifferently };
}
