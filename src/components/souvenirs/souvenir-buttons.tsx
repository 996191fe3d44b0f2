import { Button } from "@/src/components/ui/button";
import { addOrOpen, setHidden } from "@/src/features/souvenirs/souvenirs.actions";
import { useSouvenirPref } from "@/src/features/souvenirs/souvenirs.hooks";
import type { SouvenirEvent } from "@/src/lib/ical/ical.types";

export interface SouvenirProps {
  event: SouvenirEvent;
  onCalendarDenied(): void;
}

/** In a list they are small, and their names say which souvenir they belong to. */
export function SouvenirButtons({ event, onCalendarDenied, inList }: SouvenirProps & { inList?: boolean }) {
  const { hidden = false, addedToCalendarId } = useSouvenirPref(event.uid) ?? {};
  const labelled = (label: string) => ({
    label,
    compact: inList,
    "aria-label": inList ? `${label}: ${event.title}` : undefined,
  });
  return (
    <>
      <Button
        {...labelled(addedToCalendarId ? "Already added — open" : "Add to calendar")}
        kind={inList ? "plain" : "filled"}
        icon={addedToCalendarId ? "checkmark-circle-outline" : "calendar-outline"}
        onPress={() => void addOrOpen(event, onCalendarDenied)}
      />
      <Button
        {...labelled(hidden ? "Unhide" : "Hide")}
        kind={inList ? "plain" : "outline"}
        icon={hidden ? "eye-outline" : "eye-off-outline"}
        onPress={() => setHidden(event.uid, !hidden)}
      />
    </>
  );
}
