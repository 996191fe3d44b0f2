import type { Coordinate } from "./coordinate";
import { courseBetween, destinationOf, RADIANS_PER_DEGREE } from "./sphere";

/** Pixels, with y growing downwards. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** North is up at the centre, which is the point (0, 0). */
export interface Camera {
  centre: Coordinate;
  metresPerPx: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };

export const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));

/** From a zone one metre wide up to a province. */
export const limitScale = (metresPerPx: number): number => clamp(metresPerPx, 0.03, 2000);

export const pointTowards = (bearing: number, length: number): Point => ({
  x: length * Math.sin(bearing * RADIANS_PER_DEGREE),
  y: -length * Math.cos(bearing * RADIANS_PER_DEGREE),
});

export const bearingOf = ({ x, y }: Point): number => Math.atan2(x, -y) / RADIANS_PER_DEGREE;

/** Azimuthal equidistant: true in distance and bearing from the centre, with no seam at a pole or the date line. */
export function project({ centre, metresPerPx }: Camera, place: Coordinate): Point {
  const { distanceM, bearing } = courseBetween(centre, place);
  return pointTowards(bearing, distanceM / metresPerPx);
}

export const unproject = ({ centre, metresPerPx }: Camera, point: Point): Coordinate =>
  destinationOf(centre, { distanceM: Math.hypot(point.x, point.y) * metresPerPx, bearing: bearingOf(point) });

/** The camera after the ground has been dragged by so many pixels. */
export const dragged = (camera: Camera, by: Point): Camera => ({
  ...camera,
  centre: unproject(camera, { x: -by.x, y: -by.y }),
});

/** A factor above 1 zooms in. The ground under `about` stays there. */
export function zoomed(camera: Camera, factor: number, about: Point): Camera {
  const metresPerPx = limitScale(camera.metresPerPx / factor);
  const share = 1 - metresPerPx / camera.metresPerPx;
  return { centre: unproject(camera, { x: about.x * share, y: about.y * share }), metresPerPx };
}

export function cameraBetween(from: Camera, to: Camera, share: number): Camera {
  const { x, y } = project(from, to.centre);
  return {
    centre: unproject(from, { x: x * share, y: y * share }),
    metresPerPx: from.metresPerPx * (to.metresPerPx / from.metresPerPx) ** share,
  };
}

export function pixelsBetween(camera: Camera, place: Coordinate): number {
  return courseBetween(camera.centre, place).distanceM / camera.metresPerPx;
}

export const boxAround = ({ x, y }: Point, width: number, height = width): Box => ({
  left: x - width / 2,
  top: y - height / 2,
  right: x + width / 2,
  bottom: y + height / 2,
});

export const grown = (box: Box, by: number): Box => ({
  left: box.left - by,
  top: box.top - by,
  right: box.right + by,
  bottom: box.bottom + by,
});

export const shifted = (box: Box, { x, y }: Point): Box => ({
  left: box.left + x,
  top: box.top + y,
  right: box.right + x,
  bottom: box.bottom + y,
});

export const joined = (a: Box, b: Box): Box => ({
  left: Math.min(a.left, b.left),
  top: Math.min(a.top, b.top),
  right: Math.max(a.right, b.right),
  bottom: Math.max(a.bottom, b.bottom),
});

export const sizeOf = (box: Box): Size => ({ width: box.right - box.left, height: box.bottom - box.top });

export const middleOf = (box: Box): Point => ({
  x: (box.left + box.right) / 2,
  y: (box.top + box.bottom) / 2,
});

export const holds = (box: Box, { x, y }: Point): boolean =>
  x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;

export const encloses = (outer: Box, inner: Box): boolean =>
  inner.left >= outer.left &&
  inner.right <= outer.right &&
  inner.top >= outer.top &&
  inner.bottom <= outer.bottom;

export const overlaps = (a: Box, b: Box): boolean =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** Where a ray from the origin through `point` leaves a box that holds the origin. */
export function exitPoint(box: Box, { x, y }: Point): Point {
  const share = Math.min(
    x === 0 ? Infinity : (x > 0 ? box.right : box.left) / x,
    y === 0 ? Infinity : (y > 0 ? box.bottom : box.top) / y,
  );
  return { x: x * share, y: y * share };
}
