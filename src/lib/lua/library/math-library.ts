import type { HostFunction, LuaValue } from "../lua.types";
import { isNegative } from "../number-text";
import type { Runtime } from "../runtime";
import { ArgumentError } from "../vm/errors";
import { NO_RESULTS, integerArgument, numberArgument } from "./arguments";

const RADIANS_PER_DEGREE = Math.PI / 180;

const unary =
  (calculate: (x: number) => number | number[]): HostFunction =>
  (x) =>
    calculate(typeof x === "number" ? x : numberArgument(x, 1));

const binary =
  (calculate: (x: number, y: number) => number): HostFunction =>
  (x, y) =>
    calculate(numberArgument(x, 1), numberArgument(y, 2));

const extreme =
  (beats: (candidate: number, best: number) => boolean): HostFunction =>
  (...values) => {
    let best = numberArgument(values[0], 1);
    for (let index = 1; index < values.length; index++) {
      const candidate = numberArgument(values[index], index + 1);
      if (beats(candidate, best)) best = candidate;
    }
    return best;
  };

/** In two halves, because 2 to the whole power may overflow where the product does not. */
function ldexp(fraction: number, exponent: number) {
  const half = Math.trunc(exponent / 2);
  return fraction === 0 ? fraction : fraction * 2 ** half * 2 ** (Math.trunc(exponent) - half);
}

function frexp(x: number) {
  if (x === 0 || !Number.isFinite(x)) return [x, 0];
  let exponent = Math.floor(Math.log2(Math.abs(x))) + 1;
  // The logarithm can round across a power of two.
  const magnitude = Math.abs(ldexp(x, -exponent));
  if (magnitude < 0.5) exponent--;
  else if (magnitude >= 1) exponent++;
  return [ldexp(x, -exponent), exponent];
}

const modf = (x: number) => [Math.trunc(x), Math.abs(x) === Infinity ? (isNegative(x) ? -0 : 0) : x % 1];

export function openMathLibrary(runtime: Runtime) {
  /** A counter stirred by MurmurHash3's finaliser. Its whole state is one number, which snapshots keep. */
  function nextFraction() {
    let bits = (runtime.randomState = (runtime.randomState + 0x9e3779b9) >>> 0);
    bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  }

  function random(...bounds: LuaValue[]) {
    if (bounds.length === 0) return nextFraction();
    const count = Math.min(bounds.length, 2);
    const low = count === 1 ? 1 : integerArgument(bounds[0], 1);
    const high = integerArgument(bounds[count - 1], count);
    if (low > high) throw new ArgumentError(count, "interval is empty");
    return low + Math.floor(nextFraction() * (high - low + 1));
  }

  const math = runtime.addLibrary("math", {
    abs: unary(Math.abs),
    acos: unary(Math.acos),
    asin: unary(Math.asin),
    atan: unary(Math.atan),
    atan2: binary(Math.atan2),
    ceil: unary(Math.ceil),
    cos: unary(Math.cos),
    cosh: unary(Math.cosh),
    deg: unary((x) => x / RADIANS_PER_DEGREE),
    exp: unary(Math.exp),
    floor: unary(Math.floor),
    fmod: binary((x, y) => x % y),
    frexp: unary(frexp),
    ldexp: binary(ldexp),
    log: unary(Math.log),
    log10: unary(Math.log10),
    max: extreme((candidate, best) => candidate > best),
    min: extreme((candidate, best) => candidate < best),
    modf: unary(modf),
    pow: binary(Math.pow),
    rad: unary((x) => x * RADIANS_PER_DEGREE),
    random,
    randomseed(seed) {
      runtime.randomState = integerArgument(seed, 1) >>> 0;
      return NO_RESULTS;
    },
    sin: unary(Math.sin),
    sinh: unary(Math.sinh),
    sqrt: unary(Math.sqrt),
    tan: unary(Math.tan),
    tanh: unary(Math.tanh),
  });
  math.set("mod", math.get("fmod"));
  math.set("pi", Math.PI);
  math.set("huge", Infinity);
}
