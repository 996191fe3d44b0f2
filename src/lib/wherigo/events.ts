import { LuaError } from "@/src/lib/lua/lua-error";
import type { LuaState, LuaValue } from "@/src/lib/lua/lua.types";
import { isTruthy } from "./lua-values";
import type { GameObject } from "./objects";

/** Handlers that run inside an assignment or a `Start`, inside another handler, and so on. */
const MAX_NESTING = 50;
/** All that one command may set off: five events for each of several thousand zones, and no endless chain. */
const MAX_STEPS = 30_000;

interface Listener {
  /** An ordinary error in a handler. Play goes on. */
  failed(handler: string, error: LuaError): void;
  /** An event has ended, with all the handlers that ran inside it. */
  ended(): void;
}

/** The only way into Lua: events run one at a time, and each one's errors stay its own. */
export class Events {
  /** Counts the finished calls into Lua. Between events, what was read from the heap holds until it changes. */
  entries = 0;
  private queue: (() => void)[] = [];
  private nesting = 0;
  private steps = 0;
  /** Kept here because a script's `pcall` could swallow it. */
  private overrun?: LuaError;

  constructor(
    private readonly lua: LuaState,
    private readonly listener: Listener,
  ) {}

  get running() {
    return this.nesting > 0;
  }

  beginCommand() {
    this.steps = 0;
  }

  /** Counts one link in a chain of events, and stops a chain that has no end. */
  countStep() {
    if (++this.steps > MAX_STEPS) this.stop("events keep setting each other off");
  }

  /** Runs `job` after the current event and those that wait already. */
  post(job: () => void) {
    this.countStep();
    this.queue.push(job);
  }

  drain() {
    while (this.queue.length > 0) {
      const jobs = this.queue;
      this.queue = [];
      for (const job of jobs) job();
    }
  }

  /** Runs an object's handler now, if it has one. */
  fire({ table }: GameObject, event: string, ...args: LuaValue[]) {
    this.call(event, table.get(event), table, ...args);
  }

  call(label: string, handler: LuaValue, ...args: LuaValue[]) {
    if (!isTruthy(handler)) return;
    if (this.nesting >= MAX_NESTING) this.stop(`${label} keeps setting itself off`);
    try {
      this.enter(handler, args);
    } catch (error) {
      if (!(error instanceof LuaError) || error.kind !== "script") throw error;
      this.listener.failed(label, error);
    }
    if (!this.running) this.listener.ended();
  }

  /** Unlike a handler's, its errors end the game. */
  runTopLevel(main: LuaValue) {
    this.enter(main, []);
  }

  private enter(callee: LuaValue, args: LuaValue[]) {
    this.nesting++;
    try {
      this.lua.call(callee, ...args);
    } catch (error) {
      throw this.overrun ?? error;
    } finally {
      this.nesting--;
      this.entries++;
    }
    if (this.overrun) throw this.overrun;
  }

  private stop(reason: string): never {
    this.overrun = new LuaError(reason, "limit");
    throw this.overrun;
  }
}
