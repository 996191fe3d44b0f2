import { useEffect } from "react";
import { Text, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import type { AlphabetSize } from "@/src/lib/ciphers/caesar";
import type { Bars } from "@/src/lib/ciphers/caesar-guess";
import { spokeOf, wheelRadii } from "@/src/lib/ciphers/wheel";
import { stylesFor } from "@/src/theme/look";
import { OWN_LAYER } from "@/src/theme/tokens";
import { useRotation } from "./use-turning";
import { FixedFace, TurningFace } from "./wheel-faces";
import { WheelLetters } from "./wheel-letters";
import { WheelSpoke } from "./wheel-spoke";

const GLIDE = { damping: 22, stiffness: 140, mass: 0.8 };

interface WheelPictureProps {
  size: number;
  alphabet: AlphabetSize;
  decoding: boolean;
  shift: number;
  /** Where the ring was last let go. Under a finger its letters ride with it, and afterwards they swing upright. */
  restingShift: number;
  /** The ring place of the text's letter that was touched. */
  lit?: number;
  bars: Bars;
  /** Where Å, Ä and Ö wait, from the axle. */
  restX: number;
  restY: number;
}

/** The outer ring holds the secret letters and the inner one the plain; the shift is how far the inner is turned. */
export function WheelPicture({
  size,
  alphabet,
  decoding,
  shift,
  restingShift,
  lit,
  bars,
  restX,
  restY,
}: WheelPictureProps) {
  const styles = useStyles();
  const radii = wheelRadii(size);
  const rotation = useRotation(shift, alphabet);
  const upright = useRotation(restingShift, alphabet);
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }), [rotation]);
  const opening = useSharedValue(alphabet === 29 ? 1 : 0);
  useEffect(() => opening.set(withSpring(alphabet === 29 ? 1 : 0, GLIDE)), [alphabet, opening]);
  const fontSize = size / (alphabet === 29 ? 23 : 21);
  const { angle, inner, outer, from, to } = spokeOf({ shift, decoding }, alphabet, lit);

  return (
    <View aria-hidden style={styles.picture}>
      <FixedFace size={size} alphabet={alphabet} likeness={bars.likeness} likeliest={bars.likeliest} />
      <WheelLetters
        radius={radii.outerLetters}
        fontSize={fontSize}
        opening={opening}
        restX={restX}
        restY={restY}
      />
      <Animated.View testID="inner-ring" style={[styles.ring, turned]}>
        <TurningFace size={size} alphabet={alphabet} />
        <WheelLetters radius={radii.innerLetters} fontSize={fontSize} opening={opening} upright={upright} />
      </Animated.View>
      <Text allowFontScaling={false} style={styles.caption}>
        Shift
      </Text>
      <Text allowFontScaling={false} style={styles.figure}>
        {shift}
      </Text>
      <Text allowFontScaling={false} style={styles.pair}>{`${from} → ${to}`}</Text>
      {lit !== undefined && (
        <WheelSpoke radii={radii} angle={angle} outer={outer} inner={inner} inward={decoding} />
      )}
    </View>
  );
}

const useStyles = stylesFor((colors) => ({
  picture: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
    userSelect: "none",
  },

  ring: { position: "absolute", inset: 0, ...OWN_LAYER },
  caption: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: "700",
    letterSpacing: 0.5,
    textTransform: "uppercase",
    color: colors.muted,
  },
  figure: {
    fontSize: 40,
    lineHeight: 44,
    fontWeight: "700",
    fontVariant: ["tabular-nums"],
    color: colors.text,
  },
  pair: { fontSize: 15, lineHeight: 20, fontWeight: "600", color: colors.accent },
}));
