import { wrap, type AlphabetSize, type Turn } from "./caesar";
import { FINNISH_ALPHABET } from "./letter-values";

/** The wheel's radii in pixels, from the hub outward. */
export function wheelRadii(size: number) {
  const reach = size / 2 - 2;
  const [hub, seam, rim] = [reach * 0.46, reach * 0.645, reach * 0.815];
  return { hub, seam, rim, reach, innerLetters: seam - (rim - seam) / 2, outerLetters: (seam + rim) / 2 };
}

export type WheelRadii = ReturnType<typeof wheelRadii>;

/** Degrees clockwise from the top. */
export const angleOfPlace = (place: number, alphabet: AlphabetSize) => (place * 360) / alphabet;

/** The shorter way round from one angle to another, in −180…180. */
export const turnBetween = (from: number, to: number) => wrap(to - from + 180, 360) - 180;

/** The shift nearest to an angle. The ring never rests on 0, which would change nothing. */
export const shiftAtAngle = (angle: number, alphabet: AlphabetSize) =>
  Math.min(alphabet - 1, Math.max(1, Math.round((wrap(angle, 360) * alphabet) / 360)));

/** The spoke through the text's letter at ring place `lit`, or else through the inner ring's A. */
export function spokeOf({ shift, decoding }: Turn, alphabet: AlphabetSize, lit?: number) {
  const innerPlace = lit === undefined ? 0 : wrap(decoding ? lit - shift : lit, alphabet);
  const outerPlace = (innerPlace + shift) % alphabet;
  const [inner, outer] = [FINNISH_ALPHABET.charAt(innerPlace), FINNISH_ALPHABET.charAt(outerPlace)];
  return {
    angle: angleOfPlace(outerPlace, alphabet),
    inner,
    outer,
    from: decoding ? outer : inner,
    to: decoding ? inner : outer,
  };
}
