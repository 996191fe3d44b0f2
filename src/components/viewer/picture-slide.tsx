import { Image } from "expo-image";
import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { AppText } from "@/src/components/ui/app-text";
import { Icon } from "@/src/components/ui/icon";
import type { Picture } from "@/src/lib/article/article.types";
import { useColors } from "@/src/theme/look";
import { space } from "@/src/theme/tokens";
import { UNZOOMED, type Zoom } from "./zoom";

interface PictureSlideProps {
  picture: Picture;
  left: number;
  width: number;
  isCurrent: boolean;
  zoom: SharedValue<Zoom>;
  onMeasured(aspect: number): void;
}

export function PictureSlide({ picture, left, width, isCurrent, zoom, onMeasured }: PictureSlideProps) {
  const colors = useColors();
  const [failures, setFailures] = useState(0);
  const [loaded, setLoaded] = useState(false);
  const uri = [picture.uri, picture.fallbackUri][failures];
  const transform = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : UNZOOMED;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  }, [isCurrent, zoom]);

  return (
    <View aria-hidden={!isCurrent} style={[styles.slide, { left, width }]}>
      {uri ? (
        <>
          {!loaded && <ActivityIndicator aria-hidden size="large" color={colors.onNight} />}
          <Animated.View
            testID={isCurrent ? "shown-picture" : undefined}
            style={[StyleSheet.absoluteFill, transform]}
          >
            <Image
              key={uri}
              source={{ uri }}
              accessible
              accessibilityLabel={picture.alt ?? picture.caption ?? "Picture"}
              contentFit="contain"
              // Zooming needs all the pixels. The neighbours do not, yet.
              allowDownscaling={!isCurrent}
              style={styles.image}
              onError={() => setFailures(failures + 1)}
              onLoad={({ source }) => {
                setLoaded(true);
                if (source.width && source.height) onMeasured(source.width / source.height);
              }}
            />
          </Animated.View>
        </>
      ) : (
        <>
          <Icon name="image-outline" size={48} tone="mutedOnNight" />
          <AppText tone="mutedOnNight" style={styles.failure}>
            This picture could not be loaded.
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slide: {
    position: "absolute",
    top: 0,
    bottom: 0,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    // A browser would drag the image itself.
    pointerEvents: "none",
  },
  image: { flex: 1 },
  failure: { padding: space.lg, textAlign: "center" },
});
