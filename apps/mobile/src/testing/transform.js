const { extname } = require('node:path');

const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

const NEEDS_BABEL = /from ['"]react-native-reanimated['"]|process\.env\.EXPO_OS/;
const IS_TEST = /\.test\.tsx?$|\/testing\//;
const PARSERS = {
  '.ts': { syntax: 'typescript' },
  '.tsx': { syntax: 'typescript', tsx: true },
  '.js': { syntax: 'flow', jsx: true, all: true, components: true, enums: true },
};

const swcFor = (path) =>
  swcJest.createTransformer({
    jsc: {
      parser: PARSERS[extname(path)],
      transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false },
    },
    // As under Metro, a module of the app runs when it is first used.
    module: { lazy: !IS_TEST.test(path) && { patterns: ['.'] } },
  });

/** Babel takes minutes over React Native, so it gets only the files that need its plugins. */
exports.createTransformer = (babelOptions) => {
  const babel = babelJest.createTransformer(babelOptions);
  const compilerOf = (source, path) => (NEEDS_BABEL.test(source) ? babel : swcFor(path));
  return {
    process: (...file) => compilerOf(...file).process(...file),
    getCacheKey: (...file) => compilerOf(...file).getCacheKey(...file),
  };
};
