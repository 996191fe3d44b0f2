import type { Coordinate } from "./coordinate";

/** Subtracting from 0 keeps the equator from becoming −0. */
export const antipodeOf = ({ lat, lon }: Coordinate): Coordinate => ({
  lat: 0 - lat,
  lon: lon > 0 ? lon - 180 : lon + 180,
});
