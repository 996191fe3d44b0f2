import { View } from "react-native";
import { stylesFor } from "@/src/theme/look";
import { corner } from "@/src/theme/tokens";

/** `share` runs from 0 to 1. */
export function ProgressBar({ label, share }: { label: string; share: number }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = stylesFor((colors) => ({
  track: { height: 6, borderRadius: corner.pill, backgroundColor: colors.hairline, overflow: "hidden" },
  done: { height: "100%", backgroundColor: colors.accent },
}));
