import { ask, tell, toast } from "@/src/features/notices/notices.store";
import { plainDescription } from "@/src/lib/ical/description";
import type { CalendarEntry, SouvenirEvent } from "@/src/lib/ical/ical.types";
import { personalCalendar } from "@/src/services/calendar/calendar";
import { haptics } from "@/src/services/haptics";
import { changePref, prefOf } from "./souvenirs.store";

export function setHidden(uid: string, hidden: boolean): void {
  changePref(uid, { hidden });
  haptics.tap();
  toast(hidden ? "Souvenir hidden" : "Souvenir visible again", {
    action: { label: "Undo", onPress: () => changePref(uid, { hidden: !hidden }) },
  });
}

async function add(entry: CalendarEntry) {
  const addedToCalendarId = await personalCalendar.add(entry);
  if (!addedToCalendarId)
    return tell("No calendar to add to", "Set up an account in your calendar app, then try again.");
  changePref(entry.uid, { addedToCalendarId });
  haptics.tap();
  toast(personalCalendar.addedMessage, { tone: "success" });
}

async function open(id: string, entry: CalendarEntry) {
  if (await personalCalendar.open(id, entry)) return;
  changePref(entry.uid, { addedToCalendarId: undefined });
  const again = await ask({
    title: "No longer in your calendar",
    message: `“${entry.title}” has been deleted from it.`,
    choices: [{ value: "add", label: "Add again" }],
  });
  if (again) await add(entry);
}

/** A second tap while the first is at work must not add the event twice. */
const atWork = new Set<string>();

/** Adds the event, or opens it if it is there already. It tells the user every outcome but a denied permission. */
export async function addOrOpen(event: SouvenirEvent, onDenied: () => void): Promise<void> {
  if (atWork.has(event.uid)) return;
  atWork.add(event.uid);
  const id = prefOf(event.uid)?.addedToCalendarId;
  try {
    if (!(await personalCalendar.requestAccess())) return onDenied();
    const entry = { ...event, description: plainDescription(event.description) };
    await (id ? open(id, entry) : add(entry));
  } catch {
    toast(id ? "Could not open the calendar" : "Could not add it to the calendar", { tone: "danger" });
  } finally {
    atWork.delete(event.uid);
  }
}
