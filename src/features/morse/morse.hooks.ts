import { useEffect, useEffectEvent, useRef, useState } from "react";
import { MorseDecoder } from "@/src/lib/morse/morse-decoder";
import { openMicrophone } from "@/src/services/audio/microphone";
import type { MicrophoneOpening } from "@/src/services/audio/microphone.types";
import { usePlatformDecoder } from "@/src/services/audio/platform-decoder";
import { AudioFileError, textOfAudio, type FileJob, type FileProgress } from "./morse.files";

const SECONDS_BETWEEN_READINGS = 0.4;
const METER_RANGE_DB = 70;

/** From 0 to 1, in decibels, so that a faint sound still moves the meter. */
function meterLevel(samples: Float32Array): number {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) energy += samples[index]! ** 2;
  return Math.max(0, 1 + (10 * Math.log10(energy / samples.length)) / METER_RANGE_DB) || 0;
}

type ListeningStatus = "idle" | "listening" | "denied" | "unavailable" | "lost";

/** Decodes the microphone. `onText` gets the whole text of this listening each time that it changes. */
export function useListening(onText: (text: string) => void) {
  const [status, setStatus] = useState<ListeningStatus>("idle");
  const [level, setLevel] = useState(0);
  const giveText = useEffectEvent(onText);
  const isListening = status === "listening";

  // Stop completes the last letter. Going away must not, or it would undo Clear.
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  useEffect(() => {
    if (!isListening) return;
    const decoder = new MorseDecoder();
    let opening: MicrophoneOpening | undefined;
    let isOver = false;
    let unreadSeconds = 0;
    let given: string | undefined;
    const give = (text: string) => {
      if (text !== given) giveText(text);
      given = text;
    };
    const onSamples = (samples: Float32Array, sampleRate: number) => {
      if (isOver) return;
      decoder.push(samples, sampleRate);
      setLevel(meterLevel(samples));
      unreadSeconds += samples.length / sampleRate;
      if (unreadSeconds < SECONDS_BETWEEN_READINGS) return;
      unreadSeconds = 0;
      give(decoder.textSoFar());
    };

    void openMicrophone({ onSamples, onLost: () => setStatus("lost") })
      .catch((): MicrophoneOpening => ({ status: "unavailable" }))
      .then((answer) => {
        opening = answer;
        if (answer.status === "open" && isOver) answer.close();
        if (answer.status !== "open" && !isOver) setStatus(answer.status);
      });
    return () => {
      isOver = true;
      if (opening?.status === "open") opening.close();
      if (isMounted.current && given !== undefined) give(decoder.finalText());
      setLevel(0);
    };
  }, [isListening]);

  return { status, level, start: () => setStatus("listening"), stop: () => setStatus("idle") };
}

/** Decodes one audio file at a time. Render `host` for as long as the hook is in use. */
export function useAudioFile(onText: (text: string) => void) {
  const { decode, host } = usePlatformDecoder();
  const [state, setState] = useState<{ progress?: FileProgress; error?: string }>({});
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  function cancel() {
    running.current?.abort();
    setState({});
    onText("");
  }

  /** `fetchBytes` gives nothing if the user backs out of choosing. */
  async function start(fetchBytes: (job: FileJob) => Promise<Uint8Array | undefined>) {
    running.current?.abort();
    setState({});
    const controller = new AbortController();
    running.current = controller;
    const { signal } = controller;
    const job: FileJob = { signal, report: (progress) => void (signal.aborted || setState({ progress })) };
    const outcome: { text?: string; error?: string } = await fetchBytes(job)
      .then((bytes) => bytes && textOfAudio(bytes, decode, job))
      .then(
        (text) => ({ text }),
        (error) => ({
          error: error instanceof AudioFileError ? error.message : "The file could not be read.",
        }),
      );
    if (signal.aborted) return;
    controller.abort();
    setState({ error: outcome.error });
    if (outcome.text ?? outcome.error) onText(outcome.text ?? "");
  }

  return { ...state, host, start, cancel };
}
