/** Samples a second inside the decoder: enough for any Morse tone, and few enough for a phone. */
export const WORKING_RATE = 8000;

/** A corner near 130 Hz, which takes out a DC offset, mains hum and the rumble of wind and hands. */
const RUMBLE_FOLLOW = 0.1;

/** Brings a stream to the working rate, each new sample being the mean of the time that it covers. */
export function createResampler(): (samples: Float32Array, sampleRate: number) => Float32Array {
  const carried = { sum: 0, filled: 0, rumble: 0 };

  return (samples, sampleRate) => {
    const span = WORKING_RATE / sampleRate;
    const count = samples.length;
    const output = new Float32Array(Math.ceil(count * span) + 1);
    let { sum, filled, rumble } = carried;
    let written = 0;
    for (let index = 0; index < count; index++) {
      // A NaN in a damaged file would otherwise stay in the filter for good.
      const sample = samples[index] || 0;
      sum += sample * span;
      filled += span;
      while (filled >= 1) {
        filled -= 1;
        const spill = sample * filled;
        const mean = sum - spill;
        sum = spill;
        rumble += (mean - rumble) * RUMBLE_FOLLOW;
        output[written++] = mean - rumble;
      }
    }
    Object.assign(carried, { sum, filled, rumble });
    return output.subarray(0, written);
  };
}
