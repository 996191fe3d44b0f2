/** Prepares fengari for the app's bundle. Under plain Node it runs the same without this, only slower. */
const { OpCodesI } = require("fengari/src/lopcodes.js");

/** The interpreter's hottest functions. They only ever see our cells (src/lib/lua/vm/cell.ts). */
const HOT_FUNCTIONS = ["luaV_execute", "luaV_gettable", "settable", "luaV_lessthan", "luaV_lessequal"];

/** What the one-line functions that they call come to. `$0` is a method's object, and `$1` the first argument. */
const INLINED = new Map(
  Object.entries({
    RA: "$2 + $3.A",
    RB: "$2 + $3.B",
    RKB: "$4.B & 256 ? $3[$4.B - 256] : $1.stack[$2 + $4.B]",
    RKC: "$4.C & 256 ? $3[$4.C - 256] : $1.stack[$2 + $4.C]",
    adjust_top: "$1.top = $2",
    l_isfalse: "$0.value === undefined || $0.value === false",
    lua_assert: "undefined",
    setfltvalue: "$0.value = $1",
    setobj2s: "$1.stack[$2].value = $3.value",
    setobjs2s: "$1.stack[$2].value = $1.stack[$3].value",
    tonumber: "typeof $1.value === 'number' ? $1.value : tonumber($1)",
    ttisinteger: "false",
    ttisnil: "$0.value === undefined",
    ttisnumber: "typeof $0.value === 'number'",
    ttistable: "typeof $0.value === 'object' && $0.value.kind === 'table'",
  }),
);

module.exports = ({ template, types }) => {
  const isFengari = ({ filename }) => /node_modules[\\/]fengari[\\/]/.test(filename ?? "");
  const testsForProcess = (test) =>
    types.isBinaryExpression(test) &&
    types.isUnaryExpression(test.left, { operator: "typeof" }) &&
    types.isIdentifier(test.left.argument, { name: "process" });

  // fengari chooses between Node and the browser by `typeof process`. React Native defines `process`, and
  // Metro cannot resolve what the Node side requires.
  const keepBrowserSide = {
    IfStatement(path) {
      const { test, consequent, alternate } = path.node;
      if (!testsForProcess(test)) return;
      const browserSide = test.operator === "===" ? consequent : alternate;
      if (browserSide) path.replaceWith(browserSide);
      else path.remove();
    },
    MemberExpression(path) {
      if (path.matchesPattern("process.env.FENGARICONF")) path.replaceWith(types.nullLiteral());
    },
  };

  // Hermes has no JIT: it makes every call, and tries the cases of a switch in turn unless they are literals.
  const speedUp = {
    SwitchCase({ node }) {
      if (node.test?.name in OpCodesI) node.test = types.numericLiteral(OpCodesI[node.test.name]);
    },
    CallExpression: {
      exit(path) {
        const { callee } = path.node;
        const code = INLINED.get((callee.property ?? callee).name);
        if (!code) return;
        const operands = [callee.object, ...path.node.arguments];
        const holes = Object.fromEntries(
          (code.match(/\$\d/g) ?? []).map((hole) => [hole, operands[hole[1]]]),
        );
        path.replaceWith(template.expression(code, { placeholderPattern: /^\$\d$/ })(holes));
        path.skip();
      },
    },
  };

  return {
    name: "fengari",
    visitor: {
      Program(path, state) {
        if (!isFengari(state)) return;
        path.traverse(keepBrowserSide);
        if (!/lvm\.js$/.test(state.filename)) return;
        for (const name of HOT_FUNCTIONS) path.scope.getBinding(name).path.traverse(speedUp);
      },
    },
  };
};
