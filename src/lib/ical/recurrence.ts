/**
 * Expands a repeat rule (RFC 5545, 3.3.10) in wall time. ical.js's iterator can neither start in the middle of a
 * series nor be stopped, and never returns from a rule that matches no day.
 */
import type { Rule } from "./values";
import { DAY, HOUR, MINUTE, SECOND, startOfDay } from "./wall-time";

/** Days and times looked at for one rule: over a century of a daily rule with a COUNT, which cannot skip ahead. */
const MAX_STEPS = 50_000;
const WEEK = 7 * DAY;
const WEEKDAYS = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];
const PERIODS: Record<string, number> = {
  SECONDLY: SECOND,
  MINUTELY: MINUTE,
  HOURLY: HOUR,
  DAILY: DAY,
  WEEKLY: WEEK,
};

type Recur = Rule["recur"];

const ascending = (numbers: number[]) => [...new Set(numbers)].sort((a, b) => a - b);
const remainder = (value: number, divisor: number) => ((value % divisor) + divisor) % divisor;
/** Whether the place, counted from 0, is the nth of `total`. A negative n counts from the end. */
const isNth = (n: number, place: number, total: number) => place === (n > 0 ? n - 1 : total + n);

// ical.js counts weekdays from Sunday as 1, and day 0 was a Thursday.
const startOfWeek = (wall: number, { wkst }: Recur) => wall - remainder(wall + (5 - wkst) * DAY, WEEK);

export const isWithinDay = ({ freq }: Recur) => (PERIODS[freq] ?? DAY) < DAY;

/** The rule's years, months, weeks or shorter periods, numbered from the one that holds the start. */
function periodsOf(recur: Recur, start: number) {
  const { freq, interval } = recur;
  const size = PERIODS[freq];
  if (size) {
    const first = size === WEEK ? startOfWeek(start, recur) : start - remainder(start, size);
    return {
      indexAt: (wall: number) => Math.floor((wall - first) / (size * interval)),
      edge: (index: number, side: 0 | 1) => first + (index * interval + side) * size,
    };
  }
  const months = freq === "YEARLY" ? 12 : 1;
  const numberOf = (wall: number) =>
    Math.floor((new Date(wall).getUTCFullYear() * 12 + new Date(wall).getUTCMonth() - 1970 * 12) / months);
  const first = numberOf(start);
  return {
    indexAt: (wall: number) => Math.floor((numberOf(wall) - first) / interval),
    edge: (index: number, side: 0 | 1) => Date.UTC(1970, (first + index * interval + side) * months),
  };
}

function isInWeek(numbers: number[], day: number, recur: Recur) {
  // A week belongs to the year of its fourth day, and the first week holds 4 January.
  const week = startOfWeek(day, recur);
  const year = new Date(week + 3 * DAY).getUTCFullYear();
  const first = startOfWeek(Date.UTC(year, 0, 4), recur);
  const total = (startOfWeek(Date.UTC(year + 1, 0, 4), recur) - first) / WEEK;
  return numbers.some((n) => isNth(n, (week - first) / WEEK, total));
}

/** A test of days. What the rule leaves open is as on the first day, so 29 February comes only in leap years. */
function dayTest(recur: Recur, start: number) {
  const { freq, parts } = recur;
  const first = new Date(start);
  let { BYMONTH: months, BYMONTHDAY: monthDays } = parts;
  let weekdays = parts.BYDAY?.map((day) => ({
    n: parseInt(day, 10),
    weekday: WEEKDAYS.indexOf(day.slice(-2)),
  }));
  if (!weekdays && !monthDays && !parts.BYYEARDAY) {
    if (freq === "WEEKLY" || parts.BYWEEKNO) weekdays = [{ n: 0, weekday: first.getUTCDay() }];
    else if (!PERIODS[freq]) monthDays = [first.getUTCDate()];
    if (freq === "YEARLY" && !parts.BYWEEKNO) months ??= [first.getUTCMonth() + 1];
  }

  return (day: number) => {
    const date = new Date(day);
    const month = date.getUTCMonth();
    if (months && !months.includes(month + 1)) return false;
    const year = date.getUTCFullYear();
    /** Whether it is the nth day of its month or year, or with a `stride` of a week, the nth such weekday. */
    const isNthOf = (n: number, wholeYear: boolean, stride = DAY) => {
      const before = Math.floor((day - Date.UTC(year, wholeYear ? 0 : month)) / stride);
      const rest = Math.ceil((Date.UTC(year, wholeYear ? 12 : month + 1) - day) / stride);
      return isNth(n, before, before + rest);
    };
    const isWeekday = ({ n, weekday }: { n: number; weekday: number }) =>
      weekday === date.getUTCDay() &&
      (!n || freq in PERIODS || isNthOf(n, freq === "YEARLY" && !months, WEEK));
    return (
      (!weekdays || weekdays.some(isWeekday)) &&
      (!monthDays || monthDays.some((n) => isNthOf(n, false))) &&
      (!parts.BYYEARDAY || parts.BYYEARDAY.some((n) => isNthOf(n, true))) &&
      (!parts.BYWEEKNO || isInWeek(parts.BYWEEKNO, day, recur))
    );
  };
}

/** Hours, minutes and seconds: those shorter than the period multiply it, and the others filter it. */
function timesOf({ freq, parts }: Recur, start: number) {
  const period = PERIODS[freq] ?? DAY;
  const units = [
    { size: HOUR, within: DAY, values: parts.BYHOUR },
    { size: MINUTE, within: HOUR, values: parts.BYMINUTE },
    { size: SECOND, within: MINUTE, values: parts.BYSECOND },
  ];
  let offsets = [0];
  for (const { size, within, values } of units.filter((unit) => unit.size < period)) {
    const chosen = ascending(values ?? [Math.floor(remainder(start, within) / size)]);
    offsets = offsets.flatMap((offset) => chosen.map((value) => offset + value * size));
  }
  const failedUnit = (wall: number) =>
    units.find(
      ({ size, within, values }) =>
        size >= period && values && !values.includes(Math.floor(remainder(wall, within) / size)),
    )?.size;
  return { offsets, failedUnit };
}

/** The first `limit` starts from `from` to `to`, both included. The start itself is the caller's, as is UNTIL. */
export function repeatsOf(recur: Recur, start: number, from: number, to: number, limit: number): number[] {
  const { indexAt, edge } = periodsOf(recur, start);
  const isDay = dayTest(recur, start);
  const { offsets, failedUnit } = timesOf(recur, start);
  const found: number[] = [];
  let left = recur.count ? recur.count - 1 : Infinity;
  let steps = 0;

  for (let index = recur.count ? 0 : Math.max(0, indexAt(from)); edge(index, 0) <= to; index++) {
    const [first, end] = [edge(index, 0), edge(index, 1)];
    const bases: number[] = [];
    for (let base = first; base < end; base += DAY, steps++) if (isDay(startOfDay(base))) bases.push(base);
    if (steps > MAX_STEPS) break;

    const gap = isWithinDay(recur) && (bases.length === 0 ? DAY : failedUnit(first));
    if (gap) {
      // On to the next day, hour or minute.
      index = indexAt(first - remainder(first, gap) + gap - 1);
      continue;
    }

    const total = bases.length * offsets.length;
    const places =
      recur.parts.BYSETPOS &&
      ascending(recur.parts.BYSETPOS.map((n) => (n > 0 ? n - 1 : total + n))).filter(
        (at) => at >= 0 && at < total,
      );
    for (let turn = 0; turn < (places?.length ?? total); turn++) {
      const place = places?.[turn] ?? turn;
      const wall = (bases[Math.floor(place / offsets.length)] ?? 0) + (offsets[place % offsets.length] ?? 0);
      if (wall > to || left <= 0 || found.length >= limit || (turn > 0 && ++steps > MAX_STEPS)) return found;
      if (wall <= start) continue;
      left--;
      if (wall >= from) found.push(wall);
    }
  }
  return found;
}
