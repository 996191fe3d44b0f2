import { StyleSheet, View } from "react-native";
import { useColors } from "@/src/theme/look";
import { wash } from "@/src/theme/palette";
import { corner, space } from "@/src/theme/tokens";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

export type StatusTone = "accent" | "success" | "warning" | "danger" | "muted";

// Each wash needs a colour of text that keeps its contrast on it.
const TEXT_TONES = {
  accent: "accentStrong",
  success: "success",
  warning: "warning",
  danger: "danger",
  muted: "text",
} as const;

export function Pill({
  label,
  tone = "accent",
  icon,
}: {
  label: string;
  tone?: StatusTone;
  icon?: IconName;
}) {
  return (
    <View style={[styles.pill, { backgroundColor: wash(useColors()[tone]) }]}>
      {icon && <Icon name={icon} size={12} tone={TEXT_TONES[tone]} />}
      <AppText variant="badge" tone={TEXT_TONES[tone]} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corner.pill,
  },
  label: { flexShrink: 1 },
});
