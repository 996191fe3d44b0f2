import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { useColors } from "@/src/theme/look";
import { contourMap, MAP_SIZE } from "./contour-map";

const PIN = "M0 0C-3-6-9-11-9-18A9 9 0 1 1 9-18C9-11 3-6 0 0Z";

/** For a cartridge without a picture: a hill and a trail of its own. */
export function ArtworkPlaceholder({ seed, large }: { seed: string; large?: boolean }) {
  const colors = useColors();
  const { contours, trail, summit } = contourMap(seed);
  const weight = large ? 0.45 : 1.1;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${MAP_SIZE} ${MAP_SIZE}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <G fill="none" stroke={colors.accent} strokeLinecap="round" strokeLinejoin="round">
        <Path d={contours} strokeOpacity={0.3} strokeWidth={weight} />
        <Path d={trail} strokeWidth={2.6 * weight} strokeDasharray={[0.01, 5.5 * weight]} />
      </G>
      <G transform={`translate(${summit.x} ${summit.y}) scale(${large ? 0.6 : 1.1})`}>
        <Path d={PIN} fill={colors.fill} />
        <Circle cy={-18} r={3.5} fill={colors.onFill} />
      </G>
    </Svg>
  );
}
