import { Geodesic } from "geographiclib-geodesic";
import type { Coordinate } from "./coordinate";
import type { Course } from "./sphere";

/** Where a course ends on the WGS84 ellipsoid, as c:geo and GC Wizard compute it. */
export function destinationOnWgs84(from: Coordinate, { distanceM, bearing }: Course): Coordinate {
  const { lat2 = NaN, lon2 = NaN } = Geodesic.WGS84.Direct(from.lat, from.lon, bearing, distanceM);
  return { lat: lat2, lon: lon2 };
}

export const distanceOnWgs84 = (from: Coordinate, to: Coordinate): number =>
  Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon).s12 ?? NaN;
