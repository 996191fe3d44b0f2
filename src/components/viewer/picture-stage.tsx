import { useEffect, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Picture } from "@/src/lib/article/article.types";
import { useDesktopControls } from "./desktop-controls";
import { PictureSlide } from "./picture-slide";
import { panned, swipeStep, UNZOOMED, zoomedAt } from "./zoom";

const DOUBLE_TAP_SCALE = 2.5;
const GLIDE = { duration: 200 };

interface PictureStageProps {
  pictures: readonly Picture[];
  index: number;
  onStep(step: -1 | 1): void;
}

/** The pictures side by side. A drag pans the current one if it is zoomed, and otherwise turns to the next. */
export function PictureStage({ pictures, index, onStep }: PictureStageProps) {
  const view = useRef<View>(null);
  const window = useWindowDimensions();
  const [{ width, height }, setSize] = useState({ width: window.width, height: window.height });
  const [aspects, setAspects] = useState<Record<number, number>>({});
  const stage = { width, height, aspect: aspects[index] };
  const count = pictures.length;

  const zoom = useSharedValue(UNZOOMED);
  /** In pages, with a fraction during a swipe. */
  const position = useSharedValue(index);
  const isSwiping = useSharedValue(false);
  useEffect(() => {
    zoom.set(UNZOOMED);
    position.set(withTiming(index, GLIDE));
  }, [index, position, zoom]);

  const pinch = Gesture.Pinch()
    .onStart(() => {
      "worklet";
      isSwiping.set(false);
      position.set(withTiming(index, GLIDE));
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      "worklet";
      zoom.set(zoomedAt(zoom.get(), scaleChange, focalX, focalY, stage));
    });
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => {
      "worklet";
      isSwiping.set(numberOfPointers === 1 && zoom.get().scale < 1.01);
    })
    .onChange(({ changeX, changeY, translationX }) => {
      "worklet";
      if (isSwiping.get()) position.set(Math.min(count - 0.9, Math.max(-0.1, index - translationX / width)));
      else zoom.set(panned(zoom.get(), changeX, changeY, stage));
    })
    .onEnd(({ translationX, velocityX }) => {
      "worklet";
      if (!isSwiping.get()) return;
      const step = swipeStep(translationX, velocityX, width);
      if (step !== 0 && index + step >= 0 && index + step < count) scheduleOnRN(onStep, step);
      else position.set(withTiming(index, GLIDE));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      "worklet";
      const target = zoom.get().scale > 1 ? UNZOOMED : zoomedAt(UNZOOMED, DOUBLE_TAP_SCALE, x, y, stage);
      zoom.set(withTiming(target, GLIDE));
    });
  useDesktopControls(view, {
    onStep,
    onZoom: (factor, x = width / 2, y = height / 2) => zoom.set(zoomedAt(zoom.get(), factor, x, y, stage)),
  });

  const first = Math.max(0, index - 1);
  const strip = useAnimatedStyle(
    () => ({ transform: [{ translateX: -position.get() * width }] }),
    [position, width],
  );
  return (
    <View ref={view} style={styles.stage} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
        <View collapsable={false} style={styles.stage}>
          <Animated.View style={[styles.strip, strip]}>
            {pictures.slice(first, index + 2).map((picture, offset) => (
              <PictureSlide
                key={first + offset}
                picture={picture}
                left={(first + offset) * width}
                width={width}
                isCurrent={first + offset === index}
                zoom={zoom}
                onMeasured={(aspect) => setAspects((known) => ({ ...known, [first + offset]: aspect }))}
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden" },
  strip: { flex: 1 },
});
