import { tidied } from "./plain-marks";
import { incomplete, refusal, type Reading } from "./reading";

/** `decimals` counts the digits typed after the point, which tells how precise the number is. */
type NumberReading = Reading<{ value: number; decimals: number }, "unreadable">;

const LONGEST_NUMBER = 40;

/** A lone comma or point is always the decimal mark. It groups thousands only beside the other one. */
const SPELLINGS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^(\d{1,3}(?: \d{3})+)(?:[.,](\d*))?$/,
  /^(\d{1,3}(?:,\d{3})+)\.(\d*)$/,
  /^(\d{1,3}(?:\.\d{3})+),(\d*)$/,
];

export function parseNumber(text: string): NumberReading {
  const signed = tidied(text);
  const digits = signed.replace(/^[+-] ?/, "");
  if (/^[.,]?$/.test(digits)) return incomplete("Enter a number");
  if (digits.length > LONGEST_NUMBER) return refusal("unreadable", "This number is too long");
  if (/^\d{1,3}(?: \d{3})* \d{1,2}$/.test(digits)) return incomplete("Finish the number, as in 1 234,5");
  const match = SPELLINGS.map((spelling) => spelling.exec(digits)).find(Boolean);
  if (!match) return refusal("unreadable", "Not a number. Write it like 187.44 or 187,44");
  const [, whole = "", fraction = ""] = match;
  const size = Number(`0${whole.replace(/\D/g, "")}.${fraction}`);
  return { status: "ok", value: signed.startsWith("-") ? 0 - size : size, decimals: fraction.length };
}
