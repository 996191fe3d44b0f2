import type { SouvenirEvent } from "../ical.types";
import { phoneZone } from "../wall-time";

/** A feed of events, each given as its lines. */
export const feedOf = (...events: string[][]) =>
  [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    ...events.flatMap((lines) => ["BEGIN:VEVENT", ...lines, "END:VEVENT"]),
    "END:VCALENDAR",
    "",
  ].join("\r\n");

/** All-day events by their local dates, timed ones by their instants. */
export function spanOf({ allDay, start, end }: SouvenirEvent) {
  const text = (instant: number) =>
    allDay
      ? new Date(phoneZone.toWall(instant)).toISOString().slice(0, 10)
      : new Date(instant).toISOString().replace(".000", "");
  return { start: text(start), end: text(end) };
}
