const { getDefaultConfig } = require("expo/metro-config");
const escapeRegExp = require("lodash/escapeRegExp");
const path = require("node:path");

const repositoryRoot = path.resolve(__dirname, "..");
const config = getDefaultConfig(__dirname);

// The web build of expo-sqlite loads SQLite as a WebAssembly asset.
config.resolver.assetExts.push("wasm");

// The default list holds the workspaces only; src/ and assets/ are in the repository root.
config.watchFolders = [repositoryRoot];

// A new PNG in a watched directory triggers a refresh, whose indicator would be in the next capture.
const screenshotDirectory = new RegExp(
  `^${escapeRegExp(path.join(repositoryRoot, "screenshots"))}`,
);
config.resolver.blockList = [config.resolver.blockList, screenshotDirectory].flat();

module.exports = config;
