// babel-preset-expo adds the worklets plugin, and the React Compiler when
// `experiments.reactCompiler` is set in the app config.
module.exports = (api) => {
  api.cache(true);
  return { presets: ['babel-preset-expo'] };
};
