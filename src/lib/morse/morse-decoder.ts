import { Passage } from "./passage";
import { createResampler } from "./resampler";
import { gapUnits, LONG_FROM_UNITS } from "./timing";
import { STEPS_PER_SECOND } from "./tone-meter";
import { transcribe, type Letter, type Rhythm, type Transcript } from "./transcript";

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
    return this.textWith(
      (letter, { timing }) => gapUnits(this.passage.steps - letter.end, timing) >= LONG_FROM_UNITS,
    );
  }

  /** The whole text, once the sound has ended. */
  finalText(): string {
    return this.textWith(() => true);
  }

  private transcript(): Transcript | null {
    const levels = this.passage.toneLevels();
    return levels && transcribe(levels, this.rhythm);
  }

  private textWith(isComplete: (letter: Letter, rhythm: Rhythm) => boolean): string {
    const transcript = this.transcript();
    if (!transcript) return this.settledText;
    const { letters, rhythm } = transcript;
    return this.extendedText(
      letters.filter((letter) => isComplete(letter, rhythm)),
      rhythm,
    );
  }

  private extendedText(letters: Letter[], { timing, wordGapUnits = UNKNOWN_WORD_GAP_UNITS }: Rhythm): string {
    let text = this.settledText;
    let lastEnd = this.settledEnd;
    for (const { character, start, end } of letters) {
      if (text !== "" && gapUnits(start - lastEnd, timing) >= wordGapUnits) text += " ";
      text += character;
      lastEnd = end;
    }
    return text;
  }

  private settle(): void {
    const transcript = this.transcript();
    let cut = this.passage.steps - OVERLAP_STEPS;
    if (transcript) {
      const { letters, rhythm } = transcript;
      const settled = letters.filter((letter) => letter.start < cut);
      const last = settled.at(-1);
      if (last) {
        this.settledText = this.extendedText(settled, rhythm);
        this.settledEnd = last.end;
        this.rhythm = rhythm;
      }
      // The cut falls in a gap, clear of the tones on both sides.
      const margin = Math.round(rhythm.timing.unit);
      const nextStart = letters[settled.length]?.start ?? Infinity;
      cut = Math.max(Math.min(cut, nextStart - margin), (last?.end ?? 0) + margin);
      cut = Math.min(cut, this.passage.steps);
    }
    this.passage = this.passage.from(cut);
    this.settledEnd -= cut;
  }
}
