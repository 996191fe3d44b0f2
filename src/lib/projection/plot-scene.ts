import { RADIANS_PER_DEGREE, type Course } from "@/src/lib/geo/sphere";
import { METRES_PER } from "@/src/lib/geo/units";
import { shortNumber } from "./describe-leg";
import type { Plan } from "./plan";
import { around, offCircle, placeLabels, type Box, type Label, type WantedLabel } from "./plot-labels";
import {
  arcPath,
  arrowheadPath,
  insideCircle,
  linePath,
  pointAt,
  sectorPath,
  type Point,
} from "./plot-shapes";
import type { Leg } from "./read-leg";
import { rimOf, ringsOf, type Scale } from "./scale";

/** What glides when the numbers change. */
export interface Pose {
  bearing: number;
  /** The tip's distance from the centre, as a share of the rim's. */
  share: number;
  rimM: number;
}

export interface PlotFrame {
  size: number;
  fontSize: number;
  /** Of the rim. The rose's ticks and letters lie outside it. */
  radius: number;
}

interface PlotContent {
  leg: Leg;
  active: number;
  plan: Plan;
  scale: Scale;
  me?: Course;
  /** A finger is on the tip. */
  isHeld?: boolean;
}

/** Paths are SVG path data, empty where there is nothing to draw. */
export interface Scene {
  rings: number[];
  tip: Point;
  ray: string;
  arc: string;
  wedge: string;
  shaft: string;
  head: string;
  circle: string;
  searchArea: string;
  otherLegs: string;
  home: string;
  stops: (Point & { isStart: boolean })[];
  me?: Point & { pointer?: string };
  labels: Label[];
}

export const HANDLE_RADIUS = 13;
export const LONGEST_TICK = 7;
const FINGER_RADIUS = 28;
const HEAD_LENGTH = 14;
/** A search area smaller than this could not be seen at all. */
const LEAST_HALF_SIZE = 2.5;
const RESTING = { bearing: 45, share: 0.62 };
const SAMPLE_GAP = 9;

export const frameOf = (size: number, fontSize: number): PlotFrame => ({
  size,
  fontSize,
  radius: size / 2 - LONGEST_TICK - fontSize - 5,
});

/** Where the rose's letters stand. */
export const cardinalsOf = ({ radius, fontSize }: PlotFrame): Label[] =>
  [..."NESW"].map((text, index) => ({
    ...pointAt(index * 90, radius + LONGEST_TICK + 3 + fontSize / 2),
    width: fontSize + 2,
    height: fontSize + 2,
    key: text,
    text,
  }));

/** While a value is missing, the handle rests where it invites a drag. */
export const poseOf = ({ bearing, distance, text }: Leg, scale: Scale): Pose => ({
  bearing: bearing.status === "ok" ? bearing.value : RESTING.bearing,
  share: distance.status === "ok" ? (distance.value * METRES_PER[text.unit]) / rimOf(scale) : RESTING.share,
  rimM: rimOf(scale),
});

export function poseBetween(from: Pose, to: Pose, progress: number): Pose {
  const shorterTurn = ((to.bearing - from.bearing + 540) % 360) - 180;
  return {
    bearing: (from.bearing + shorterTurn * progress + 360) % 360,
    share: from.share + (to.share - from.share) * progress,
    rimM: from.rimM * (to.rimM / from.rimM) ** progress,
  };
}

const CENTRE = { x: 0, y: 0 };
const boxAt = (point: Point, half: number): Box => ({ ...point, width: 2 * half, height: 2 * half });

function boxesAlong([from, to]: [Point, Point]): Box[] {
  const count = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / SAMPLE_GAP);
  return Array.from({ length: count }, (_, index) => {
    const part = (index + 0.5) / count;
    return boxAt({ x: from.x + (to.x - from.x) * part, y: from.y + (to.y - from.y) * part }, 1.5);
  });
}

function searchAreaPath({ bearing, distance, text }: Leg, pose: Pose, radius: number) {
  if (bearing.status !== "ok" || distance.status !== "ok") return "";
  const reach = pose.share * radius;
  const depth = Math.max(((distance.slack * METRES_PER[text.unit]) / pose.rimM) * radius, LEAST_HALF_SIZE);
  const leastAngle = Math.min(180, LEAST_HALF_SIZE / Math.max(reach, 0.1) / RADIANS_PER_DEGREE);
  const angle = Math.max(bearing.slack, leastAngle);
  const [inner, outer] = [Math.max(0, reach - depth), Math.min(radius, reach + depth)];
  return sectorPath(pose.bearing - angle, pose.bearing + angle, inner, outer);
}

/** Ring labels stand just inside their rings, in a column on the side that the arrow does not use. */
const ringSpots = (ring: number, isRim: boolean, bearing: number) => (width: number, height: number) => {
  const depthAt = (x: number) =>
    Math.max(Math.sqrt(Math.max(0, ring ** 2 - x ** 2)), ring - height / 2) - height / 2 - 1;
  const south = { x: 0, y: depthAt(isRim ? width / 2 : 0) };
  const north = { x: -width / 2 - 2, y: -depthAt(width * (isRim ? 1 : 0.7)) };
  const slanted = [200, 160, 330, 30, 225, 135, 305, 55, 270, 90].map((angle) =>
    pointAt(angle, ring - height),
  );
  return [...(bearing > 110 && bearing < 250 ? [north, south] : [south, north]), ...slanted];
};

const bearingSpots = (bearing: number, arcRadius: number) => (width: number, height: number) =>
  [bearing / 2, bearing / 3, bearing * 0.7, bearing + 25, bearing + 50, bearing - 25, 90, 60, -30].flatMap(
    (angle) =>
      [0, 14, 28].map((extra) => {
        const { x, y } = pointAt(angle, 1);
        return pointAt(angle, arcRadius + 3 + extra + (Math.abs(x) * width + Math.abs(y) * height) / 2);
      }),
  );

export function sceneOf(
  frame: PlotFrame,
  { leg, active, plan, scale, me, isHeld }: PlotContent,
  pose: Pose,
): Scene {
  const { radius } = frame;
  const place = ({ bearing, distanceM }: Course) => pointAt(bearing, (distanceM / pose.rimM) * radius);
  const linesOf = (path: Course[]) =>
    path.slice(1).flatMap((end, index) => {
      const visible = insideCircle(place(path[index] ?? end), place(end), radius);
      return visible ? [visible] : [];
    });

  const hasBearing = leg.bearing.status === "ok";
  const reach = pose.share * radius;
  const tip = pointAt(pose.bearing, reach);
  const rimPoint = pointAt(pose.bearing, radius);
  const arcRadius = (radius / scale.count) * (scale.count > 3 ? 2 : 1) + 3;
  const rings = ringsOf(scale)
    .map(({ distanceM, label }) => ({ ring: (distanceM / pose.rimM) * radius, label }))
    .filter(({ ring }) => ring <= radius + 0.5);
  const otherLines = plan.paths.flatMap(linesOf);
  const stops = plan.stops.filter(({ at }) => at.distanceM <= pose.rimM);
  const isMeBeyond = me !== undefined && me.distanceM > pose.rimM;
  const mePoint = me && (isMeBeyond ? pointAt(me.bearing, radius) : place(me));

  const beside = (mark: Point, clearance: number, direction: number) =>
    offCircle(hasBearing ? arcRadius : reach, around(mark, clearance, direction));
  const name = (number: number, mark: Point, clearance: number, direction: number): WantedLabel => ({
    key: `stop ${number}`,
    text: number === 0 ? "Start" : String(number),
    spots: beside(mark, clearance, direction),
  });
  const stopNames = () => [
    name(active + 1, tip, HANDLE_RADIUS + 1, pose.bearing),
    name(active, CENTRE, 6, pose.bearing + 180),
    ...stops.map(({ number, at }) => name(number, place(at), 6, at.bearing)),
  ];
  const ringLabels = rings.map(({ ring, label }) => ({
    key: `ring ${label}`,
    text: label,
    spots: ringSpots(ring, ring > radius - 1, pose.bearing),
  }));
  const wanted: (WantedLabel | false | undefined)[] = [
    isHeld && {
      key: "reach",
      text: `${leg.distance.status === "ok" ? shortNumber(leg.distance.value) : ""} ${leg.text.unit}`,
      spots: beside(tip, FINGER_RADIUS, 0),
    },
    ringLabels.pop(),
    me &&
      mePoint && { key: "me", text: "You", spots: beside(mePoint, 10, me.bearing + (isMeBeyond ? 180 : 0)) },
    // Numbers that chase the stops during a drag cannot be read, and cost frames.
    ...(plan.paths.length > 0 && !isHeld ? stopNames() : []),
    ...ringLabels.reverse(),
    leg.bearing.status === "ok" && {
      key: "bearing",
      text: `${shortNumber(leg.bearing.value)}°`,
      spots: bearingSpots(pose.bearing, arcRadius),
    },
    !leg.course && { key: "invitation", text: "Drag", spots: beside(tip, HANDLE_RADIUS + 1, 180) },
  ];
  const taken = [
    ...cardinalsOf(frame),
    boxAt(CENTRE, 5),
    boxAt(tip, HANDLE_RADIUS),
    ...stops.map(({ at }) => boxAt(place(at), 5)),
    ...(mePoint ? [boxAt(mePoint, 9)] : []),
    ...(hasBearing ? boxesAlong([CENTRE, rimPoint]) : []),
    ...otherLines.flatMap(boxesAlong),
  ];

  return {
    rings: rings.map(({ ring }) => ring),
    tip,
    ray: hasBearing ? linePath([CENTRE, rimPoint]) : "",
    arc: hasBearing ? arcPath(0, pose.bearing, arcRadius) : "",
    // Shading, the area under the finger and the way home wait for the drag to end, since each costs frames.
    wedge: hasBearing && !isHeld ? sectorPath(0, pose.bearing, 0, arcRadius) : "",
    shaft: leg.course ? linePath([CENTRE, pointAt(pose.bearing, Math.max(0, reach - HEAD_LENGTH / 2))]) : "",
    head: leg.course ? arrowheadPath(tip, pose.bearing, Math.min(HEAD_LENGTH, reach)) : "",
    circle: leg.distance.status === "ok" && !hasBearing ? arcPath(0, 360, reach) : "",
    searchArea: isHeld ? "" : searchAreaPath(leg, pose, radius),
    otherLegs: otherLines.map(linePath).join(""),
    home: linesOf((!isHeld && plan.home) || [])
      .map(linePath)
      .join(""),
    stops: stops.map(({ at, number }) => ({ ...place(at), isStart: number === 0 })),
    me: mePoint && {
      ...mePoint,
      pointer: isMeBeyond
        ? arrowheadPath(pointAt(me.bearing, radius + LONGEST_TICK), me.bearing, 16)
        : undefined,
    },
    labels: placeLabels(
      wanted.filter((label) => !!label),
      taken,
      frame.fontSize,
      frame.size,
    ),
  };
}
