import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { Tappable } from "@/src/components/ui/tappable";
import { CELL, type Box } from "@/src/lib/ciphers/gade-layout";
import type { Cell } from "@/src/lib/ciphers/gade-parts";
import { stylesFor, useColors } from "@/src/theme/look";
import { wash } from "@/src/theme/palette";
import { corner } from "@/src/theme/tokens";
import { Badge, flagsInWords, type Flags } from "./badge";
import { DrawnText, pictureScale, placedAt } from "./drawn-text";

/** Slow enough for the eye to follow a digit to its place. */
const SLIDE = { damping: 20, stiffness: 170, mass: 0.8 };
const HATCHING = Array.from({ length: 11 }, (_, line) => `M${line * 7} 0l-38 38`).join("");
const KINDS = { sorted: "", missing: ", filled in", repeated: ", repeated" };

interface KeyPlaceProps extends Flags {
  cell: Cell & Box;
  onPress(): void;
}

/** A letter and the place under it. It holds still, and takes the touches, while tiles slide through. */
export function KeyPlace({ cell, onPress, ...flags }: KeyPlaceProps) {
  const styles = useStyles();
  const label = (
    <DrawnText
      size={13}
      leading={CELL.label}
      weight="700"
      tone={flags.blamed ? "danger" : flags.lit ? "accent" : "muted"}
    >
      {cell.letter ?? "–"}
    </DrawnText>
  );
  if (!cell.letter)
    return (
      <View aria-hidden style={placedAt(cell)}>
        {label}
      </View>
    );
  return (
    <Tappable
      aria-label={`Tile ${cell.letter} is ${cell.digit}${KINDS[cell.kind]}${flagsInWords(flags)}`}
      onPress={onPress}
      style={[placedAt(cell), styles.place]}
    >
      {label}
    </Tappable>
  );
}

interface KeyTileProps extends Flags {
  cell: Cell & Box;
  /** The typed character that it flies from. Any other tile grows in its place. */
  origin?: Box;
}

export function KeyTile({ cell, origin, ...flags }: KeyTileProps) {
  const styles = useStyles();
  const colors = useColors();
  const scale = pictureScale();
  const [width, height] = [CELL.faceWidth * scale, CELL.faceHeight * scale];
  const goalX = cell.x + (cell.width - width) / 2;
  const goalY = cell.y + CELL.label * scale;
  const isStill = useReducedMotion();
  const start = isStill ? undefined : origin;
  const x = useSharedValue(start ? start.x + (start.width - width) / 2 : goalX);
  const y = useSharedValue(start ? start.y + (start.height - height) / 2 : goalY);
  const grown = useSharedValue(isStill ? 1 : 0.4);
  useEffect(() => {
    x.set(withSpring(goalX, SLIDE));
    y.set(withSpring(goalY, SLIDE));
    grown.set(withSpring(1, SLIDE));
  }, [goalX, goalY, grown, x, y]);
  const motion = useAnimatedStyle(
    () => ({ transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: grown.get() }] }),
    [x, y, grown],
  );

  const look = [
    styles[cell.kind],
    !cell.letter && styles.unlabelled,
    flags.blamed && styles.blamed,
    flags.lit && styles.lit,
  ];
  return (
    <Animated.View testID={`tile ${cell.letter}`} style={[styles.tile, { width, height }, motion]}>
      <View style={[styles.face, look]}>
        {cell.kind === "repeated" && (
          <Svg viewBox="0 0 38 38" width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <Path d={HATCHING} stroke={wash(flags.lit ? colors.onFill : colors.outline, 0.6)} />
          </Svg>
        )}
        <DrawnText
          size={20}
          leading={26}
          weight="700"
          tone={flags.lit ? "onFill" : cell.letter ? "text" : "muted"}
        >
          {cell.digit}
        </DrawnText>
      </View>
      <Badge {...flags} />
    </Animated.View>
  );
}

const useStyles = stylesFor((colors) => ({
  place: { borderRadius: corner.sm },
  // Opaque, so that a trace passes behind it.
  tile: { position: "absolute", left: 0, top: 0, borderRadius: 9, backgroundColor: colors.page },
  face: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 9,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: "hidden",
  },
  sorted: { backgroundColor: wash(colors.accent, 0.18), borderColor: colors.accent, borderBottomWidth: 3 },
  missing: { borderStyle: "dashed" },
  repeated: {},
  unlabelled: { backgroundColor: colors.recessed, borderColor: colors.hairline },
  blamed: { borderColor: colors.danger, borderWidth: 2 },
  lit: { backgroundColor: colors.fill, borderColor: colors.fill, borderStyle: "solid" },
}));
