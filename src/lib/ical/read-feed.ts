import { mapInSlices } from "../in-slices";
import { addTo, readComponents, type Component } from "./components";
import { readEntry } from "./entry";
import type { FeedEvent } from "./ical.types";
import { latestRevisions, longOverTest, signatureOf, uidOf } from "./revisions";
import { expandChange, expandSeries } from "./series";
import { zoneFinder } from "./zones";

const MAX_REPEATS = 1000;
/** Once a feed has given this many occurrences, each further series gives only its next few. */
const CROWDED = { total: 10_000, maxRepeats: 10 };

/** The events that have not ended at `now`. It pauses for the screen as it works, and fails with a FeedError. */
export async function readFeed(bytes: Uint8Array, now: number): Promise<FeedEvent[]> {
  const { events, zones } = await readComponents(bytes);
  const findZone = zoneFinder(zones);
  const isLongOver = longOverTest(now);
  const families = new Map<string, Component[]>();
  await mapInSlices(events, (event) => addTo(families, uidOf(event), event));

  const feed: FeedEvent[] = [];
  let total = 0;
  function keep(found: FeedEvent[]) {
    for (const event of found) {
      feed.push(event);
      total += event.occurrences.length;
    }
  }

  await mapInSlices([...families], ([uid, family]) => {
    if (family.every(isLongOver)) return;
    const entries = latestRevisions(family).flatMap((event) => readEntry(event, findZone) ?? []);
    const originals = entries.filter((entry) => !entry.replaces);
    const changes = entries.filter((entry) => entry.replaces);
    const main = originals.find(({ lines }) => lines.has("RRULE")) ?? originals[0];
    for (const entry of originals) {
      const maxRepeats = total < CROWDED.total ? MAX_REPEATS : CROWDED.maxRepeats;
      const ownUid = originals.length > 1 ? `${uid} ${signatureOf(entry.lines)}` : uid;
      keep(expandSeries(ownUid, entry, entry === main ? changes : [], { now, findZone, maxRepeats }));
    }
    if (!main?.isCancelled) for (const change of changes) keep(expandChange(uid, change, main, now));
  });
  return feed;
}
