import type { HostFunction, LuaState, LuaTable, LuaValue } from "@/src/lib/lua/lua.types";
import { isTable } from "../lua-values";

export type Functions = Record<string, HostFunction>;

/** Fills a table with host functions. Saves know each as `owner.key`, so neither may be renamed. */
export function addFunctions(lua: LuaState, table: LuaTable, owner: string, functions: Functions) {
  for (const [key, body] of Object.entries(functions))
    table.set(key, lua.hostFunction(`${owner}.${key}`, body));
}

export function defineTable(lua: LuaState, name: string, functions: Functions): LuaTable {
  const table = lua.builtinTable(name);
  addFunctions(lua, table, name, functions);
  return table;
}

interface ClassDefinition {
  construct(metatable: LuaTable, ...args: LuaValue[]): LuaValue;
  /** By default, whatever has the class's metatable. */
  made?(value: LuaValue): boolean;
  methods?: Functions;
  metamethods?: Functions;
}

/** Adds a callable class to the Wherigo module. */
export function defineClass(lua: LuaState, wherigo: LuaTable, name: string, definition: ClassDefinition) {
  const path = `Wherigo.${name}`;
  const metatable = defineTable(lua, `${path}.instance`, {
    __tostring: () => `a ${name} instance`,
    ...definition.metamethods,
  });
  const made = definition.made ?? ((value) => isTable(value) && value.metatable === metatable);
  const table = defineTable(lua, path, {
    // Called with a colon or with a dot.
    made: (...args) => made(args.at(-1)),
    ...definition.methods,
  });
  table.metatable = defineTable(lua, `${path}.class`, {
    __call: (_class, ...args) => definition.construct(metatable, ...args),
  });
  wherigo.set(name, table);
  return { table, metatable };
}
