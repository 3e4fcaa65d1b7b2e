// For libraries that need no more than their types and imports rewritten, which esbuild does far sooner than Babel.
const { transformSync } = require('esbuild');

exports.process = (source, file, { transformerConfig: { platform } }) => transformSync(source, {
  loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx',
  jsx: 'automatic',
  format: 'cjs',
  define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
});
