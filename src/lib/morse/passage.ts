import { PITCH_BLOCK, PitchFinder } from "./pitch-finder";
import { WORKING_RATE } from "./resampler";
import { STEP_SAMPLES, STEPS_PER_SECOND, ToneMeter } from "./tone-meter";

const CAPACITY = 32 * WORKING_RATE;
const RETUNE_HZ = 6;

/** Up to half a minute of sound, which is read as one: one pitch and one speed. */
export class Passage {
  private readonly samples = new Float32Array(CAPACITY);
  private readonly pitchFinder = new PitchFinder();
  private meter: ToneMeter | null = null;
  private length = 0;
  private scanned = 0;

  get steps(): number {
    return Math.floor(this.length / STEP_SAMPLES);
  }

  get isFull(): boolean {
    return this.length === CAPACITY;
  }

  /** Takes as much as fits, and returns the rest. */
  append(samples: Float32Array): Float32Array {
    const fitting = samples.subarray(0, CAPACITY - this.length);
    this.samples.set(fitting, this.length);
    this.length += fitting.length;
    return samples.subarray(fitting.length);
  }

  /** Works off at most so many seconds of backlog, so that the cost is spread evenly over a stream. */
  analyse(seconds: number): void {
    const scanEnd = Math.min(this.length, this.scanned + seconds * WORKING_RATE);
    for (; this.scanned + PITCH_BLOCK <= scanEnd; this.scanned += PITCH_BLOCK) {
      this.pitchFinder.addBlock(this.samples, this.scanned);
    }
    const pitch = this.pitchFinder.pitch();
    if (pitch === null) this.meter = null;
    else if (!this.meter || Math.abs(pitch - this.meter.pitchHz) > RETUNE_HZ) {
      this.meter = new ToneMeter(pitch, this.samples);
    }
    this.meter?.advanceTo(Math.min(this.steps, this.meter.steps + seconds * STEPS_PER_SECOND));
  }

  /** The keyed tone's level at every step, or null if there is no such tone. */
  toneLevels(): Float32Array | null {
    this.analyse(Infinity);
    return this.meter?.levels() ?? null;
  }

  from(step: number): Passage {
    const rest = new Passage();
    rest.append(this.samples.subarray(step * STEP_SAMPLES, this.length));
    return rest;
  }
}
