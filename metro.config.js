const { getDefaultConfig } = require('@react-native/metro-config');
const { writeAnalysisWorklet } = require('./scripts/bundle/analysisWorklet');

// Runs once, so restart Metro after changing code that src/analysis imports.
writeAnalysisWorklet();

module.exports = getDefaultConfig(__dirname);
