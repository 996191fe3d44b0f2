import { StyleSheet, View } from "react-native";
import { Pill } from "@/src/components/ui/pill";
import { useSouvenirPref } from "@/src/features/souvenirs/souvenirs.hooks";
import type { SouvenirEvent } from "@/src/lib/ical/ical.types";
import { space } from "@/src/theme/tokens";

export function SouvenirPills({ event }: { event: SouvenirEvent }) {
  const hidden = useSouvenirPref(event.uid)?.hidden;
  if (!event.ongoing && !hidden) return null;
  return (
    <View style={styles.pills}>
      {event.ongoing && <Pill label="Ongoing" tone="success" />}
      {hidden && <Pill label="Hidden" tone="muted" />}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", gap: space.xs },
});
