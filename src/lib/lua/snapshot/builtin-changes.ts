import type { LuaValue } from "../lua.types";
import type { Runtime } from "../runtime";
import { Native } from "../vm/functions";
import type { Table } from "../vm/table";

interface Changes {
  name: string;
  /** Keys and values in turn. Set in this order, they also give the fields their order. */
  fields: LuaValue[];
  hasNewMetatable: boolean;
}

/** Notes what the built-in tables hold now, and gives a function that tells how they have changed since. */
export function watchBuiltins(runtime: Runtime): () => Map<Table, Changes> {
  const builtins = new Set<LuaValue>(runtime.builtins.values());
  /** A plain table may have changed inside, so it is saved even where the host put it. */
  const isSameInEveryState = (value: LuaValue) =>
    typeof value !== "object" || value instanceof Native || builtins.has(value);

  const originals = [...runtime.builtins]
    .sort(([left], [right]) => (left < right ? -1 : 1))
    .map(([name, table]) => ({
      name,
      table,
      metatable: table.metatable,
      fields: new Map(table.liveFields().map(({ key, value }, position) => [key, { value, position }])),
    }));

  function changesOf({ name, table, metatable, fields: original }: (typeof originals)[number]): Changes {
    const written: LuaValue[] = [];
    const inPlace = new Set<LuaValue>();
    let lastPosition = -1;
    for (const { key, value } of table.liveFields()) {
      const before = original.get(key);
      if (before && before.position > lastPosition) {
        lastPosition = before.position;
        inPlace.add(key);
        if (Object.is(value, before.value) && isSameInEveryState(value)) continue;
      } else lastPosition = Infinity;
      written.push(key, value);
    }
    const removed = [...original.keys()].filter((key) => !inPlace.has(key));
    return {
      name,
      fields: removed.flatMap((key): LuaValue[] => [key, undefined]).concat(written),
      hasNewMetatable: table.metatable !== metatable || !isSameInEveryState(metatable),
    };
  }

  return () => new Map(originals.map((original) => [original.table, changesOf(original)]));
}

export type BuiltinChanges = ReturnType<ReturnType<typeof watchBuiltins>>;
