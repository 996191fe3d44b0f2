import type { CalendarEntry } from "@/src/lib/ical/ical.types";
import { writeEvent } from "@/src/lib/ical/write-event";
import { shareTextFile } from "../share-text-file";
import type { PersonalCalendar } from "./calendar.types";

function downloadEntry(entry: CalendarEntry) {
  const name =
    entry.title
      .match(/[\p{L}\p{N}]+/gu)
      ?.join("-")
      .slice(0, 60) ?? "souvenir";
  return shareTextFile(`${name}.ics`, writeEvent(entry, Date.now()), "text/calendar");
}

/** A browser has no calendar to write to or look into. The file's UID lets a calendar app know it again. */
export const personalCalendar: PersonalCalendar = {
  addedMessage: "Downloaded. Open the file to add it.",
  requestAccess: async () => true,
  add: (entry) => downloadEntry(entry).then(() => entry.uid),
  open: (_id, entry) => downloadEntry(entry).then(() => true),
};
