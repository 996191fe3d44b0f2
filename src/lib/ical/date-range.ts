import { format } from "date-fns/format";
import type { SouvenirEvent } from "./ical.types";

const dayOf = (instant: number) => format(instant, "EEE d MMM yyyy");
const timeOf = (instant: number) => format(instant, "HH:mm");

/** In the phone's zone. An all-day event shows its true last day, not its exclusive end. */
export function dateRange({ allDay, start, end }: Pick<SouvenirEvent, "allDay" | "start" | "end">): string {
  const [firstDay, lastDay] = [dayOf(start), dayOf(allDay ? end - 1 : end)];
  if (allDay) {
    if (firstDay === lastDay) return firstDay;
    const isOneYear = firstDay.slice(-4) === lastDay.slice(-4);
    return `${isOneYear ? firstDay.slice(0, -5) : firstDay} – ${lastDay}`;
  }
  const opening = `${firstDay}, ${timeOf(start)}`;
  if (start === end) return opening;
  return firstDay === lastDay ? `${opening}–${timeOf(end)}` : `${opening} – ${lastDay}, ${timeOf(end)}`;
}
