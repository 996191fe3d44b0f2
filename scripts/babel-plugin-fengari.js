/**
 * fengari chooses between Node and the browser by `typeof process`. React Native defines `process`, and
 * Metro cannot resolve what the Node side requires, so this keeps only the browser side.
 */
module.exports = ({ types }) => {
  const isFengari = ({ filename }) => /node_modules[\\/]fengari[\\/]/.test(filename ?? "");
  const testsForProcess = (test) =>
    types.isBinaryExpression(test) &&
    types.isUnaryExpression(test.left, { operator: "typeof" }) &&
    types.isIdentifier(test.left.argument, { name: "process" });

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

  return {
    name: "fengari-browser-side",
    visitor: {
      Program(path, state) {
        if (isFengari(state)) path.traverse(keepBrowserSide);
      },
    },
  };
};
