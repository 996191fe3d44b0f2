/** Only the clock. Names and layouts are those of the C locale. */
import { newString, step } from "../guard";
import { LuaError } from "../lua-error";
import type { LuaValue } from "../lua.types";
import type { Runtime } from "../runtime";
import { index } from "../vm/operators";
import { Table } from "../vm/table";
import { asNumber } from "../vm/values";
import { numberArgument, stringArgument, tableArgument } from "./arguments";

const DAYS = "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" ");
const MONTHS = "January February March April May June July August September October November December".split(
  " ",
);
const MS_PER_DAY = 86_400_000;

const LAYOUTS: Record<string, string> = {
  c: "%a %b %e %H:%M:%S %Y",
  D: "%m/%d/%y",
  F: "%Y-%m-%d",
  h: "%b",
  n: "\n",
  r: "%I:%M:%S %p",
  R: "%H:%M",
  t: "\t",
  T: "%H:%M:%S",
  x: "%m/%d/%y",
  X: "%H:%M:%S",
};

const minutesEast = (date: Date) => -date.getTimezoneOffset();

function isSummerTime(date: Date) {
  const offsetIn = (month: number) => minutesEast(new Date(date.getFullYear(), month));
  return minutesEast(date) > Math.min(offsetIn(0), offsetIn(6));
}

/** The fields of `os.date("*t")`. */
function calendarFields(date: Date, offsetMinutes: number) {
  const shifted = new Date(date.getTime() + offsetMinutes * 60_000);
  const newYear = new Date(shifted).setUTCMonth(0, 1);
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
    hour: shifted.getUTCHours(),
    min: shifted.getUTCMinutes(),
    sec: shifted.getUTCSeconds(),
    wday: shifted.getUTCDay() + 1,
    yday: (shifted.getTime() - newYear) / MS_PER_DAY + 1,
  };
}

function strftime(layout: string, fields: ReturnType<typeof calendarFields>, offsetMinutes: number) {
  const { year, month, day, hour, min, sec, wday, yday } = fields;
  const pad = (value: number, width = 2, fill = "0") => String(Math.floor(value)).padStart(width, fill);
  const daysSinceMonday = (wday + 5) % 7;
  const offset = Math.abs(offsetMinutes);
  const zone = (offsetMinutes < 0 ? "-" : "+") + pad(offset / 60) + pad(offset % 60);
  const parts: Record<string, string | number> = {
    a: DAYS[wday - 1]!.slice(0, 3),
    A: DAYS[wday - 1]!,
    b: MONTHS[month - 1]!.slice(0, 3),
    B: MONTHS[month - 1]!,
    C: pad(year / 100),
    d: pad(day),
    e: pad(day, 2, " "),
    H: pad(hour),
    I: pad(hour % 12 || 12),
    j: pad(yday, 3),
    m: pad(month),
    M: pad(min),
    p: hour < 12 ? "AM" : "PM",
    S: pad(sec),
    u: daysSinceMonday + 1,
    U: pad((yday + 7 - wday) / 7),
    w: wday - 1,
    W: pad((yday + 6 - daysSinceMonday) / 7),
    y: pad(year % 100),
    Y: year,
    z: zone,
    Z: offsetMinutes === 0 ? "GMT" : zone,
    "%": "%",
  };
  const expand = (text: string): string =>
    text.replace(/%(.)/g, (whole, letter: string) => {
      step();
      return String(parts[letter] ?? (LAYOUTS[letter] ? expand(LAYOUTS[letter]) : whole));
    });
  return newString(expand(layout));
}

export function openOsLibrary(runtime: Runtime) {
  const currentSeconds = () => Math.floor(runtime.options.now() / 1000);

  function time(fieldsValue: LuaValue) {
    if (fieldsValue === undefined) return currentSeconds();
    const table = tableArgument(fieldsValue, 1);
    const field = (name: string, fallback?: number) => {
      const value = asNumber(index(runtime.running, table, name)) ?? fallback;
      if (value === undefined) throw new LuaError(`field '${name}' missing in date table`);
      return Math.trunc(value);
    };
    const [day, month, year] = [field("day"), field("month"), field("year")];
    const moment = new Date(year, month - 1, day, field("hour", 12), field("min", 0), field("sec", 0));
    return Number.isNaN(moment.getTime()) ? undefined : moment.getTime() / 1000;
  }

  function date(layoutValue: LuaValue, seconds: LuaValue) {
    const request = stringArgument(layoutValue ?? "%c", 1);
    const moment = new Date(Math.trunc(numberArgument(seconds ?? currentSeconds(), 2)) * 1000);
    const isUtc = request.startsWith("!");
    const layout = isUtc ? request.slice(1) : request;
    const offsetMinutes = isUtc ? 0 : minutesEast(moment);
    const fields = calendarFields(moment, offsetMinutes);
    if (Number.isNaN(fields.yday)) return undefined;
    if (layout !== "*t") return strftime(layout, fields, offsetMinutes);
    const table = new Table();
    for (const [name, value] of Object.entries(fields)) table.set(name, value);
    table.set("isdst", !isUtc && isSummerTime(moment));
    return table;
  }

  runtime.addLibrary("os", {
    clock: () => (runtime.options.now() - runtime.startedAt) / 1000,
    date,
    difftime: (end, start) => Math.trunc(numberArgument(end, 1)) - Math.trunc(numberArgument(start ?? 0, 2)),
    time,
  });
}
