import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { useColors } from "@/src/theme/look";
import { wash } from "@/src/theme/palette";

export const PLAYER_PX = 72;

export const playerName = (stale: boolean): string => (stale ? "Your last known position" : "Your position");

interface PlayerFigureProps {
  /** Degrees to turn the beam. Unset without a compass, which leaves a plain dot. */
  turn: number | undefined;
  stale: boolean;
}

/** The player's dot. A stale one is hollow. */
export function PlayerFigure({ turn, stale }: PlayerFigureProps) {
  const colors = useColors();
  const tone = stale ? colors.muted : colors.fill;
  return (
    <View style={{ width: PLAYER_PX, height: PLAYER_PX, transform: [{ rotate: `${turn ?? 0}deg` }] }}>
      <Svg width={PLAYER_PX} height={PLAYER_PX} viewBox="-36 -36 72 72">
        {turn !== undefined && (
          <>
            <Path d="M0 0L-18 -30A35 35 0 0 1 18 -30Z" fill={wash(colors.accent, 0.25)} />
            <Path
              d="M0 -22L7.5 -9H-7.5Z"
              fill={tone}
              stroke={colors.onFill}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          </>
        )}
        <Circle r={12} fill={wash(colors.night, 0.22)} />
        <Circle r={11} fill={colors.onFill} />
        <Circle r={6.5} fill={stale ? "none" : tone} stroke={tone} strokeWidth={3} />
      </Svg>
    </View>
  );
}
