// Metro's transformer, but a module that never names Platform is compiled once for
// both phones. The bundles come out byte for byte the same.
const {hash} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const v8 = require('node:v8');
const metro = require('metro-transform-worker');

exports.getCacheKey = metro.getCacheKey;

exports.transform = async (config, root, file, data, options) => {
  const compile = () => metro.transform(config, root, file, data, options);
  if (options.type === 'asset' || /\bPlatform\b/.test(data)) {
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
