import { attempt, Fault } from "./fault";
import type { Layout } from "./reading";
import { parse } from "./syntax";
import { endsOperand, spanOf, startsOperand, type Token } from "./tokens";

const SHAPE = "N 61° 29.ABC E 023° 45.DEF";
/** Each try reads the whole text. No real formula has this many likelier places for its longitude to start. */
const MAX_TRIES = 12;

export interface TemplateLayout extends Layout {
  south?: boolean;
  west?: boolean;
}

const isOneOf = (token: Token | undefined, letters: string) =>
  token?.kind === "letter" && letters.includes(token.text.toUpperCase());
const isCapital = (token: Token) => token.text === token.text.toUpperCase();
const outermost = (kind: Token["kind"]) => (token: Token) => token.kind === kind && token.depth === 0;

/** Drops a leading "Final:" or "Stage 2 =". */
function withoutLabel(tokens: Token[]) {
  const end = tokens.findIndex((token) => token.kind !== "letter" && token.kind !== "digits");
  const isLabel = end > 0 && /^[:=]$/.test(tokens[end]?.text ?? "") && isOneOf(tokens[end + 1], "NS");
  return isLabel ? tokens.slice(end + 1) : tokens;
}

/** Drops what listings put between the halves: a comma, a dash, a slash, "and". */
function withoutSeparator(tokens: Token[]) {
  const last = tokens.at(-1);
  if (last && (last.kind === "-" || last.kind === "separator" || /^[,/·•]$/.test(last.text)))
    return tokens.slice(0, -1);
  for (const word of ["and", "ja"]) {
    const [rest, tail] = [tokens.slice(0, -word.length), tokens.slice(-word.length)];
    const spelled = tail.map((token) => (token.spaceBefore ? " " : "") + token.text).join("");
    if (spelled === ` ${word}` && rest.at(-1)?.kind !== "point") return rest;
  }
  return tokens;
}

/** Drops the punctuation of a sentence that ends with the formula. */
function withoutFullStop(tokens: Token[]) {
  const rest = tokens.slice(0, -1);
  const isComplete = rest.at(-1)?.kind === "minute" || rest.some(outermost("point"));
  return isComplete && tokens.at(-1)?.kind === "point" ? rest : tokens;
}

/** Degrees, minutes and fraction. The fraction is empty when the minutes have no point. */
function fieldsOf(hemisphere: Token, half: Token[], name: string): Token[][] {
  const tokens = half.at(-1)?.kind === "minute" ? half.slice(0, -1) : half;
  const lacks = (part: string) =>
    new Fault(
      "syntax",
      spanOf([hemisphere, ...half.slice(-1)]),
      `The ${name} needs ${part}, as in ${SHAPE}.`,
      true,
    );

  const pointAt = tokens.findIndex(outermost("point"));
  const whole = pointAt < 0 ? tokens : tokens.slice(0, pointAt);
  const fraction = pointAt < 0 ? [] : tokens.slice(pointAt + 1);
  const markAt = whole.findIndex(outermost("degree"));
  const gapAt = whole.findIndex(
    (token, at) =>
      token.depth === 0 && token.spaceBefore && startsOperand(token) && endsOperand(whole[at - 1]),
  );
  const degrees = whole.slice(0, markAt < 0 ? Math.max(gapAt, 0) : markAt);
  const minutes = whole.slice(degrees.length + (markAt < 0 ? 0 : 1));

  if (degrees.length === 0 || minutes.length === 0) throw lacks("degrees and minutes");
  if (pointAt >= 0 && fraction.length === 0) throw lacks("digits after its point");
  const secondPoint = fraction.find(outermost("point"));
  if (secondPoint)
    throw new Fault(
      "syntax",
      secondPoint,
      `The ${name} has a second decimal point. Write an offset in thousandths, as in 29.850 + ABC.`,
    );
  return [degrees, minutes, fraction];
}

/** E and W are also variables, so each is a place where the longitude might start: the likeliest come first. */
function longitudeStarts(tokens: Token[], north: Token) {
  const likelihood = (token: Token, at: number) => {
    const next = tokens[at + 1];
    const standsApart = token.spaceBefore || !endsOperand(tokens[at - 1]);
    const startsWord = next?.kind === "letter" && !next.spaceBefore;
    return (isCapital(token) === isCapital(north) ? 4 : 0) + (standsApart ? 2 : 0) + (startsWord ? 0 : 1);
  };
  const marks = tokens.flatMap((token, at) => (outermost("degree")(token) ? [at] : []));
  const isOffset = (at: number) => tokens[at - 1]?.text === "0" && /^[+-]$/.test(tokens[at - 2]?.kind ?? "");
  const points = tokens.flatMap((token, at) =>
    token.text === "." && token.depth === 0 && !isOffset(at) ? [at] : [],
  );
  const end = Math.min(marks[1] ?? Infinity, points[1] ?? Infinity);
  return tokens
    .flatMap((token, at) =>
      at < end && token.depth === 0 && isOneOf(token, "EW")
        ? [{ token, at, rank: likelihood(token, at) }]
        : [],
    )
    .sort((a, b) => b.rank - a.rank || b.at - a.at)
    .slice(0, MAX_TRIES);
}

/** Cuts a coordinate formula into degrees, minutes and fraction of the latitude, then of the longitude. */
export function layOutTemplate(all: Token[]): TemplateLayout {
  const [north, ...tokens] = withoutLabel(all);
  if (!north || !isOneOf(north, "NS"))
    return {
      fields: [all],
      fault: new Fault("syntax", spanOf(all.slice(0, 1)), `Start with N or S, as in ${SHAPE}.`),
    };

  let likeliest: TemplateLayout | undefined;
  for (const { token: east, at } of longitudeStarts(tokens, north)) {
    const latitude = withoutSeparator(tokens.slice(0, at));
    const longitude = withoutFullStop(tokens.slice(at + 1));
    const fields = attempt(() => {
      const cut = [...fieldsOf(north, latitude, "latitude"), ...fieldsOf(east, longitude, "longitude")];
      for (const field of cut) if (field.length > 0) parse(field);
      return cut;
    });
    if (!(fields instanceof Fault)) return { fields, south: isOneOf(north, "S"), west: isOneOf(east, "W") };
    likeliest ??= { fields: [latitude, longitude], fault: fields };
  }
  const noLongitude = new Fault("syntax", spanOf(all.slice(-1)), `Add the longitude, as in ${SHAPE}.`, true);
  return likeliest ?? { fields: [tokens], fault: noLongitude };
}
