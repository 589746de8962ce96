module.exports = {
  presets: ['babel-preset-expo'],
  // Assigns `__esModule` instead of defining it, which saves bytecode in every module. The
  // key then appears in `Object.keys` of a namespace import.
  assumptions: { enumerableModuleMeta: true },
  // Drizzle's migration bundle imports each .sql file as a string.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
