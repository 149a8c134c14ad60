import assert from 'node:assert/strict';
import {test} from 'node:test';
import {isGuarded} from './guardedUses.js';
import {missingGlobalsByFile, missingGlobalsIn} from './missingGlobals.js';

const CASES = {
  'Buffer.from(text)': ['Buffer'],
  'new TextDecoder()': ['TextDecoder'],
  'structuredClone(job)': ['structuredClone'],
  'crypto.randomUUID()': ['crypto'],
  'globalThis.crypto.subtle': ['crypto'],
  '(function (global) { global.localStorage.clear(); })': ['localStorage'],
  'window.document.title': ['document'],
  'new Intl.RelativeTimeFormat()': ['Intl.RelativeTimeFormat'],
  'AbortSignal.timeout(5)': ['AbortSignal.timeout'],
  'new Intl.NumberFormat()': [],
  'crypto.getRandomValues(bytes)': [],
  'typeof document.body': ['document'],
  'globalThis?.localStorage': ['localStorage'],
  'typeof document': [],
  'typeof window.document': [],
  '(function (document) { document.title; })': [],
  'job.document': [],
};

for (const [code, expected] of Object.entries(CASES)) {
  test(`${code} needs ${expected[0] ?? 'nothing that a phone lacks'}`, () => {
    assert.deepEqual(missingGlobalsIn(code), expected);
  });
}

test('a use is traced to its module', () => {
  const bundle = [
    'print();',
    '__d(function (global) {\nBuffer; Buffer;\n},"node_modules/a/b.js",[]);',
    '__d(function (global) {\nglobal.document;\n},"src/App.js",["x.js"]);',
    '__r("src/App.js");',
  ].join('\n');
  assert.deepEqual(missingGlobalsByFile(bundle), [
    {name: 'print', file: 'polyfills'},
    {name: 'Buffer', file: 'a/b.js'},
    {name: 'document', file: 'src/App.js'},
  ]);
});

test('a guarded use excuses one name in one library', () => {
  assert.ok(isGuarded({file: 'axios/dist/esm/axios.js', name: 'document'}));
  assert.ok(!isGuarded({file: 'axios/dist/esm/axios.js', name: 'Buffer'}));
  assert.ok(!isGuarded({file: '/app/src/App.js', name: 'document'}));
});
