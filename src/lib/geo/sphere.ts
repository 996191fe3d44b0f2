import type { Coordinate } from "./coordinate";

export const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** An angle as 0 ≤ degrees < 360. */
export const wrapBearing = (degrees: number): number => ((degrees % 360) + 360) % 360;

/** An angle as −180…180. */
export const wrapLongitude = (degrees: number): number =>
  Math.abs(degrees) <= 180 ? degrees : wrapBearing(degrees + 180) - 180;

export interface Course {
  distanceM: number;
  /** True bearing at the start, 0 ≤ degrees < 360. */
  bearing: number;
}

/** The great circle between two points, in a form that keeps its precision at every distance. */
export function courseBetween(from: Coordinate, to: Coordinate): Course {
  const sinFrom = Math.sin(from.lat * RADIANS_PER_DEGREE);
  const cosFrom = Math.cos(from.lat * RADIANS_PER_DEGREE);
  const sinTo = Math.sin(to.lat * RADIANS_PER_DEGREE);
  const cosTo = Math.cos(to.lat * RADIANS_PER_DEGREE);
  const lonGap = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = cosTo * Math.sin(lonGap);
  const north = cosFrom * sinTo - sinFrom * cosTo * Math.cos(lonGap);
  const up = sinFrom * sinTo + cosFrom * cosTo * Math.cos(lonGap);
  return {
    distanceM: EARTH_RADIUS_M * Math.atan2(Math.sqrt(east * east + north * north), up),
    bearing: wrapBearing(Math.atan2(east, north) / RADIANS_PER_DEGREE),
  };
}

export function destinationOf(from: Coordinate, { distanceM, bearing }: Course): Coordinate {
  const sinFrom = Math.sin(from.lat * RADIANS_PER_DEGREE);
  const cosFrom = Math.cos(from.lat * RADIANS_PER_DEGREE);
  const arc = distanceM / EARTH_RADIUS_M;
  const north = Math.sin(arc) * Math.cos(bearing * RADIANS_PER_DEGREE);
  const east = Math.sin(arc) * Math.sin(bearing * RADIANS_PER_DEGREE);
  const alongAxis = sinFrom * Math.cos(arc) + cosFrom * north;
  const inMeridian = cosFrom * Math.cos(arc) - sinFrom * north;
  return {
    lat: Math.atan2(alongAxis, Math.hypot(inMeridian, east)) / RADIANS_PER_DEGREE,
    lon: wrapLongitude(from.lon + Math.atan2(east, inMeridian) / RADIANS_PER_DEGREE),
  };
}
