import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useArtwork } from "@/src/features/cartridges/cartridges.hooks";
import type { Cartridge } from "@/src/features/cartridges/cartridges.store";
import { stylesFor } from "@/src/theme/look";
import { wash } from "@/src/theme/palette";
import { corner } from "@/src/theme/tokens";
import { ArtworkPlaceholder } from "./artwork-placeholder";

export const POSTER_RATIO = 3 / 2;
/** A picture this near to the poster's shape fills it. */
const MOST_CROP = 0.2;
/** Some cartridges have only a 32 px icon, which cannot be stretched over a poster. */
const LARGEST_ICON = 96;

interface ArtworkProps {
  cartridge: Cartridge;
  /** Shows the whole picture over a blur of itself, where a thumbnail crops it. */
  large?: boolean;
  style: StyleProp<ViewStyle>;
}

export function CartridgeArtwork({ cartridge, large, style }: ArtworkProps) {
  const styles = useStyles();
  const { uri, loading } = useArtwork(cartridge);
  const [brokenUri, setBrokenUri] = useState<string>();
  const shown = uri === brokenUri ? undefined : uri;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {shown && (
        <Image
          testID="artwork"
          accessibilityLabel=""
          source={{ uri: shown }}
          recyclingKey={shown}
          cachePolicy="memory"
          blurRadius={large ? 24 : 0}
          onError={() => setBrokenUri(shown)}
          style={large ? styles.blur : StyleSheet.absoluteFill}
        />
      )}
      {shown && large && <WholePicture key={shown} uri={shown} />}
      {!shown && !loading && <ArtworkPlaceholder seed={cartridge.name} large={large} />}
    </View>
  );
}

function WholePicture({ uri }: { uri: string }) {
  const styles = useStyles();
  const [size, setSize] = useState<{ width: number; height: number }>();
  const isIcon = size && Math.max(size.width, size.height) <= LARGEST_ICON;
  const nearlyFits = size && Math.abs(size.width / size.height / POSTER_RATIO - 1) < MOST_CROP;
  return (
    <Image
      accessibilityLabel=""
      source={{ uri }}
      contentFit={nearlyFits ? "cover" : "contain"}
      cachePolicy="memory"
      onLoad={({ source }) => setSize((known) => known ?? source)}
      style={[isIcon ? styles.icon : StyleSheet.absoluteFill, !size && styles.unmeasured]}
    />
  );
}

const useStyles = stylesFor((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: wash(colors.accent),
  },
  // A blur fades out at its edges, so they lie outside the frame.
  blur: { position: "absolute", top: -48, right: -48, bottom: -48, left: -48, opacity: 0.6 },
  icon: { width: LARGEST_ICON, height: LARGEST_ICON, borderRadius: corner.lg },
  unmeasured: { opacity: 0 },
}));
