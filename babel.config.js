module.exports = {
  presets: ['babel-preset-expo'],
  // Drizzle's migration bundle imports each .sql file as a string.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
