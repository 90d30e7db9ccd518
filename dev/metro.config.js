const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The web build of expo-sqlite loads SQLite as a WebAssembly asset.
config.resolver.assetExts.push("wasm");

// The default list holds the workspaces only; src/ and assets/ are in the repository root.
config.watchFolders = [require("node:path").resolve(__dirname, "..")];

module.exports = config;
