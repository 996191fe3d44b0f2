import { Text, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { useColors } from "@/src/theme/look";
import { wash } from "@/src/theme/palette";

const TILES = [
  { letter: "A", digit: 1, x: 7 },
  { letter: "B", digit: 7, x: 27 },
  { letter: "C", digit: 0, x: 47 },
];

/** Three tiles and a traced slot, for the list of tools. It is drawn on a 72-unit square. */
export function GadePicture({ size }: { size: number }) {
  const colors = useColors();
  const unit = size / 72;
  const label = (text: string | number, x: number, y: number, fontSize: number, color: string) => (
    <Text
      key={`${x} ${y}`}
      allowFontScaling={false}
      style={{
        position: "absolute",
        left: x * unit,
        top: y * unit,
        width: 18 * unit,
        lineHeight: 18 * unit,
        fontSize: fontSize * unit,
        fontWeight: "700",
        textAlign: "center",
        color,
      }}
    >
      {text}
    </Text>
  );
  return (
    <View>
      <Svg width={size} height={size} viewBox="0 0 72 72">
        <Rect
          x={7}
          y={18}
          width={18}
          height={18}
          rx={4}
          fill={wash(colors.accent, 0.18)}
          stroke={colors.accent}
        />
        <Rect x={27} y={18} width={18} height={18} rx={4} fill={colors.fill} />
        <Rect
          x={47}
          y={18}
          width={18}
          height={18}
          rx={4}
          fill="none"
          stroke={colors.outline}
          strokeDasharray="2 2"
        />
        <Path
          d="M36 36C36 44 56 40 56 48M49 64h14"
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        <Path d="M29 64h14" stroke={colors.outline} strokeWidth={1.5} strokeLinecap="round" />
      </Svg>
      {TILES.map(({ letter, x }) => label(letter, x, 2, 9, colors.muted))}
      {TILES.map(({ digit, x }) => label(digit, x, 18, 12, digit === 7 ? colors.onFill : colors.text))}
      {label("N", 7, 46, 12, colors.muted)}
      {label(1, 27, 46, 12, colors.text)}
      {label(7, 47, 46, 12, colors.accent)}
    </View>
  );
}
