import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Tappable } from "@/src/components/ui/tappable";
import { PictureViewer } from "@/src/components/viewer/picture-viewer";
import { useCartridgeMedia } from "@/src/features/cartridges/cartridges.hooks";
import type { MediaId } from "@/src/lib/wherigo/game.types";
import { corner } from "@/src/theme/tokens";

/** Cartridge pictures were made for small screens. Beyond this they only blur. */
const MOST_ENLARGED = 2;

interface MediaPictureProps {
  cartridgeId: string;
  media: MediaId | undefined;
  /** What it is a picture of, where that is known. */
  name?: string;
  maxHeight: number;
}

/** The author's picture, whole. A tap opens it in the viewer. */
export function MediaPicture({ cartridgeId, media, name, maxHeight }: MediaPictureProps) {
  const picture = useCartridgeMedia(cartridgeId, media);
  const [size, setSize] = useState({ width: 1.5 * maxHeight, height: maxHeight });
  const [viewed, setViewed] = useState<string>();
  const [broken, setBroken] = useState<string>();
  const viewer = viewed && (
    <PictureViewer pictures={[{ uri: viewed, caption: name }]} onClose={() => setViewed(undefined)} />
  );
  if (picture?.kind !== "image" || picture.uri === broken) return viewer || null;

  const aspectRatio = size.width / size.height;
  return (
    <>
      <Tappable
        aria-label={`Enlarge the picture${name ? ` of ${name}` : ""}`}
        onPress={() => setViewed(picture.uri)}
        style={[
          styles.frame,
          { aspectRatio, maxWidth: Math.min(size.width * MOST_ENLARGED, maxHeight * aspectRatio) },
        ]}
        pressedStyle={styles.pressed}
      >
        <Image
          source={picture.uri}
          alt=""
          aria-hidden
          contentFit="contain"
          onLoad={({ source }) => source.height > 0 && setSize(source)}
          onError={() => setBroken(picture.uri)}
          style={StyleSheet.absoluteFill}
        />
      </Tappable>
      {viewer}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: "100%", alignSelf: "center", borderRadius: corner.md, overflow: "hidden" },
  pressed: { opacity: 0.8 },
});
