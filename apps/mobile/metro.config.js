const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const core = path.resolve(__dirname, '../../core');

const config = {
  watchFolders: [core],
  resolver: {
    resolveRequest(context, name, platform) {
      if (name.startsWith('@core/')) {
        return context.resolveRequest(context, path.join(core, name.slice('@core/'.length)), platform);
      }
      // core/ takes its packages from this app, not from the server's install, so the bundle has one zod.
      const isPackageOfCore = context.originModulePath.startsWith(core) && !name.startsWith('.');
      const origin = isPackageOfCore ? { ...context, originModulePath: __filename } : context;
      return context.resolveRequest(origin, name, platform);
    },
  },
};

module.exports = withNativeWind(mergeConfig(getDefaultConfig(__dirname), config), {
  input: './global.css',
  inlineRem: 16,
});
