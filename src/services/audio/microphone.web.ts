import type { MicrophoneListener, MicrophoneOpening } from "./microphone.types";

// The browser's voice processing takes a steady tone for noise and removes it.
const RAW_SOUND = { autoGainControl: false, noiseSuppression: false, echoCancellation: false };

const WORKLET = `registerProcessor("tap", class extends AudioWorkletProcessor {
  batch = new Float32Array(4096);
  filled = 0;
  process([[samples]]) {
    for (const sample of samples ?? []) {
      this.batch[this.filled++] = sample;
      if (this.filled < this.batch.length) continue;
      this.port.postMessage(this.batch);
      this.filled = 0;
    }
    return true;
  }
});`;

export async function openMicrophone({ onSamples, onLost }: MicrophoneListener): Promise<MicrophoneOpening> {
  const context = new AudioContext();
  const workletUrl = URL.createObjectURL(new Blob([WORKLET], { type: "text/javascript" }));
  let stream: MediaStream | undefined;
  const close = () => {
    stream?.getTracks().forEach((track) => track.stop());
    void context.close();
  };

  try {
    await context.audioWorklet.addModule(workletUrl);
    const tap = new AudioWorkletNode(context, "tap", { channelCount: 1, channelCountMode: "explicit" });
    tap.port.onmessage = ({ data }: MessageEvent<Float32Array>) => onSamples(data, context.sampleRate);
    stream = await navigator.mediaDevices.getUserMedia({ audio: RAW_SOUND });
    stream.getTracks().forEach((track) => track.addEventListener("ended", onLost));
    context.createMediaStreamSource(stream).connect(tap).connect(context.destination);
    return { status: "open", close };
  } catch (error) {
    close();
    return { status: error instanceof Error && error.name === "NotAllowedError" ? "denied" : "unavailable" };
  } finally {
    URL.revokeObjectURL(workletUrl);
  }
}
