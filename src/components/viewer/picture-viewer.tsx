import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { AppText } from "@/src/components/ui/app-text";
import type { Picture } from "@/src/lib/article/article.types";
import { announce } from "@/src/services/announce";
import { space } from "@/src/theme/tokens";
import { NightButton, NightFrame } from "./night-frame";
import { PictureStage } from "./picture-stage";

interface PictureViewerProps {
  pictures: readonly Picture[];
  startIndex?: number;
  onClose(): void;
}

/** Pictures over the whole screen, to zoom and swipe through. Shown while mounted. */
export function PictureViewer({ pictures, startIndex = 0, onClose }: PictureViewerProps) {
  const [index, setIndex] = useState(startIndex);
  const caption = pictures[index]?.caption;
  const placeOf = (position: number) => `${position + 1} of ${pictures.length}`;

  function step(by: -1 | 1) {
    const next = pictures[index + by];
    if (!next) return;
    setIndex(index + by);
    announce([`Picture ${placeOf(index + by)}`, next.caption ?? next.alt].filter(Boolean).join(": "));
  }

  const controls = pictures.length > 1 && (
    <>
      <NightButton
        icon="chevron-back"
        label="Previous picture"
        disabled={index === 0}
        onPress={() => step(-1)}
      />
      <AppText variant="label" tone="onNight" tabular style={styles.place}>
        {placeOf(index)}
      </AppText>
      <NightButton
        icon="chevron-forward"
        label="Next picture"
        disabled={index === pictures.length - 1}
        onPress={() => step(1)}
      />
    </>
  );
  return (
    <NightFrame label="Picture viewer" onClose={onClose} controls={controls}>
      <PictureStage pictures={pictures} index={index} onStep={step} />
      <ScrollView key={index} tabIndex={caption ? 0 : -1} style={styles.captionBox}>
        <AppText reading variant="detail" tone="onNight" style={styles.caption}>
          {caption}
        </AppText>
      </ScrollView>
    </NightFrame>
  );
}

const styles = StyleSheet.create({
  place: { flexShrink: 1, textAlign: "center" },
  // Two lines fit as it is, so the picture stays put from one caption to the next.
  captionBox: { flexGrow: 0, minHeight: 76, maxHeight: "30%" },
  caption: { padding: space.lg, textAlign: "center" },
});
