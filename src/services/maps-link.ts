import { Platform } from "react-native";
import type { Coordinate } from "@/src/lib/geo/coordinate";
import { formatDd } from "@/src/lib/geo/format";
import { openOutside } from "./open-outside";

function mapsLink(point: Coordinate, name: string) {
  const place = formatDd(point).replace(" ", "");
  // Android's label ends at the first closing parenthesis.
  const label = encodeURIComponent(name).replace(/\(/g, "%28").replace(/\)/g, "%29");
  if (Platform.OS === "android") return `geo:${place}?q=${place}(${label})`;
  // iOS has no handler for geo: links.
  if (Platform.OS === "ios") return `maps:?ll=${place}&q=${label}`;
  const [lat, lon] = place.split(",");
  return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=17/${lat}/${lon}`;
}

/** Rejects when no app can show a map. */
export async function openInMaps(point: Coordinate, name = "Waypoint"): Promise<void> {
  await openOutside(mapsLink(point, name));
}
