// Node runs modern JavaScript as it is, so Sucrase has only to rewrite imports, JSX and
// libraries' types. That takes a small part of the time of React Native's Babel preset.
const fs = require('node:fs');
const path = require('node:path');
const createCacheKey = require('@jest/create-cache-key-function').default;
const sucrase = require('sucrase');

const getCacheKey = createCacheKey([
  __filename,
  require.resolve('../../package-lock.json'),
]);

// React Native's own files use Flow syntax that only Hermes's parser knows.
const withoutFlow = (source, filename) =>
  require('@babel/core').transformSync(source, {
    filename,
    configFile: false,
    babelrc: false,
    retainLines: true,
    comments: false,
    plugins: [
      'babel-plugin-syntax-hermes-parser',
      'babel-plugin-transform-flow-enums',
      '@babel/plugin-transform-flow-strip-types',
    ],
  }).code;

// Each line stays where it was, so stacks need no source map.
const compile = (source, file) =>
  sucrase.transform(
    source.includes('@flow') ? withoutFlow(source, file) : source,
    {
      transforms: [
        /\.tsx?$/.test(file) ? 'typescript' : 'flow',
        'jsx',
        'imports',
        'jest',
      ],
      disableESTransforms: true,
      jsxRuntime: 'automatic',
      production: true,
      filePath: file,
    },
  ).code;

// Jest keeps a cache for each project, though all of them compile a file alike.
const compileOnce = (source, file, options) => {
  const folder = path.join(options.config.cacheDirectory, 'compiled');
  const kept = path.join(folder, getCacheKey(source, file, options));
  if (fs.existsSync(kept)) {
    return {code: fs.readFileSync(kept, 'utf8')};
  }
  const code = compile(source, file);
  // Renamed into place, so that another worker never reads half of it.
  fs.mkdirSync(folder, {recursive: true});
  fs.writeFileSync(`${kept}.${process.pid}`, code);
  fs.renameSync(`${kept}.${process.pid}`, kept);
  return {code};
};

module.exports = {getCacheKey, process: compileOnce};
