import { checkStringLength, newString, step } from "../guard";
import { LuaError } from "../lua-error";
import type { ByteString, LuaValue } from "../lua.types";
import { exponentText, fixedText, generalText, isNegative, nonFiniteText } from "../number-text";
import { numberArgument, stringArgument } from "./arguments";

interface Layout {
  flags: string;
  width: number;
  precision: number | undefined;
}

const DIRECTIVE = /%([-+ #0]*)(\d*)(?:\.(\d*))?([^]?)/g;
const QUOTED: Record<string, string> = { "\r": "\\r", "\0": "\\000" };

function pad({ flags, width }: Layout, prefix: string, body: string, mayUseZeros = false) {
  if (flags.includes("-")) return (prefix + body).padEnd(width);
  if (mayUseZeros && flags.includes("0")) return prefix + body.padStart(width - prefix.length, "0");
  return (prefix + body).padStart(width);
}

const signOf = (negative: boolean, { flags }: Layout) =>
  negative ? "-" : flags.includes("+") ? "+" : flags.includes(" ") ? " " : "";

/** As a 64-bit C integer, which is its least value for whatever does not fit. */
function formatInteger(value: number, conversion: string, layout: Layout) {
  const isSigned = conversion === "d" || conversion === "i";
  const whole = value >= -(2 ** 63) && value < 2 ** (isSigned ? 63 : 64) ? Math.trunc(value) : -(2 ** 63);
  const radix = conversion === "o" ? 8 : conversion === "x" ? 16 : 10;
  const shown = isSigned ? Math.abs(whole) : whole;
  const exact = shown >= 0 && Number.isSafeInteger(shown) ? shown : BigInt.asUintN(64, BigInt(shown));
  const { precision } = layout;
  const digits = precision === 0 && whole === 0 ? "" : exact.toString(radix).padStart(precision ?? 0, "0");
  const radixMark = layout.flags.includes("#") && whole !== 0 ? { 8: "0", 10: "", 16: "0x" }[radix] : "";
  return pad(layout, isSigned ? signOf(whole < 0, layout) : radixMark, digits, precision === undefined);
}

function formatFloat(value: number, conversion: string, layout: Layout) {
  const magnitude = Math.abs(value);
  const sign = signOf(isNegative(value), layout);
  if (!Number.isFinite(value)) return pad(layout, sign, nonFiniteText(magnitude));
  const precision = layout.precision ?? 6;
  const keepsPoint = layout.flags.includes("#");
  const digits =
    conversion === "g"
      ? generalText(magnitude, precision || 1, keepsPoint)
      : (conversion === "f" ? fixedText : exponentText)(magnitude, precision);
  return pad(layout, sign, keepsPoint ? digits.replace(/^(\d+)(e|$)/, "$1.$2") : digits, true);
}

function quote(text: ByteString) {
  const escaped = text.replace(/["\\\n\r\0]/g, (byte) => {
    step();
    return QUOTED[byte] ?? `\\${byte}`;
  });
  return `"${escaped}"`;
}

function formatValue(value: LuaValue, position: number, conversion: string, layout: Layout): ByteString {
  switch (conversion) {
    case "s":
      return pad(layout, "", stringArgument(value, position).slice(0, layout.precision));
    case "d":
    case "i":
    case "o":
    case "u":
    case "x":
      return formatInteger(numberArgument(value, position), conversion, layout);
    case "e":
    case "f":
    case "g":
      return formatFloat(numberArgument(value, position), conversion, layout);
    case "E":
    case "G":
    case "X":
      return formatValue(value, position, conversion.toLowerCase(), layout).toUpperCase();
    case "c":
      return pad(layout, "", String.fromCharCode(numberArgument(value, position) & 255));
    case "q":
      return quote(stringArgument(value, position));
    default:
      throw new LuaError(`invalid option '%${conversion}' to 'format'`);
  }
}

export function format(...values: LuaValue[]): ByteString {
  let used = 1;
  let length = 0;
  const expand = (
    whole: string,
    flags: string,
    width: string,
    precision: string | undefined,
    letter: string,
  ) => {
    step();
    if (whole === "%%") return "%";
    if (flags.length > 5) throw new LuaError("invalid format (repeated flags)");
    if (width.length > 2 || (precision?.length ?? 0) > 2)
      throw new LuaError("invalid format (width or precision too long)");
    const layout = {
      flags,
      width: Number(width),
      precision: precision === undefined ? undefined : +precision,
    };
    const text = formatValue(values[used++], used, letter, layout);
    checkStringLength((length += text.length));
    return text;
  };
  return newString(stringArgument(values[0], 1).replace(DIRECTIVE, expand));
}
