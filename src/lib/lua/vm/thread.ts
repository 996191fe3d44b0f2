import { stopEvent } from "../guard";
import type { LuaCoroutine } from "../lua.types";
import { Cell } from "./cell";
import type { Instruction } from "./fengari.types";
import type { Native } from "./functions";
import type { Table } from "./table";

const MOST_STACK_SLOTS = 150_000;

/** A call in progress, in the shape of fengari's `CallInfo`. Frames are reused through `next`. */
export class Frame {
  func: Cell | undefined = undefined;
  funcOff = 0;
  top = 0;
  l_base = 0;
  l_code: Instruction[] | undefined = undefined;
  l_savedpc = 0;
  nresults = 0;
  /** 0 for a call from TypeScript, and otherwise fengari's flags. */
  callstatus = 0;
  next: Frame | null = null;

  constructor(readonly previous: Frame | undefined) {}
}

/** What the threads of one state share. */
export interface Machine {
  readonly stringMetatable: Table;
  readonly numberMetatable: Table | undefined;
  running: Thread;
}

/** Stands in for fengari's `lua_State`. */
export class Thread implements LuaCoroutine {
  readonly kind = "thread";
  /** Every slot has a cell, which call after call reuses. */
  readonly stack: Cell[] = [];
  top = 0;
  ci = new Frame(undefined);
  /** The guard needs no hook: see `step`. */
  readonly hookmask = 0;
  readonly errfunc = 0;
  /** How many calls on the JS stack led here. */
  nesting = 0;
  /** The native function called last, for "bad argument" messages. */
  native: Native | undefined = undefined;
  /** What fengari formatted last: the message of the error that it is about to throw. */
  message = "";

  constructor(readonly machine: Machine) {}

  growStack(size: number) {
    if (size > MOST_STACK_SLOTS) stopEvent("stack overflow", "limit");
    while (this.stack.length < size) this.stack.push(new Cell(undefined));
  }
}
