const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A phone's bundle holds every screen, so each module is evaluated on first use. The web build
// splits those screens into a chunk instead, and evaluates it before the first tap.
config.transformer.getTransformOptions = async (_entryFiles, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform !== 'web' },
});

module.exports = config;
