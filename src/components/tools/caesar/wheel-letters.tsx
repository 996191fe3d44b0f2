import { memo } from "react";
import { Text } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { FINNISH_ALPHABET } from "@/src/lib/ciphers/letter-values";
import { stylesFor } from "@/src/theme/look";

const BOX = 22;
const REST_PITCH = 16;

interface RingProps {
  radius: number;
  fontSize: number;
  /** The middle of the place where Å, Ä and Ö wait, from the wheel's centre. */
  restX: number;
  restY: number;
  /** 0 with 26 letters, 1 with 29. */
  opening: SharedValue<number>;
  /** In degrees. Only the inner ring has one. */
  rotation?: SharedValue<number>;
}

function RingLetter({
  place,
  radius,
  fontSize,
  restX,
  restY,
  opening,
  rotation,
}: RingProps & { place: number }) {
  const styles = useStyles();
  const position = useAnimatedStyle(() => {
    const waits = place >= 26;
    const arrived = waits ? opening.get() : 1;
    const degrees = (place * 360) / (26 + 3 * (waits ? 1 : opening.get())) + (rotation ? rotation.get() : 0);
    const radians = (degrees * Math.PI) / 180;
    return {
      // One set of waiting letters is enough to see.
      opacity: rotation ? arrived : 1,
      transform: [
        {
          translateX:
            arrived * radius * Math.sin(radians) + (1 - arrived) * (restX + (place - 27) * REST_PITCH),
        },
        { translateY: -arrived * radius * Math.cos(radians) + (1 - arrived) * restY },
      ],
    };
  }, [place, radius, restX, restY, opening, rotation]);
  return (
    <Animated.View style={[styles.box, position]}>
      <Text allowFontScaling={false} style={[styles.letter, rotation && styles.inner, { fontSize }]}>
        {FINNISH_ALPHABET[place]}
      </Text>
    </Animated.View>
  );
}

/** A ring's letters. Each is moved by itself, so that it stays upright all the way round. */
export const WheelLetters = memo(function WheelLetters(props: RingProps) {
  return [...FINNISH_ALPHABET].map((letter, place) => <RingLetter key={letter} place={place} {...props} />);
});

const useStyles = stylesFor((colors) => ({
  box: { position: "absolute", left: "50%", top: "50%", width: BOX, height: BOX, margin: -BOX / 2 },
  letter: { lineHeight: BOX, textAlign: "center", fontWeight: "600", color: colors.text },
  inner: { color: colors.accentStrong },
}));
