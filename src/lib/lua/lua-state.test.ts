import { readFileSync } from "node:fs";
import { join } from "node:path";
import { LuaError } from "./lua-error";
import { FIXTURES, NOW, chunkOf, failureOf, openLua, printedBy } from "./testing/run-lua";

test.each(["language", "library", "strings"])("%s.print.lua prints what lua5.1 prints", (name) => {
  const expected = readFileSync(join(FIXTURES, `${name}.print.txt`), "latin1");
  expect(printedBy(chunkOf(`${name}.print`))).toEqual(expected.slice(0, -1).split("\n"));
});

describe("the host", () => {
  test("passes values both ways, and a table keeps its identity", () => {
    const { lua, run } = openLua();
    const table = lua.newTable();
    const values = [undefined, true, 1.5, "\xe4\0", table, lua.main];
    const results = run("return ...", ...values);
    expect(results).toHaveLength(values.length);
    results.forEach((result, index) => expect(result).toBe(values[index]));
  });

  test("reads and writes tables past their metatables, in pairs order", () => {
    const { run } = openLua();
    const [table] = run(
      "return setmetatable({ z = 1, a = 2, [9] = 3, [5] = 4, 'first' }, { __index = error })",
    );
    table.set(2, "second");
    table.set("z", undefined);
    table.set("z", 5);
    expect(table.get("absent")).toBeUndefined();
    expect(table.length()).toBe(2);
    expect(table.entries().map(([key]) => key)).toEqual([1, 2, 5, 9, "a", "z"]);
  });

  test("gives functions that return any number of values, call back and raise", () => {
    const { run } = openLua(undefined, (lua) => {
      const module = lua.builtinTable("Host");
      const add = (name, body) => module.set(name, lua.hostFunction(`Host.${name}`, body));
      add("twice", (callback, value) => lua.call(callback, ...lua.call(callback, value)));
      add("reverse", (...values) => values.reverse());
      add("refuse", () => {
        throw new LuaError("no");
      });
      lua.addModule("Host", module);
    });
    expect(run("return require('Host').twice(function(n) return n * 3 end, 2)")).toEqual([18]);
    expect(run("return Host.reverse(1, nil, 3, 4, 5)")).toEqual([5, 4, 3, undefined, 1]);
    expect(run("return pcall(function() Host.refuse() end)")).toEqual([false, "test:1: no"]);
  });

  test("gets a script error, after which the state still works", () => {
    const { run } = openLua();
    expect(failureOf(() => run("error({})"))).toMatchObject({
      kind: "script",
      message: "(error object is a table value)",
    });
    expect(run("return 1 + 1")).toEqual([2]);
  });

  test("gets its own bug as a fault, which the script never sees", () => {
    const { lua, run } = openLua();
    const broken = lua.hostFunction("broken", () => JSON.parse("{"));
    expect(failureOf(() => run("pcall(...) reached = true", broken))?.kind).toBe("fault");
    expect(lua.globals.get("reached")).toBeUndefined();
  });

  test("converts as Lua does", () => {
    const { lua, run } = openLua();
    const [named] = run("return setmetatable({}, { __tostring = function() return 'named' end })");
    expect([undefined, 1e15, named].map(lua.toText)).toEqual(["nil", "1e+15", "named"]);
    expect([" 0x10 ", "1,5", true].map(lua.toNumber)).toEqual([16, undefined, undefined]);
  });

  test("gives the time", () => {
    expect(openLua().run("return os.time(), os.date('!%F %R')")).toEqual([NOW / 1000, "2027-01-06 12:00"]);
  });

  test("cannot use a name twice", () => {
    expect(() => openLua().lua.hostFunction("print", () => {})).toThrow("is taken");
  });
});

test("states share nothing", () => {
  openLua().run("string.upper = nil shared = 1");
  expect(openLua().run("return ('a'):upper(), shared")).toEqual(["A", undefined]);
});

test("loadstring takes compiled code too", () => {
  const code = Buffer.from(chunkOf("game")).toString("latin1");
  expect(openLua().run("loadstring(...)() return (report())", code)).toEqual([1]);
});

test("a script reaches these functions and no others, under names that saves depend on", () => {
  const { lua, run } = openLua();
  const names = new Set();
  const seen = new Set();
  const visit = (value) => {
    if (typeof value !== "object" || seen.has(value)) return;
    seen.add(value);
    if (value.kind === "function") names.add(value.name);
    else [value.metatable, ...value.entries().flat()].forEach(visit);
  };
  [lua.globals, ...run("return getmetatable(''), ipairs({}), (string.gmatch('', ''))")].forEach(visit);

  const within = (library, list) => list.split(" ").map((name) => `${library}.${name}`);
  expect([...names].sort()).toEqual(
    [
      ..."assert collectgarbage error gcinfo getfenv getmetatable ipairs ipairs.next loadstring next".split(
        " ",
      ),
      ..."pairs pcall print rawequal rawget rawset require select setfenv setmetatable tonumber".split(" "),
      ..."tostring type unpack xpcall".split(" "),
      ...within("coroutine", "create resume running status wrap yield"),
      ...within("math", "abs acos asin atan atan2 ceil cos cosh deg exp floor fmod frexp ldexp log log10"),
      ...within("math", "max min modf pow rad random randomseed sin sinh sqrt tan tanh"),
      ...within("os", "clock date difftime time"),
      ...within(
        "string",
        "byte char find format gmatch gmatch.next gsub len lower match rep reverse sub upper",
      ),
      ...within("table", "concat foreach foreachi getn insert maxn remove sort"),
    ].sort(),
  );
});

test.each(["io", "debug", "package", "fs", "fengari", "__proto__"])("require(%j) finds nothing", (name) => {
  expect(failureOf(() => openLua().run("require(...)", name))?.message).toContain("not found");
});
