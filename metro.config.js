const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
// A module is evaluated when first used, so the start does not pay for every screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Only `npm run bench` sets this, to build the reader that it compares ours with.
if (process.env.BENCH_BASELINE === '1') {
  const reader = path.join(__dirname, 'src/components/reader/text-view.tsx');
  const baseline = path.join(__dirname, 'scripts/bench/baseline-text-view.tsx');
  config.resolver.resolveRequest = (context, name, platform) => {
    const found = context.resolveRequest(context, name, platform);
    return found.filePath === reader ? { ...found, filePath: baseline } : found;
  };
}

module.exports = config;
