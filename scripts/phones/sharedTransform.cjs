// Metro's transformer, but a module that does not ask for its platform is compiled
// once for both phones, and no source map is kept.
const {hash} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const v8 = require('node:v8');
const metro = require('metro-transform-worker');

exports.getCacheKey = metro.getCacheKey;

// Metro inlines Platform.OS and Platform.select.
const asksForPlatform = source =>
  /\bPlatform\b/.test(source) && /\b(OS|select)\b/.test(source);

const withoutMaps = result => ({
  ...result,
  output: result.output.map(({type, data}) => ({
    type,
    data: {...data, map: [], functionMap: null},
  })),
});

exports.transform = async (config, root, file, data, options) => {
  const compile = () =>
    metro.transform(config, root, file, data, options).then(withoutMaps);
  if (options.type === 'asset' || asksForPlatform(data)) {
    return compile();
  }
  const key = hash('sha256', `${file}\n${options.type}`);
  const kept = path.join(process.env.SHARED_TRANSFORMS, key);
  if (fs.existsSync(kept)) {
    return v8.deserialize(fs.readFileSync(kept));
  }
  const result = await compile();
  fs.writeFileSync(kept, v8.serialize(result));
  return result;
};
