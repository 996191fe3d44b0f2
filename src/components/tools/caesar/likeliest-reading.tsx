import { View } from "react-native";
import { AppText } from "@/src/components/ui/app-text";
import { Banner } from "@/src/components/ui/banner";
import { Icon } from "@/src/components/ui/icon";
import { Tappable } from "@/src/components/ui/tappable";
import { forwardShift, previewer, wrap, type CaesarRules, type Turn } from "@/src/lib/ciphers/caesar";
import type { Guess } from "@/src/lib/ciphers/caesar-guess";
import { haptics } from "@/src/services/haptics";
import { stylesFor } from "@/src/theme/look";
import { wash } from "@/src/theme/palette";
import { corner, space } from "@/src/theme/tokens";

const PREVIEW_LENGTH = 160;

interface LikeliestReadingProps {
  text: string;
  rules: CaesarRules;
  guess: Guess;
  turn: Turn;
  onChoose(turn: Turn): void;
}

/** The guess in words. One tap turns the wheel to it. */
export function LikeliestReading({
  text,
  rules,
  guess: { verdict, best },
  turn,
  onChoose,
}: LikeliestReadingProps) {
  const styles = useStyles();
  if (verdict === "no-letters") return null;
  if (verdict === "unreadable") {
    const other = rules.alphabet === 26 ? "with Å Ä Ö in the ring" : "with A–Z only";
    return (
      <Banner
        tone="muted"
        title="No shift reads as Finnish or English"
        detail={`Look through the table, or try it ${other}.`}
      />
    );
  }
  if (best.shift === 0) {
    const title =
      verdict === "plain"
        ? `The text is already plain ${best.language}`
        : "Too short to tell. It may be plain already";
    return (
      <View testID="best-guess">
        <Banner tone="muted" title={title} detail={previewer(text, PREVIEW_LENGTH, rules)(0)} />
      </View>
    );
  }

  const shift = rules.alphabet - best.shift;
  const isThere = wrap(forwardShift(turn), rules.alphabet) === best.shift;
  const heading =
    verdict === "too-short"
      ? `Too short to tell. Closest: shift\u00a0${shift}`
      : `Likeliest: ${best.language}, shift\u00a0${shift}`;
  return (
    <Tappable
      style={styles.card}
      pressedStyle={styles.pressed}
      onPress={() => {
        haptics.tap();
        onChoose({ shift, decoding: true });
      }}
    >
      <View style={styles.head}>
        <AppText variant="small">{heading}</AppText>
        <View style={styles.action}>
          <Icon name={isThere ? "checkmark" : "sync"} size={16} tone="accentStrong" />
          <AppText variant="label" tone="accentStrong">
            {isThere ? "On the wheel" : "Turn there"}
          </AppText>
        </View>
      </View>
      <AppText testID="best-guess" variant="strong">
        {previewer(text, PREVIEW_LENGTH, rules)(best.shift)}
      </AppText>
    </Tappable>
  );
}

const useStyles = stylesFor((colors) => ({
  card: {
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: corner.md,
    backgroundColor: wash(colors.accent),
  },
  pressed: { backgroundColor: wash(colors.accent, 0.2) },
  head: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
  action: { flexDirection: "row", alignItems: "center", gap: space.xs },
}));
