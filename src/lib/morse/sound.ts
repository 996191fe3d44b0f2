/** Decoded mono sound, handed over a piece at a time so that it is never held or converted whole. */
export interface Sound {
  sampleRate: number;
  /** In samples. */
  length: number;
  read(start: number, end: number): Float32Array | Promise<Float32Array>;
}
