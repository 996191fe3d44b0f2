import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/src/components/ui/icon-button";
import { workOut, type Projection } from "@/src/features/projection/projection.hooks";
import { showDragged, useDragged } from "@/src/features/projection/projection.store";
import { courseBetween, type Course } from "@/src/lib/geo/sphere";
import { draggedLeg } from "@/src/lib/projection/adjust-leg";
import { describePlot } from "@/src/lib/projection/describe-leg";
import { isSameLeg, type LegText } from "@/src/lib/projection/leg-text";
import { frameOf, poseOf, sceneOf, type PlotFrame } from "@/src/lib/projection/plot-scene";
import { pointAt, type Point } from "@/src/lib/projection/plot-shapes";
import { ringsOf, scaleAround, type Scale } from "@/src/lib/projection/scale";
import { haptics } from "@/src/services/haptics";
import { usePosition } from "@/src/services/location/position";
import { OWN_LAYER, space, systemTextScale } from "@/src/theme/tokens";
import { DragHandle } from "./drag-handle";
import { PlotPicture, Rose } from "./plot-picture";
import { useGlide } from "./use-glide";

/** The fields and the answer need about this much of the screen's height. */
const HEIGHT_OF_THE_REST = 560;
const SIZES = { least: 250, most: 420 };
/** The picture cannot grow with the text, and its numbers also stand in the fields. */
const LARGEST_TEXT_SCALE = 1.35;

interface CompassPlotProps {
  projection: Projection;
  onDrop(leg: LegText): void;
  onUndo?(): void;
}

function usePlotFrame() {
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const textScale = Math.min(systemTextScale(), LARGEST_TEXT_SCALE);
  const size = Math.min(Math.max(height - top - HEIGHT_OF_THE_REST, SIZES.least * textScale), SIZES.most);
  return frameOf(Math.min(size, width - 2 * space.lg), 11 * textScale);
}

/** Its scale follows the stored inputs, and so holds still during a drag. */
export function CompassPlot({ projection, onDrop, onUndo }: CompassPlotProps) {
  const { legs, active } = projection;
  const { leg, solution } = workOut(projection);
  const frame = usePlotFrame();
  const [isCloseUp, setCloseUp] = useState(false);
  const scale = scaleAround(leg, isCloseUp ? 0 : solution.plan.reachM);
  const position = usePosition(useIsFocused());
  const me = position && solution.centre && courseBetween(solution.centre, position);
  const { bearing, share } = poseOf(leg, scale);
  const tip = pointAt(bearing, share * frame.radius);

  function move(shift: Point) {
    const moved = draggedLeg(leg, { x: tip.x + shift.x, y: tip.y + shift.y }, scale, frame.radius);
    if (isSameLeg(moved, useDragged.getState() ?? leg.text)) return;
    haptics.tick();
    showDragged(moved);
  }

  function release(isKept: boolean) {
    const dragged = useDragged.getState();
    if (isKept && dragged) onDrop(dragged);
    showDragged(undefined);
  }

  useEffect(() => () => showDragged(undefined), []);

  return (
    <View style={styles.plot}>
      <View
        accessible
        role="img"
        aria-label={describePlot(leg, active, legs.length, ringsOf(scale)[0]?.label ?? "")}
      >
        <Rose frame={frame} />
        <View style={styles.moving}>
          <LivePicture projection={projection} frame={frame} scale={scale} me={me} />
        </View>
      </View>
      {legs.length > 1 && (
        <IconButton
          icon={isCloseUp ? "contract-outline" : "expand-outline"}
          label={isCloseUp ? "Fit all legs" : "Fit this leg"}
          tone="accent"
          style={styles.left}
          onPress={() => setCloseUp(!isCloseUp)}
        />
      )}
      {onUndo && (
        <IconButton
          icon="arrow-undo-outline"
          label="Undo drag"
          tone="accent"
          style={styles.right}
          onPress={onUndo}
        />
      )}
      <DragHandle at={tip} onMove={move} onRelease={release} />
    </View>
  );
}

interface LivePictureProps {
  projection: Projection;
  frame: PlotFrame;
  scale: Scale;
  me: Course | undefined;
}

/** The part that is drawn again at every step of a drag. */
function LivePicture({ projection, frame, scale, me }: LivePictureProps) {
  const dragged = useDragged();
  const { leg, solution } = workOut(projection, dragged);
  const isHeld = dragged !== undefined;
  const pose = useGlide(poseOf(leg, scale), isHeld);
  const scene = sceneOf(
    frame,
    { leg, active: projection.active, plan: solution.plan, scale, me, isHeld },
    pose,
  );
  return <PlotPicture frame={frame} scene={scene} isHeld={isHeld} />;
}

const styles = StyleSheet.create({
  plot: { alignItems: "center", userSelect: "none", marginVertical: -space.xs },
  moving: { position: "absolute", left: 0, top: 0, ...OWN_LAYER },
  left: { position: "absolute", left: 0, top: 0 },
  right: { position: "absolute", right: 0, top: 0 },
});
