import ICAL from "ical.js";
import type { CalendarEntry } from "./ical.types";
import { phoneZone } from "./wall-time";

const timeValue = (instant: number) => ["date-time", new Date(instant).toISOString().replace(/\.\d+/, "")];
const dateValue = (instant: number) => [
  "date",
  new Date(phoneZone.toWall(instant)).toISOString().slice(0, 10),
];
// ical.js escapes line feeds, but would let a bare carriage return end the line.
const textValue = (text: string) => ["text", text.replace(/\r\n?/g, "\n")];

/** A calendar file of one event. */
export function writeEvent(
  { uid, title, description, location, allDay, start, end }: CalendarEntry,
  now: number,
): string {
  const valueOf = allDay ? dateValue : timeValue;
  const properties = (values: Record<string, string[] | false>) =>
    Object.entries(values).flatMap(([name, value]) => (value ? [[name, {}, ...value]] : []));
  const event = properties({
    uid: textValue(uid),
    dtstamp: timeValue(now),
    dtstart: valueOf(start),
    dtend: end > start && valueOf(end),
    summary: textValue(title),
    description: !!description && textValue(description),
    location: !!location && textValue(location),
  });
  const head = properties({ version: textValue("2.0"), prodid: textValue("-//Geocaching Blog Toolkit//EN") });
  return ICAL.stringify(["vcalendar", head, [["vevent", event, []]]]);
}
