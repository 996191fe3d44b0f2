import { RADIANS_PER_DEGREE, wrapBearing } from "@/src/lib/geo/sphere";

/** Pixels from the plot's centre, with y downward. */
export interface Point {
  x: number;
  y: number;
}

export const pointAt = (bearing: number, radius: number): Point => ({
  x: radius * Math.sin(bearing * RADIANS_PER_DEGREE),
  y: -radius * Math.cos(bearing * RADIANS_PER_DEGREE),
});

export const bearingOf = ({ x, y }: Point): number => wrapBearing(Math.atan2(x, -y) / RADIANS_PER_DEGREE);

const xy = ({ x, y }: Point) => `${x.toFixed(2)} ${y.toFixed(2)}`;

export const linePath = (points: Point[]): string => `M${points.map(xy).join("L")}`;

/** Goes on from `from` to `to` in two halves, since one SVG arc cannot tell a full turn from none. */
function arcTo(from: number, to: number, radius: number) {
  const arc = `A${radius.toFixed(2)} ${radius.toFixed(2)} 0 0 ${to >= from ? 1 : 0} `;
  return arc + xy(pointAt((from + to) / 2, radius)) + arc + xy(pointAt(to, radius));
}

export const arcPath = (from: number, to: number, radius: number): string =>
  `M${xy(pointAt(from, radius))}${arcTo(from, to, radius)}`;

export const dotPath = ({ x, y }: Point, radius: number): string =>
  `M${xy({ x: x - radius, y })}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;

/** The area between two bearings and two radii. */
export const sectorPath = (from: number, to: number, inner: number, outer: number): string =>
  `${arcPath(from, to, outer)}L${xy(pointAt(to, inner))}${arcTo(to, from, inner)}Z`;

/** Marks that point outward from the rim, every so many degrees. */
export const ticksPath = (every: number, radius: number, length: number): string =>
  Array.from({ length: 360 / every }, (_, tick) =>
    linePath([pointAt(tick * every, radius), pointAt(tick * every, radius + length)]),
  ).join("");

export function arrowheadPath(tip: Point, bearing: number, length: number): string {
  const behind = (turn: number, distance: number) => {
    const { x, y } = pointAt(bearing + 180 + turn, distance);
    return { x: tip.x + x, y: tip.y + y };
  };
  return `${linePath([tip, behind(24, length), behind(0, length * 0.72), behind(-24, length)])}Z`;
}

/** The part of a line that lies inside a circle round the centre. */
export function insideCircle(from: Point, to: Point, radius: number): [Point, Point] | undefined {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  if (length === 0) return undefined;
  const [dx, dy] = [(to.x - from.x) / length, (to.y - from.y) / length];
  const nearest = -(from.x * dx + from.y * dy);
  const halfChord = Math.sqrt(radius ** 2 - (from.x * dy - from.y * dx) ** 2);
  const [enters, leaves] = [Math.max(0, nearest - halfChord), Math.min(length, nearest + halfChord)];
  const at = (along: number) => ({ x: from.x + dx * along, y: from.y + dy * along });
  return enters < leaves ? [at(enters), at(leaves)] : undefined;
}
