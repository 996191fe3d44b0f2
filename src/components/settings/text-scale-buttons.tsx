import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/components/ui/app-text";
import { Tappable } from "@/src/components/ui/tappable";
import { stepTextScale, TEXT_SCALES, useSettings } from "@/src/features/settings/settings.store";
import { corner, space } from "@/src/theme/tokens";

const STEPS = [
  { step: -1, label: "A−", name: "A−, smaller text", end: TEXT_SCALES[0] },
  { step: 1, label: "A+", name: "A+, larger text", end: TEXT_SCALES.at(-1) },
] as const;

export function TextScaleButtons() {
  const scale = useSettings((settings) => settings.textScale);
  return (
    <View style={styles.pair}>
      {STEPS.map(({ step, label, name, end }) => (
        <Tappable
          key={step}
          aria-label={name}
          disabled={scale === end}
          onPress={() => stepTextScale(step)}
          style={styles.button}
        >
          <AppText variant="title" tone="accent">
            {label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row" },
  button: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: corner.pill,
  },
});
