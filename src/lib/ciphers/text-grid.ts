/** A line of fixed-width text: `text.slice(start, end)`, without the space or line break that ends it. */
export interface GridLine {
  start: number;
  end: number;
}

/** Breaks a text into lines, between words where it can, so that a touch can be traced to its character. */
export function breakLines(text: string, columns: number): GridLine[] {
  const lines: GridLine[] = [];
  let start = 0;
  while (start < text.length) {
    const window = text.slice(start, start + columns + 1);
    const newline = window.indexOf("\n");
    const gap = newline >= 0 ? newline : window.length <= columns ? window.length : window.lastIndexOf(" ");
    const splitsEmoji = columns > 1 && /[\udc00-\udfff]/.test(window.charAt(columns));
    const end = start + (gap >= 0 ? gap : columns - Number(splitsEmoji));
    lines.push({ start, end });
    start = gap >= 0 ? end + 1 : end;
  }
  return lines;
}

/** The offsets under a touch, nearest first: a fingertip also covers the characters beside it. */
export function offsetsNear(lines: readonly GridLine[], row: number, column: number): number[] {
  const line = lines[Math.min(lines.length - 1, Math.max(0, Math.floor(row)))];
  if (!line) return [];
  const side = column % 1 < 0.5 ? -1 : 1;
  return [0, side, -side]
    .map((step) => line.start + Math.floor(column) + step)
    .filter((offset) => offset >= line.start && offset < line.end);
}
