const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");
const path = require("node:path");

// Metro's reload calls this, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, "..")];
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push("wasm");

module.exports = withNativeWind(config, { input: "../global.css", inlineRem: 16 });
