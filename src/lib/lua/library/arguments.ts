/** Checks of a library function's arguments. Positions count from 1. */
import type { ByteString, LuaValue } from "../lua.types";
import { ArgumentError } from "../vm/errors";
import { Table } from "../vm/table";
import { asNumber, asString, isFunction, typeName } from "../vm/values";

/** A function returns this to give no value at all, which is not the same as nil. */
export const NO_RESULTS: LuaValue[] = [];

/** As many as a C function of Lua 5.1 can return. */
export const MOST_RESULTS = 8000;

function rejectType(value: LuaValue, position: number, expected: string): never {
  throw new ArgumentError(position, `${expected} expected, got ${typeName(value)}`);
}

export const numberArgument = (value: LuaValue, position: number): number =>
  typeof value === "number" ? value : (asNumber(value) ?? rejectType(value, position, "number"));

/** Fractions are dropped, and NaN is 0. */
export function integerArgument(value: LuaValue, position: number, fallback?: number): number {
  if (typeof value === "number" && (value | 0) === value) return value | 0;
  if (value === undefined && fallback !== undefined) return fallback;
  const { MAX_SAFE_INTEGER: most } = Number;
  return Math.max(-most, Math.min(most, Math.trunc(numberArgument(value, position)))) || 0;
}

export const stringArgument = (value: LuaValue, position: number): ByteString =>
  typeof value === "string" ? value : (asString(value) ?? rejectType(value, position, "string"));

export const tableArgument = (value: LuaValue, position: number): Table =>
  value instanceof Table ? value : rejectType(value, position, "table");

export const functionArgument = (value: LuaValue, position: number): LuaValue =>
  isFunction(value) ? value : rejectType(value, position, "function");
