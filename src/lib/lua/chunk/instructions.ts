import { lopcodes } from "../vm/fengari";
import type { Instruction } from "../vm/fengari.types";
import { DebugName } from "../vm/functions";

export const OP = lopcodes.OpCodesI;

/** Where our concatenation hooks in: see `concatenate` in operators.ts. */
export const OP_JOIN = OP.OP_BNOT;

export const ENVIRONMENT_NAME = new DebugName("_ENV");

/** fengari keeps operands as plain numbers, so none has a width limit. `wide` is its Bx, sBx and Ax. */
export const instruction = (opcode: number, A: number, B = 0, C = 0, wide = 0): Instruction => ({
  opcode,
  A,
  B,
  C,
  Bx: wide,
  sBx: wide,
  Ax: wide,
});

/**
 * A jump's A − 1 is the first register whose upvalues it closes. A backward jump closes those past the
 * last register, which is none, but brings each turn of a loop before the guard.
 */
export const jump = (offset: number, registerCount: number) =>
  instruction(OP.OP_JMP, offset < 0 ? registerCount + 1 : 0, 0, 0, offset);
