/** The list as it stands at a moment. Nothing here loads the parser. */
import type { FeedEvent, SouvenirEvent } from "./ical.types";
import { phoneZone, UTC } from "./wall-time";

/** The first instant at which it is over. A timed event is still listed at its end. */
const overAt = ({ allDay, end }: Pick<SouvenirEvent, "allDay" | "end">) => (allDay ? end : end + 1);

export function upcomingAt(feed: readonly FeedEvent[], now: number): SouvenirEvent[] {
  const listed = new Map<string, SouvenirEvent>();
  for (const { title, description, location, clock, occurrences } of feed) {
    const zone = clock === "instant" ? UTC : phoneZone;
    const allDay = clock === "date";
    for (const [uid, from, to] of occurrences) {
      const start = zone.toInstant(from);
      const event = {
        uid,
        title,
        description,
        location,
        allDay,
        start,
        end: zone.toInstant(to),
        ongoing: start <= now,
      };
      if (now < overAt(event)) listed.set(uid, event);
    }
  }
  return [...listed.values()].sort(
    (a, b) => a.start - b.start || (a.title < b.title ? -1 : Number(a.title > b.title)),
  );
}

/** When an event of the list next starts or ends. */
export const nextChange = (events: readonly SouvenirEvent[]) =>
  events.reduce((soonest, event) => Math.min(soonest, event.ongoing ? overAt(event) : event.start), Infinity);

/** As much of the feed as fits in `maxBytes` of JSON, soonest first. */
export function soonestWithin(feed: readonly FeedEvent[], maxBytes: number) {
  const encoder = new TextEncoder();
  const sizeOf = (value: unknown) => encoder.encode(JSON.stringify(value)).length + 1;
  const queue = feed
    .flatMap((event) => event.occurrences.map((occurrence) => ({ event, occurrence })))
    .sort((a, b) => a.occurrence[1] - b.occurrence[1]);
  const kept = new Map<FeedEvent, FeedEvent>();
  let room = maxBytes;
  for (const { event, occurrence } of queue) {
    const copy = kept.get(event) ?? { ...event, occurrences: [] };
    room -= sizeOf(occurrence) + (kept.has(event) ? 0 : sizeOf(copy));
    if (room < 0) break;
    copy.occurrences.push(occurrence);
    kept.set(event, copy);
  }
  return { feed: [...kept.values()], isWhole: room >= 0 };
}
