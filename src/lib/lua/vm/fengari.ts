/**
 * The only way in to fengari, and only to its core: its libraries, which reach files and processes, are
 * never loaded. Order matters here, because its modules copy names from `llimits` and `lstring` on load.
 */
import { fromBytes } from "../byte-string";
import { stepOver } from "../guard";
import { textToNumber } from "../number-text";
import type { FengariModules } from "./fengari.types";

const llimits: FengariModules["llimits"] = require("fengari/src/llimits.js");
llimits.luai_nummod = (_thread, dividend, divisor) => dividend - Math.floor(dividend / divisor) * divisor;

// A running script has plain JS strings, and only the parser has fengari's. Their stock hash is
// unpadded hex, in which "\1\2" and "\18" collide.
const lstring: FengariModules["lstring"] = require("fengari/src/lstring.js");
const hashBytes = (bytes: Uint8Array) => "|" + fromBytes(bytes);
const equalBytes = lstring.luaS_eqlngstr;
lstring.luaS_hash = hashBytes;
lstring.luaS_hashlongstr = (text) => {
  if (typeof text !== "string") return hashBytes(text.getstr());
  stepOver(text.length);
  return text;
};
lstring.luaS_eqlngstr = (left, right) => {
  if (typeof left !== "string") return equalBytes(left, right);
  if (left.length > 1024) stepOver(left.length);
  return left === right;
};

// lapi comes first, as in fengari's own entry point: the modules require each other in circles.
export const lapi: FengariModules["lapi"] = require("fengari/src/lapi.js");
export const ldebug: FengariModules["ldebug"] = require("fengari/src/ldebug.js");
export const ldo: FengariModules["ldo"] = require("fengari/src/ldo.js");
export const lfunc: FengariModules["lfunc"] = require("fengari/src/lfunc.js");
export const lobject: FengariModules["lobject"] = require("fengari/src/lobject.js");
export const lopcodes: FengariModules["lopcodes"] = require("fengari/src/lopcodes.js");
export const lstate: FengariModules["lstate"] = require("fengari/src/lstate.js");
export const ltable: FengariModules["ltable"] = require("fengari/src/ltable.js");
export const ltm: FengariModules["ltm"] = require("fengari/src/ltm.js");
export const lvm: FengariModules["lvm"] = require("fengari/src/lvm.js");

// Always a double: as a 32-bit integer, 0xFFFFFFFF is −1.
lobject.luaO_str2num = (bytes, result) => {
  const value = textToNumber(fromBytes(bytes));
  if (value === undefined) return 0;
  result.setfltvalue(value);
  return bytes.length + 1;
};
