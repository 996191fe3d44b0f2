import type { Coordinate } from "@/src/lib/geo/coordinate";
import { wrapLongitude } from "@/src/lib/geo/sphere";
import type { LuaState, LuaValue } from "@/src/lib/lua/lua.types";
import { isTable, listOf } from "./lua-values";

/** A ZonePoint's place. Nil, false and latitude 360 all mean "no place". */
export function readPlace(lua: LuaState, point: LuaValue): Coordinate | undefined {
  if (!isTable(point)) return undefined;
  const lat = lua.toNumber(point.get("latitude"));
  const lon = lua.toNumber(point.get("longitude"));
  if (lat === undefined || lon === undefined) return undefined;
  return Math.abs(lat) <= 90 && Number.isFinite(lon) ? { lat, lon: wrapLongitude(lon) } : undefined;
}

export function readPlaces(lua: LuaState, points: LuaValue): Coordinate[] {
  const places: Coordinate[] = [];
  for (const point of listOf(points)) {
    const place = readPlace(lua, point);
    if (place) places.push(place);
  }
  return places;
}

export const samePlace = (a: Coordinate | undefined, b: Coordinate | undefined) =>
  a?.lat === b?.lat && a?.lon === b?.lon;
