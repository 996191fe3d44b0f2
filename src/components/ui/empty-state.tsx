import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useColors } from "@/src/theme/look";
import { space } from "@/src/theme/tokens";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** Buttons: what to do next. */
  children?: ReactNode;
}

/** Also the error state, when there is no data to show. */
export function EmptyState({ icon, title, hint, children }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={48} tone="muted" />
      <AppText variant="title" style={styles.words}>
        {title}
      </AppText>
      {!!hint && (
        <AppText variant="detail" tone="muted" style={styles.words}>
          {hint}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function Loading({ label }: { label: string }) {
  return (
    <View role="status" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={useColors().accent} />
      <AppText variant="detail" tone="muted" style={styles.words}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.sm, padding: space.xl },
  words: { textAlign: "center", maxWidth: "100%" },
  actions: { width: "100%", maxWidth: 320, gap: space.sm, marginTop: space.md },
});
