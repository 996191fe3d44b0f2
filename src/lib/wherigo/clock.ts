/** Time as the game sees it: it stands still during a command and while paused, and never runs backwards. */
export class Clock {
  /** Milliseconds since 1970 when the current command began. */
  wallMs: number;
  /** Milliseconds of unpaused play since the game was opened, when the current command began. */
  playedMs = 0;
  paused = false;

  constructor(private readonly now: () => number) {
    this.wallMs = now();
  }

  advance() {
    const wallMs = this.now();
    this.playedMs = this.playedAt(wallMs);
    this.wallMs = wallMs;
  }

  playedByNow() {
    return this.playedAt(this.now());
  }

  private playedAt(wallMs: number) {
    return this.paused ? this.playedMs : this.playedMs + Math.max(0, wallMs - this.wallMs);
  }
}
