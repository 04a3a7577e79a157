const { getDefaultConfig } = require('expo/metro-config');
const shipped = require('../../Frontend/metro.config.cjs');

const config = getDefaultConfig(__dirname);
// What is previewed and tested is compiled as the app that ships.
config.transformer.getTransformOptions = shipped.transformer.getTransformOptions;
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
