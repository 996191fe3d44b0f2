/** Numbers to text and back, as the C library does it for Lua 5.1. */
import { stepOver } from "./guard";

const MOST_DIGITS = 100;

/** JavaScript rounds an exact tie up, and C to the even digit. */
function roundHalfEven(render: (decimals: number) => string, decimals: number): string {
  const tie = /^(.*[02468])\.?5(e.*)?$/.exec(render(decimals + 1));
  if (!tie) return render(decimals);
  const exponent = tie[2] ?? "";
  const exact = render(MOST_DIGITS).replace(/0+(e.*)?$/, "$1");
  return exact === tie[0] ? tie[1] + exponent : render(decimals);
}

/** `%f` of a finite number that is not negative. */
export function fixedText(magnitude: number, decimals: number): string {
  if (magnitude >= 1e21) return BigInt(magnitude) + (decimals > 0 ? "." + "0".repeat(decimals) : "");
  return roundHalfEven((count) => magnitude.toFixed(count), decimals);
}

/** `%e` of a finite number that is not negative. */
export const exponentText = (magnitude: number, decimals: number): string =>
  roundHalfEven((count) => magnitude.toExponential(count), decimals).replace(/e([+-])(\d)$/, "e$10$2");

/** `%g` of a finite number that is not negative. */
export function generalText(magnitude: number, digits: number, keepZeros = false): string {
  const scientific = exponentText(magnitude, digits - 1);
  const exponent = Number(scientific.slice(scientific.indexOf("e") + 1));
  const text =
    exponent < -4 || exponent >= digits
      ? scientific
      : fixedText(magnitude, Math.min(digits - 1 - exponent, MOST_DIGITS - 1));
  return keepZeros || !text.includes(".") ? text : text.replace(/\.?0*(e.*)?$/, "$1");
}

export const isNegative = (value: number) => value < 0 || Object.is(value, -0);

export const nonFiniteText = (magnitude: number) => (Number.isNaN(magnitude) ? "nan" : "inf");

/** `%.14g`, which is how Lua writes every number. */
export function numberToText(value: number): string {
  if (value !== 0 && value % 1 === 0 && value < 1e14 && value > -1e14) return String(value);
  const magnitude = Math.abs(value);
  const sign = isNegative(value) ? "-" : "";
  if (!Number.isFinite(value)) return sign + nonFiniteText(magnitude);
  const shortest = String(magnitude);
  const isShortAndPlain =
    shortest.length <= 14 && (magnitude === 0 || (magnitude >= 1e-4 && magnitude < 1e14));
  return sign + (isShortAndPlain ? shortest : generalText(magnitude, 14));
}

const DECIMAL = /^[\t-\r ]*[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?[\t-\r ]*$/i;
const HEXADECIMAL = /^[\t-\r ]*([+-]?)0x(?=\.?[\da-f])([\da-f]*)(?:\.([\da-f]*))?(?:p([+-]?\d+))?[\t-\r ]*$/i;

export function textToNumber(text: string): number | undefined {
  stepOver(text.length);
  if (DECIMAL.test(text)) return Number(text);
  const parts = HEXADECIMAL.exec(text);
  if (!parts) return undefined;
  const [, sign, whole = "", fraction = "", exponent = "0"] = parts;
  const magnitude = parseInt(whole + fraction, 16) * 2 ** (Number(exponent) - 4 * fraction.length);
  return sign === "-" ? -magnitude : magnitude;
}
