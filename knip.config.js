module.exports = {
  entry: [
    // Metro picks these in place of their phone twins.
    "{app,src}/**/*.web.{ts,tsx}",
    "**/*.test.{ts,tsx}",
    "bench/**/*.bench.ts",
    "bench/playwright.config.ts",
    "scripts/serve.ts",
    "bench/empty-app/index.js",
    "metro.config.js",
  ],
  ignoreExportsUsedInFile: { interface: true, type: true },
};
