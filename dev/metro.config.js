const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// Expo's Fast Refresh server calls this, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

const config = getDefaultConfig(__dirname);
// Without the repository root, edits in src/ do not refresh.
config.watchFolders = [path.join(__dirname, '..')];
config.resolver.assetExts.push('wasm');

module.exports = config;
