import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/components/ui/app-text";
import { Icon } from "@/src/components/ui/icon";
import type { Coordinate } from "@/src/lib/geo/coordinate";
import { formatBearing, formatDistance } from "@/src/lib/geo/format";
import { courseBetween } from "@/src/lib/geo/sphere";
import { usePosition } from "@/src/services/location/position";
import { space } from "@/src/theme/tokens";

/** The live distance and bearing to a point. Shows nothing unless location is already allowed, and never asks. */
export function DistanceFromMe({ target }: { target: Coordinate }) {
  const me = usePosition(useIsFocused());
  if (!me) return null;
  const { distanceM, bearing } = courseBetween(me, target);
  return (
    <View style={styles.line}>
      <Icon name="navigate-outline" size={16} tone="muted" />
      <AppText variant="detail" tabular style={styles.words}>
        {distanceM < 0.5
          ? "You are there"
          : `${formatDistance(distanceM)} from you, at ${formatBearing(bearing)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingHorizontal: space.xs },
  words: { flex: 1 },
});
