// babel-jest with one cache for all projects. Jest keeps one for each, though iOS,
// Android and plain Node compile a file alike.
const fs = require('node:fs');
const path = require('node:path');
const babel = require('babel-jest').createTransformer();

const getCacheKey = (source, file, options) =>
  babel.getCacheKey(source, file, {...options, configString: ''});

const compile = (source, file, options) => {
  const folder = path.join(options.config.cacheDirectory, 'babel');
  const kept = path.join(folder, getCacheKey(source, file, options));
  if (fs.existsSync(kept)) {
    return JSON.parse(fs.readFileSync(kept, 'utf8'));
  }
  const {code, map} = babel.process(source, file, options);
  // Renamed into place, so that another worker never reads half of it.
  fs.mkdirSync(folder, {recursive: true});
  fs.writeFileSync(`${kept}.${process.pid}`, JSON.stringify({code, map}));
  fs.renameSync(`${kept}.${process.pid}`, kept);
  return {code, map};
};

module.exports = {canInstrument: true, getCacheKey, process: compile};
