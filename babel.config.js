module.exports = (api) => {
  api.cache(true);
  return { presets: ["babel-preset-expo"], plugins: ["./scripts/babel-plugin-fengari.js"] };
};
