import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/src/components/ui/app-text";
import { useIsCovered } from "@/src/components/ui/overlay";
import { Tappable } from "@/src/components/ui/tappable";
import { dismissToast, useNotices } from "@/src/features/notices/notices.store";
import { stylesFor, useColors } from "@/src/theme/look";
import { space, TAB_BAR_HEIGHT } from "@/src/theme/tokens";

const SHOWN_MS = 3000;
const SHOWN_WITH_ACTION_MS = 8000;

export function ToastOutlet() {
  const styles = useStyles();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  // A dialog has its buttons at the bottom.
  const covered = useIsCovered();
  const notice = useNotices((notices) => notices.toast);

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(() => dismissToast(notice), notice.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  const { text, tone = "accent", action } = notice;
  return (
    <View
      role="complementary"
      style={[
        styles.strip,
        covered ? { top: top + TAB_BAR_HEIGHT } : { bottom: bottom + TAB_BAR_HEIGHT + 6 },
      ]}
    >
      <View testID="toast" style={[styles.toast, { borderLeftColor: colors[tone] }]}>
        <AppText variant="label" tone="onNight" style={styles.text}>
          {text}
        </AppText>
        {action && (
          <Tappable
            style={styles.action}
            pressedStyle={styles.actionPressed}
            onPress={() => {
              dismissToast(notice);
              action.onPress();
            }}
          >
            <AppText variant="label" tone="onNight" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const useStyles = stylesFor((colors) => ({
  strip: { position: "absolute", left: 0, right: 0, alignItems: "center", pointerEvents: "box-none" },
  toast: {
    maxWidth: "88%",
    flexDirection: "row",
    alignItems: "center",
    borderRadius: 8,
    borderLeftWidth: 2,
    backgroundColor: colors.toast,
    overflow: "hidden",
    pointerEvents: "box-none",
  },
  text: { flexShrink: 1, paddingHorizontal: space.md, paddingVertical: space.sm, pointerEvents: "none" },
  action: { justifyContent: "center", paddingHorizontal: space.md },
  actionPressed: { backgroundColor: colors.night },
  actionLabel: { textDecorationLine: "underline" },
}));
