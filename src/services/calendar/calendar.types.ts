import type { CalendarEntry } from "@/src/lib/ical/ical.types";

export interface PersonalCalendar {
  /** Asks the user if the system still allows asking. */
  requestAccess(): Promise<boolean>;
  /** Gives the new event's id, or `undefined` if there is no calendar to write to. */
  add(entry: CalendarEntry): Promise<string | undefined>;
  /** False if the event has been deleted. */
  open(id: string, entry: CalendarEntry): Promise<boolean>;
  /** What to tell the user after `add`. */
  addedMessage: string;
}
