const { createTransformer } = require('babel-jest');
const { transformSync } = require('esbuild');
const { hash } = require('node:crypto');
const { readFileSync } = require('node:fs');

const TOOLS = [__filename, require.resolve('../../../package-lock.json')].map((file) =>
  hash('sha1', readFileSync(file)),
);

const isOwn = (file) => !file.includes('node_modules');

/** Expo's Babel preset would take minutes over every file, so it gets those that esbuild cannot do. */
function needsBabel(source, file) {
  const workletOrWidget = /react-native-(reanimated|gesture-handler)|'widget';/;
  return /@flow|jest\.mock\(/.test(source) || (isOwn(file) && workletOrWidget.test(source));
}

const compiled = new Map();

exports.createTransformer = ({ platform }) => {
  const babel = createTransformer({
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', platform },
  });

  function compile(source, file, options) {
    if (needsBabel(source, file)) return babel.process(source, file, options);
    const loader = /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx';
    if (loader === 'jsx' && !/\b(import|export|EXPO_OS)\b/.test(source)) return { code: source };
    const { code } = transformSync(source, {
      loader,
      ...(isOwn(file) && { sourcefile: file, sourcemap: 'inline' }),
      // Expo's mocks play the native side, and need what Node has.
      ...(file.includes('/mocks/') && { banner: `const { Buffer } = require('node:buffer');` }),
      format: 'cjs',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    });
    return { code };
  }

  const getCacheKey = (source, file) =>
    hash('sha1', [TOOLS, file, source.includes('EXPO_OS') && platform, source].join());

  return {
    getCacheKey,
    process(source, file, options) {
      const key = getCacheKey(source, file);
      if (!compiled.has(key)) compiled.set(key, compile(source, file, options));
      return compiled.get(key);
    },
  };
};
