import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/src/components/ui/app-text";
import { space } from "@/src/theme/tokens";
import { NightFrame } from "./night-frame";

/** Plays a video file over the whole screen. Shown while mounted. */
export function VideoViewer({ url, onClose }: { url: string; onClose(): void }) {
  return (
    <NightFrame label="Video player" onClose={onClose}>
      <Playback url={url} />
    </NightFrame>
  );
}

function Playback({ url }: { url: string }) {
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, "statusChange", { status: player.status });
  // On the web a player ignores `play` until its view is there.
  useEffect(() => player.play(), [player]);
  if (status !== "error")
    return <VideoView player={player} nativeControls playsInline style={styles.video} />;
  return (
    <AppText role="alert" tone="onNight" style={styles.failure}>
      This video could not be played. Check your connection and try again.
    </AppText>
  );
}

const styles = StyleSheet.create({
  video: { flex: 1, width: "100%", minHeight: 0 },
  failure: { marginVertical: "auto", padding: space.xl, textAlign: "center" },
});
