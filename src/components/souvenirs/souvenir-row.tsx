import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { AppText } from "@/src/components/ui/app-text";
import { Icon } from "@/src/components/ui/icon";
import { Tappable } from "@/src/components/ui/tappable";
import { dateRange } from "@/src/lib/ical/date-range";
import { stylesFor } from "@/src/theme/look";
import { space } from "@/src/theme/tokens";
import { SouvenirButtons, type SouvenirProps } from "./souvenir-buttons";
import { SouvenirPills } from "./souvenir-pills";

export function SouvenirRow({ event, onCalendarDenied }: SouvenirProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View testID="souvenir" style={styles.row}>
      <Tappable style={styles.summary} onPress={() => navigation.navigate("Souvenir", { uid: event.uid })}>
        <View style={styles.words}>
          <View style={styles.head}>
            <AppText variant="strong" style={styles.title}>
              {event.title}
            </AppText>
            <SouvenirPills event={event} />
          </View>
          <AppText variant="detail" tone="muted">
            {dateRange(event)}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Tappable>
      <View style={styles.actions}>
        <SouvenirButtons inList event={event} onCalendarDenied={onCalendarDenied} />
      </View>
    </View>
  );
}

const useStyles = stylesFor((colors) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  words: { flex: 1, gap: 2 },
  head: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm, rowGap: 2 },
  title: { maxWidth: "100%" },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingHorizontal: space.xs,
    paddingBottom: space.xs,
  },
}));
