import type { ReactNode } from "react";
import Svg, { Circle, G, Path, Rect, Text } from "react-native-svg";
import type { Label } from "@/src/lib/projection/plot-labels";
import {
  cardinalsOf,
  HANDLE_RADIUS,
  LONGEST_TICK,
  type PlotFrame,
  type Scene,
} from "@/src/lib/projection/plot-scene";
import { dotPath, ticksPath } from "@/src/lib/projection/plot-shapes";
import { useColors } from "@/src/theme/look";
import { wash } from "@/src/theme/palette";
import { DRAWING_FONT } from "@/src/theme/tokens";

interface WordProps extends Pick<Label, "x" | "y" | "text"> {
  fontSize: number;
  color: string;
  bold?: boolean;
}

function Word({ x, y, text, fontSize, color, bold }: WordProps) {
  return (
    <Text
      x={x}
      y={y + fontSize * 0.36}
      fill={color}
      fontSize={fontSize}
      fontFamily={DRAWING_FONT}
      fontWeight={bold ? "700" : "500"}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}

/** A square whose origin is its centre. */
function Canvas({ size, children }: { size: number; children: ReactNode }) {
  return (
    <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
      {children}
    </Svg>
  );
}

export function Rose({ frame }: { frame: PlotFrame }) {
  const colors = useColors();
  const { radius, fontSize } = frame;
  return (
    <Canvas size={frame.size}>
      <Circle r={radius} fill={colors.recessed} stroke={colors.outline} />
      <Path d={ticksPath(5, radius, 3)} stroke={colors.outline} />
      <Path d={ticksPath(15, radius, 5)} stroke={colors.outline} />
      <Path d={ticksPath(45, radius, LONGEST_TICK)} stroke={colors.muted} strokeWidth={1.5} />
      <Path d={`M0 0V${-radius}`} stroke={colors.outline} />
      {cardinalsOf(frame).map(({ key, x, y, text }) => (
        <Word
          key={key}
          {...{ x, y, text, fontSize }}
          color={text === "N" ? colors.text : colors.muted}
          bold
        />
      ))}
    </Canvas>
  );
}

function Ring({ radius }: { radius: number }) {
  return <Circle r={radius} fill="none" stroke={wash(useColors().outline, 0.45)} />;
}

function Stops({ stops }: Pick<Scene, "stops">) {
  const colors = useColors();
  const start = stops.find(({ isStart }) => isStart);
  const dots = stops.filter((stop) => stop !== start).map((stop) => dotPath(stop, 4));
  return (
    <>
      {dots.length > 0 && <Path d={dots.join("")} fill={colors.page} stroke={colors.text} strokeWidth={2} />}
      {start && <Rect x={start.x - 5} y={start.y - 5} width={10} height={10} rx={2} fill={colors.text} />}
    </>
  );
}

function Caption({
  kind,
  x,
  y,
  width,
  height,
  text,
  fontSize,
}: Omit<Label, "key"> & { kind: string; fontSize: number }) {
  const colors = useColors();
  const word = { x, y, text, fontSize };
  if (!kind.startsWith("ring"))
    return (
      <Word {...word} color={kind === "bearing" || kind === "reach" ? colors.accent : colors.text} bold />
    );
  return (
    <G>
      <Rect
        x={x - width / 2}
        y={y - height / 2}
        width={width}
        height={height}
        rx={6}
        fill={colors.recessed}
      />
      <Word {...word} color={colors.muted} />
    </G>
  );
}

function Me({ x, y, pointer }: NonNullable<Scene["me"]>) {
  const colors = useColors();
  if (pointer) return <Path testID="plot-me" d={pointer} fill={colors.text} stroke={colors.page} />;
  return (
    <G testID="plot-me">
      <Circle cx={x} cy={y} r={9} fill={wash(colors.accent, 0.25)} />
      <Circle cx={x} cy={y} r={5.5} fill={colors.fill} stroke={colors.onFill} strokeWidth={2} />
    </G>
  );
}

export function PlotPicture({ frame, scene, isHeld }: { frame: PlotFrame; scene: Scene; isHeld: boolean }) {
  const colors = useColors();
  const { size, fontSize } = frame;
  const { ray, shaft, head, circle, searchArea, otherLegs, home, wedge, arc, tip } = scene;
  const captions = (ofRings: boolean) =>
    scene.labels
      .filter(({ key }) => key.startsWith("ring") === ofRings)
      .map(({ key, ...label }) => <Caption key={key} kind={key} {...label} fontSize={fontSize} />);
  return (
    <Canvas size={size}>
      {scene.rings.map((radius, index) => (
        <Ring key={index} radius={radius} />
      ))}
      {!!circle && (
        <Path testID="plot-circle" d={circle} fill="none" stroke={colors.accent} strokeWidth={3} />
      )}
      {captions(true)}
      {!!wedge && <Path d={wedge} fill={wash(colors.accent, 0.08)} />}
      {!!arc && <Path d={arc} fill="none" stroke={colors.accent} strokeWidth={1.5} />}
      {!!home && (
        <Path d={home} stroke={colors.muted} strokeWidth={1.5} strokeDasharray="1 5" strokeLinecap="round" />
      )}
      {!!otherLegs && <Path testID="plot-legs" d={otherLegs} stroke={colors.text} strokeWidth={1.5} />}
      <Stops stops={scene.stops} />
      {!!ray && (
        <Path
          testID="plot-ray"
          d={ray}
          stroke={colors.accent}
          strokeWidth={shaft ? 1 : 3}
          strokeDasharray={shaft ? "2 3" : undefined}
        />
      )}
      <Circle
        cx={tip.x}
        cy={tip.y}
        r={isHeld ? HANDLE_RADIUS + 6 : HANDLE_RADIUS}
        fill={wash(colors.accent, isHeld ? 0.22 : 0.12)}
        stroke={colors.accent}
        strokeWidth={1.5}
        strokeDasharray={shaft ? undefined : "3 3"}
      />
      {!!searchArea && (
        <Path testID="plot-search-area" d={searchArea} fill={wash(colors.text, 0.14)} stroke={colors.text} />
      )}
      {!!shaft && <Path testID="plot-arrow" d={shaft} stroke={colors.accent} strokeWidth={3} />}
      {!!head && <Path d={head} fill={colors.accent} />}
      <Circle r={4.5} fill={colors.text} />
      {scene.me && <Me {...scene.me} />}
      {captions(false)}
    </Canvas>
  );
}
