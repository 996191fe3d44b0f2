import type { PositionFix } from "./location.types";

/** The shape that expo-location and the browser share. */
interface Reading {
  coords: { latitude: number; longitude: number; accuracy: number | null; altitude: number | null };
  timestamp: number;
}

export const toFix = ({ coords, timestamp }: Reading): PositionFix => ({
  lat: coords.latitude,
  lon: coords.longitude,
  // Devices say "not known" with null, 0 or a negative number.
  accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : undefined,
  altitudeM: coords.altitude ?? undefined,
  at: timestamp,
});
