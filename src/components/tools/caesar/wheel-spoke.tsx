import { Text, View } from "react-native";
import { Icon } from "@/src/components/ui/icon";
import type { WheelRadii } from "@/src/lib/ciphers/wheel";
import { stylesFor } from "@/src/theme/look";
import { corner } from "@/src/theme/tokens";

const WIDTH = 24;
const ARROW = 12;

interface WheelSpokeProps {
  radii: WheelRadii;
  angle: number;
  outer: string;
  inner: string;
  /** Decoding reads from the outer ring to the inner one. */
  inward: boolean;
}

/** The lit pair of letters, with an arrow from the text's to the result's. */
export function WheelSpoke({ radii, angle, outer, inner, inward }: WheelSpokeProps) {
  const styles = useStyles();
  const height = radii.outerLetters - radii.innerLetters + WIDTH + 10;
  const transform = [{ rotate: `${angle}deg` }, { translateY: -radii.seam }];
  const upright = [styles.letter, { transform: [{ rotate: `${-angle}deg` }] }];
  return (
    <View testID="spoke" style={[styles.spoke, { height, marginTop: -height / 2, transform }]}>
      <Text allowFontScaling={false} style={upright}>
        {outer}
      </Text>
      <View style={styles.arrow}>
        <Icon name={inward ? "caret-down" : "caret-up"} size={ARROW} tone="onFill" />
      </View>
      <Text allowFontScaling={false} style={upright}>
        {inner}
      </Text>
    </View>
  );
}

const useStyles = stylesFor((colors) => ({
  spoke: {
    position: "absolute",
    left: "50%",
    top: "50%",
    width: WIDTH,
    marginLeft: -WIDTH / 2,
    alignItems: "center",
    justifyContent: "space-between",
    borderRadius: corner.pill,
    backgroundColor: colors.fill,
  },
  letter: {
    width: WIDTH,
    lineHeight: WIDTH,
    fontSize: 16,
    fontWeight: "700",
    textAlign: "center",
    color: colors.onFill,
  },
  arrow: { position: "absolute", top: "50%", marginTop: -ARROW / 2 },
}));
