import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

/** Plays a file to its end, and gives a function that stops it sooner. */
export function playSound(uri: string, onFailure: () => void): () => void {
  // A cartridge's sound can be the clue, so the ring switch must not silence it. The game has its own mute.
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" }).catch(() => undefined);
  const player = createAudioPlayer({ uri });
  let stopped = false;
  const status = player.addListener("playbackStatusUpdate", ({ error, didJustFinish }) => {
    if (error) onFailure();
    if (error || didJustFinish) stop();
  });
  function stop() {
    if (stopped) return;
    stopped = true;
    status.remove();
    player.pause();
    player.remove();
    player.release();
  }
  player.play();
  return stop;
}
