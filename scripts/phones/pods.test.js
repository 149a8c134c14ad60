import assert from 'node:assert/strict';
import {test} from 'node:test';
import {podFaults} from './pods.js';

test('a pod may need prebuilt React Native and linked pods, and nothing else', () => {
  const resizer = `
    s.ios.framework = 'AssetsLibrary', 'MobileCoreServices'
    s.dependency "React-Codegen"
    s.dependency "RCT-Folly"
    s.dependency "ReactCommon/turbomodule/core"
    s.dependency 'RNSVG/common'
    # s.dependency "Gone"
    add_dependency(s, "React-FabricComponents")
    add_dependency(s, "glog")
    s.dependency 'openiap', '1.0'
  `;
  assert.deepEqual(podFaults(new Map(Object.entries({resizer, RNSVG: ''}))), [
    'resizer needs React-Codegen, which nothing here provides.',
    'resizer needs RCT-Folly, which nothing here provides.',
    'resizer needs glog, which nothing here provides.',
    'resizer needs openiap, which nothing here provides.',
    'resizer links AssetsLibrary, which iOS has dropped.',
  ]);
});
