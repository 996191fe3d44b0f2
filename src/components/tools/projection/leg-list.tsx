import { StyleSheet, View } from "react-native";
import { Group } from "@/src/components/ui/group";
import { IconButton } from "@/src/components/ui/icon-button";
import { Row } from "@/src/components/ui/row";
import { formatBearing, formatDistance, formatDmm } from "@/src/lib/geo/format";
import { describeLeg } from "@/src/lib/projection/describe-leg";
import type { Leg } from "@/src/lib/projection/read-leg";
import { totalsOf, type Stretch } from "@/src/lib/projection/route";
import { space } from "@/src/theme/tokens";

interface LegActions {
  onSelect(index: number): void;
  onRemove(index: number): void;
}

interface LegListProps extends LegActions {
  legs: Leg[];
  active: number;
  stretches: Stretch[];
}

export function LegList({ legs, active, stretches, ...actions }: LegListProps) {
  const totals = totalsOf(stretches);
  return (
    <Group title="Legs">
      {legs.map((leg, index) => (
        <LegRow
          key={index}
          index={index}
          isActive={index === active}
          course={describeLeg(leg) ?? "not filled in"}
          end={stretches[index] && formatDmm(stretches[index].to)}
          {...actions}
        />
      ))}
      {totals && (
        <Row
          testID="leg-totals"
          icon="home-outline"
          title={`${stretches.length < legs.length ? "So far" : "Total"} ${formatDistance(totals.totalM)}`}
          detail={
            totals.home.distanceM < 0.5
              ? "Back at the start"
              : `Straight back to the start: ${formatDistance(totals.home.distanceM)} at ${formatBearing(totals.home.bearing)}`
          }
        />
      )}
    </Group>
  );
}

interface LegRowProps extends LegActions {
  index: number;
  isActive: boolean;
  course: string;
  end: string | undefined;
}

function LegRow({ index, isActive, course, end, onSelect, onRemove }: LegRowProps) {
  return (
    <View style={styles.row}>
      <Row
        icon={isActive ? "radio-button-on" : "radio-button-off"}
        tone={isActive ? "accent" : undefined}
        title={`Leg ${index + 1}: ${course}`}
        detail={end}
        role="radio"
        aria-checked={isActive}
        trailing={null}
        style={styles.choice}
        onPress={() => onSelect(index)}
      />
      <IconButton
        icon="trash-outline"
        size={20}
        tone="muted"
        label={`Remove leg ${index + 1}`}
        onPress={() => onRemove(index)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  choice: { flex: 1, paddingRight: 0, paddingVertical: space.sm },
});
