import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { IconName } from "@/src/components/ui/icon";
import { IconButton } from "@/src/components/ui/icon-button";
import { Overlay } from "@/src/components/ui/overlay";
import { stylesFor } from "@/src/theme/look";
import { space } from "@/src/theme/tokens";

interface NightFrameProps {
  label: string;
  onClose(): void;
  /** Opposite the close button. */
  controls?: ReactNode;
  children: ReactNode;
}

/** The black screen that pictures and videos open on. */
export function NightFrame({ label, onClose, controls, children }: NightFrameProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={label} onDismiss={onClose}>
      <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
        <StatusBar style="light" />
        <View style={styles.bar}>
          <NightButton icon="close" label="Close" onPress={onClose} />
          <View style={styles.controls}>{controls}</View>
        </View>
        {children}
      </View>
    </Overlay>
  );
}

export function NightButton(props: { icon: IconName; label: string; disabled?: boolean; onPress(): void }) {
  return <IconButton {...props} size={28} tone="onNight" pressedStyle={useStyles().pressed} />;
}

const useStyles = stylesFor((colors) => ({
  screen: { flex: 1, backgroundColor: colors.night },
  bar: { flexDirection: "row", justifyContent: "space-between", padding: space.sm },
  controls: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: space.xs },
  pressed: { backgroundColor: colors.toast },
}));
