import { useEffect } from "react";
import { Platform, StyleSheet, Text, View, type ViewProps } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { Tappable } from "@/src/components/ui/tappable";
import { stepShift, wrap } from "@/src/lib/ciphers/caesar";
import { FINNISH_ALPHABET } from "@/src/lib/ciphers/letter-values";
import { angleOfPlace, wheelRadii } from "@/src/lib/ciphers/wheel";
import { pointAt } from "@/src/lib/projection/plot-shapes";
import { stylesFor } from "@/src/theme/look";
import { wash } from "@/src/theme/palette";
import { corner, TARGET } from "@/src/theme/tokens";
import { useRotation, useTurningGesture, type Turning } from "./use-turning";
import { FixedFace, TurningFace } from "./wheel-faces";
import { WheelLetters } from "./wheel-letters";
import { WheelSpoke } from "./wheel-spoke";

const GLIDE = { damping: 22, stiffness: 140, mass: 0.8 };
const KEY_STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 5,
  PageDown: -5,
};

interface WheelProps extends Turning {
  size: number;
  decoding: boolean;
  /** The ring place of the text's letter that was touched. */
  lit?: number;
  /** By shift. */
  likeness?: readonly number[];
  likeliest?: number;
  /** Where Å, Ä and Ö wait, from the wheel's centre. */
  restX: number;
  restY: number;
}

/** Lets arrow keys, and a screen reader's swipes, do what turning does. */
function sliderProps({ shift, alphabet, onSettle }: Turning): ViewProps {
  const step = (by: number) => onSettle(stepShift(shift, by, alphabet));
  if (Platform.OS !== "web")
    return {
      accessible: true,
      accessibilityRole: "adjustable",
      accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
      onAccessibilityAction: ({ nativeEvent }) => step(nativeEvent.actionName === "increment" ? 1 : -1),
    };
  const keys = {
    onKeyDown(event: { key?: string; preventDefault(): void }) {
      const by = { ...KEY_STEPS, Home: 1 - shift, End: alphabet - 1 - shift }[event.key ?? ""];
      if (by === undefined) return;
      event.preventDefault();
      step(by);
    },
  };
  return {
    role: "slider",
    tabIndex: 0,
    "aria-valuemin": 1,
    "aria-valuemax": alphabet - 1,
    "aria-valuenow": shift,
    ...keys,
  };
}

/** The outer ring holds the secret letters and the inner one the plain; the shift is how far the inner is turned. */
export function Wheel(props: WheelProps) {
  const { size, shift, alphabet, decoding, lit, likeness, likeliest, restX, restY } = props;
  const styles = useStyles();
  const radii = wheelRadii(size);
  const discGesture = useTurningGesture("disc", { size: 2 * radii.seam, orbit: 0 }, props);
  const pointerGesture = useTurningGesture("pointer", { size: TARGET, orbit: radii.rim }, props);
  const rotation = useRotation(shift, alphabet);
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }), [rotation]);
  const opening = useSharedValue(alphabet === 29 ? 1 : 0);
  useEffect(() => opening.set(withSpring(alphabet === 29 ? 1 : 0, GLIDE)), [alphabet, opening]);

  const innerPlace = lit === undefined ? 0 : wrap(decoding ? lit - shift : lit, alphabet);
  const outerPlace = (innerPlace + shift) % alphabet;
  const [inner, outer] = [FINNISH_ALPHABET.charAt(innerPlace), FINNISH_ALPHABET.charAt(outerPlace)];
  const [from, to] = decoding ? [outer, inner] : [inner, outer];
  const ring = { fontSize: size / (alphabet === 29 ? 23 : 21), restX, restY, opening };
  const onRimAt = (place: number) => {
    const { x, y } = pointAt(angleOfPlace(place, alphabet), radii.rim);
    return { transform: [{ translateX: x }, { translateY: y }] };
  };

  return (
    <View style={[styles.wheel, { width: size, height: size }]}>
      <View aria-hidden style={styles.picture}>
        <FixedFace size={size} alphabet={alphabet} likeness={likeness} likeliest={likeliest} />
        <Animated.View testID="inner-ring" style={[StyleSheet.absoluteFill, turned]}>
          <TurningFace size={size} alphabet={alphabet} />
        </Animated.View>
        <WheelLetters {...ring} radius={radii.outerLetters} />
        <WheelLetters {...ring} radius={radii.innerLetters} rotation={rotation} />
        <Text allowFontScaling={false} style={styles.caption}>
          Shift
        </Text>
        <Text allowFontScaling={false} style={styles.figure}>
          {shift}
        </Text>
        <Text allowFontScaling={false} style={styles.pair}>{`${from} → ${to}`}</Text>
        {lit !== undefined && (
          <WheelSpoke
            radii={radii}
            angle={angleOfPlace(outerPlace, alphabet)}
            outer={outer}
            inner={inner}
            inward={decoding}
          />
        )}
      </View>
      {!!likeliest && likeliest !== shift && (
        <Tappable
          aria-label={`Likeliest bar, shift ${likeliest}`}
          onPress={() => props.onSettle(likeliest)}
          style={[styles.onRim, onRimAt(likeliest)]}
          pressedStyle={styles.pressed}
        />
      )}
      <GestureDetector gesture={pointerGesture}>
        <View
          testID="wheel-pointer"
          collapsable={false}
          style={[styles.handle, styles.onRim, onRimAt(shift)]}
        />
      </GestureDetector>
      <GestureDetector gesture={discGesture}>
        <View
          {...sliderProps(props)}
          collapsable={false}
          aria-label="Shift wheel"
          aria-valuetext={`${decoding ? "Decoding" : "Encoding"} by ${shift} on ${alphabet} letters: ${from} becomes ${to}`}
          style={[styles.handle, { width: 2 * radii.seam, height: 2 * radii.seam }]}
        />
      </GestureDetector>
    </View>
  );
}

const centred = { alignItems: "center", justifyContent: "center" } as const;

const useStyles = stylesFor((colors) => ({
  // Its square corners lie over the buttons round it.
  wheel: { ...centred, pointerEvents: "box-none" },
  picture: { position: "absolute", inset: 0, ...centred, pointerEvents: "none", userSelect: "none" },
  onRim: { position: "absolute", width: TARGET, height: TARGET, borderRadius: corner.pill },
  pressed: { backgroundColor: wash(colors.accent, 0.2) },
  handle: { borderRadius: corner.pill, cursor: "pointer" },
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
