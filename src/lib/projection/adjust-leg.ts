import { wrapBearing } from "@/src/lib/geo/sphere";
import { METRES_PER } from "@/src/lib/geo/units";
import type { LegText } from "./leg-text";
import { bearingOf, type Point } from "./plot-shapes";
import type { Leg } from "./read-leg";
import { rimOf, snapDistance, stepBy, stepDistance, type Scale } from "./scale";

/** A finger that stays this near the circle it started on is only turning the arrow. */
const STICKY_PX = 3;

/** The leg whose tip is at the point: whole degrees and a round distance. What has not moved stays as typed. */
export function draggedLeg(
  { text, bearing, distance }: Leg,
  tip: Point,
  scale: Scale,
  radius: number,
): LegText {
  const degrees = Math.round(bearingOf(tip)) % 360;
  const reach = Math.hypot(tip.x, tip.y);
  const keepsBearing = bearing.status === "ok" && Math.round(bearing.value) % 360 === degrees;
  const keepsDistance =
    distance.status === "ok" &&
    Math.abs(((distance.value * METRES_PER[text.unit]) / rimOf(scale)) * radius - reach) <= STICKY_PX;
  return {
    bearing: keepsBearing ? text.bearing : String(degrees),
    distance: keepsDistance ? text.distance : String(snapDistance(reach / radius, scale)),
    unit: text.unit,
  };
}

export const steppedBearing = ({ bearing }: Leg, direction: 1 | -1): string =>
  bearing.status === "ok" ? String(wrapBearing(stepBy(bearing.value, direction))) : "0";

export const steppedDistance = ({ distance, text }: Leg, direction: 1 | -1): string =>
  String(stepDistance(distance.status === "ok" ? distance.value : 0, direction, text.unit));
