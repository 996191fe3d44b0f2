import { useIsFocused } from "@react-navigation/native";
import { useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/src/components/ui/icon-button";
import { courseBetween } from "@/src/lib/geo/sphere";
import { draggedLeg } from "@/src/lib/projection/adjust-leg";
import { describePlot } from "@/src/lib/projection/describe-leg";
import { isSameLeg, type LegText } from "@/src/lib/projection/leg-text";
import { frameOf, poseOf, sceneOf } from "@/src/lib/projection/plot-scene";
import type { Point } from "@/src/lib/projection/plot-shapes";
import type { Leg } from "@/src/lib/projection/read-leg";
import { ringsOf, scaleAround, type Scale } from "@/src/lib/projection/scale";
import type { Solution } from "@/src/lib/projection/solution";
import { haptics } from "@/src/services/haptics";
import { usePosition } from "@/src/services/location/position";
import { space, systemTextScale } from "@/src/theme/tokens";
import { DragHandle } from "./drag-handle";
import { PlotPicture } from "./plot-picture";
import { useGlide } from "./use-glide";

/** The fields and the answer need about this much of the screen's height. */
const HEIGHT_OF_THE_REST = 560;
const SIZES = { least: 250, most: 420 };
/** The picture cannot grow with the text, and its numbers also stand in the fields. */
const LARGEST_TEXT_SCALE = 1.35;

interface CompassPlotProps {
  leg: Leg;
  active: number;
  legCount: number;
  solution: Solution;
  /** Gives the leg under the finger, and nothing once the drag is over. */
  onDrag(leg: LegText | undefined): void;
  onDrop(leg: LegText): void;
  onUndo?(): void;
}

export function CompassPlot({ leg, active, legCount, solution, onDrag, onDrop, onUndo }: CompassPlotProps) {
  const { plan, centre } = solution;
  const window = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const textScale = Math.min(systemTextScale(), LARGEST_TEXT_SCALE);
  const wantedSize = Math.min(
    Math.max(window.height - top - HEIGHT_OF_THE_REST, SIZES.least * textScale),
    SIZES.most,
  );
  const frame = frameOf(Math.min(wantedSize, window.width - 2 * space.lg), 11 * textScale);

  const [isCloseUp, setCloseUp] = useState(false);
  const [heldScale, setHeldScale] = useState<Scale>();
  const drag = useRef<{ leg: Leg; tip: Point; latest: LegText }>(undefined);
  const scale = heldScale ?? scaleAround(leg, isCloseUp ? 0 : plan.reachM);
  const pose = useGlide(poseOf(leg, scale), heldScale !== undefined);
  const position = usePosition(useIsFocused());
  const me = position && centre && courseBetween(centre, position);
  const scene = sceneOf(frame, { leg, active, plan, scale, me }, pose);

  function grab() {
    drag.current = { leg, tip: scene.tip, latest: leg.text };
    setHeldScale(scale);
  }

  function move(shift: Point) {
    if (!drag.current) return;
    const { leg: grabbed, tip, latest } = drag.current;
    const moved = draggedLeg(grabbed, { x: tip.x + shift.x, y: tip.y + shift.y }, scale, frame.radius);
    if (isSameLeg(moved, latest)) return;
    drag.current = { leg: grabbed, tip, latest: moved };
    haptics.tick();
    onDrag(moved);
  }

  function release(isKept: boolean) {
    if (isKept && drag.current) onDrop(drag.current.latest);
    drag.current = undefined;
    onDrag(undefined);
    setHeldScale(undefined);
  }

  return (
    <View style={styles.plot}>
      <View
        accessible
        role="img"
        aria-label={describePlot(leg, active, legCount, ringsOf(scale)[0]?.label ?? "")}
      >
        <PlotPicture frame={frame} scene={scene} isHeld={heldScale !== undefined} />
      </View>
      {legCount > 1 && (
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
      <DragHandle at={scene.tip} onGrab={grab} onMove={move} onRelease={release} />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { alignItems: "center", userSelect: "none", marginVertical: -space.xs },
  left: { position: "absolute", left: 0, top: 0 },
  right: { position: "absolute", right: 0, top: 0 },
});
