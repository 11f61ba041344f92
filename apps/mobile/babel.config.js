module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod uses `export * as`. NativeWind's preset already brings the worklets plugin.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
