import { useEffect } from "react";
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { announce } from "@/src/services/announce";
import { useColors } from "@/src/theme/look";
import { wash } from "@/src/theme/palette";
import { corner, space } from "@/src/theme/tokens";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import type { StatusTone } from "./pill";
import { Tappable } from "./tappable";

interface BannerProps {
  title: string;
  detail?: string;
  tone?: StatusTone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

const ICONS = {
  accent: "information-circle-outline",
  muted: "information-circle-outline",
  success: "checkmark-circle-outline",
  warning: "warning-outline",
  danger: "alert-circle-outline",
} as const;

export function Banner({ title, detail, tone = "accent", icon = ICONS[tone], action, style }: BannerProps) {
  // A phone's screen reader does not speak up for a role, and a failure must not go unnoticed.
  const isUrgent = tone === "danger" && Platform.OS !== "web";
  useEffect(() => {
    if (isUrgent) announce(title);
  }, [isUrgent, title]);
  return (
    <View role="status" style={[styles.banner, { backgroundColor: wash(useColors()[tone]) }, style]}>
      <View style={styles.message}>
        <Icon name={icon} tone={tone} />
        <View style={styles.words}>
          <AppText variant="label">{title}</AppText>
          {!!detail && <AppText variant="small">{detail}</AppText>}
        </View>
      </View>
      {action && (
        <Tappable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" tone="accentStrong">
            {action.label}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    borderRadius: corner.md,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  action: {
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: space.md,
    borderRadius: corner.md,
  },
});
