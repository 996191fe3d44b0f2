export interface MicrophoneListener {
  /** Mono samples of −1…1, about a tenth of a second at a time. */
  onSamples(samples: Float32Array, sampleRate: number): void;
  /** The system took the microphone away. The caller still closes it. */
  onLost(): void;
}

export type MicrophoneOpening = { status: "open"; close(): void } | { status: "denied" | "unavailable" };
