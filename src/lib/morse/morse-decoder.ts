import { Passage } from "./passage";
import { createResampler } from "./resampler";
import { gapUnits, LONG_FROM_UNITS } from "./timing";
import { STEPS_PER_SECOND } from "./tone-meter";
import { transcribe, type Letter, type Rhythm } from "./transcript";

/** The end of a full passage is read again with the next, so no letter is settled without what follows it. */
const OVERLAP_STEPS = 8 * STEPS_PER_SECOND;
const BACKLOG_SECONDS_PER_PUSH = 2;
const UNKNOWN_WORD_GAP_UNITS = 10;

/**
 * Turns a stream of sound into text, from a microphone or a file alike. It holds one passage at a time
 * and reads it afresh when asked, so the first letters gain from all that is learnt after them.
 */
export class MorseDecoder {
  private readonly resample = createResampler();
  private passage = new Passage();
  private rhythm: Rhythm | undefined;
  private settledText = "";
  /** Where the last settled letter ended, in steps from the start of the passage. */
  private settledEnd = -Infinity;

  /** Takes mono samples of −1…1. */
  push(samples: Float32Array, sampleRate: number): void {
    let rest = this.passage.append(this.resample(samples, sampleRate));
    while (this.passage.isFull) {
      this.settle();
      rest = this.passage.append(rest);
    }
    this.passage.analyse(BACKLOG_SECONDS_PER_PUSH);
  }

  /** The text so far, without a letter that may still be going on. */
  textSoFar(): string {
    const { steps } = this.passage;
    return this.textWith(
      this.letters().filter(({ end, rhythm }) => gapUnits(steps - end, rhythm.timing) >= LONG_FROM_UNITS),
    );
  }

  /** The whole text, once the sound has ended. */
  finalText(): string {
    return this.textWith(this.letters());
  }

  private letters(): Letter[] {
    const levels = this.passage.toneLevels();
    return levels ? transcribe(levels, this.rhythm) : [];
  }

  private textWith(letters: Letter[]): string {
    let text = this.settledText;
    let lastEnd = this.settledEnd;
    for (const { character, start, end, rhythm } of letters) {
      const { timing, wordGapUnits = UNKNOWN_WORD_GAP_UNITS } = rhythm;
      if (text !== "" && gapUnits(start - lastEnd, timing) >= wordGapUnits) text += " ";
      text += character;
      lastEnd = end;
    }
    return text;
  }

  private settle(): void {
    const { steps } = this.passage;
    const letters = this.letters();
    const settled = letters.filter(({ start }) => start < steps - OVERLAP_STEPS);
    const [last, next] = [settled.at(-1), letters[settled.length]];

    // The cut falls in a gap, a dot's length clear of the tones on both sides.
    let cut = steps - OVERLAP_STEPS;
    if (next) cut = Math.min(cut, Math.round(next.start - next.rhythm.timing.unit));
    if (last) {
      cut = Math.min(steps, Math.max(cut, Math.round(last.end + last.rhythm.timing.unit)));
      this.settledText = this.textWith(settled);
      this.settledEnd = last.end;
      this.rhythm = last.rhythm;
    }
    this.passage = this.passage.from(cut);
    this.settledEnd -= cut;
  }
}
