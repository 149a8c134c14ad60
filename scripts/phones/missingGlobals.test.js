import assert from 'node:assert/strict';
import {test} from 'node:test';
import {isGuarded} from './guardedUses.js';
import {missingGlobalsIn} from './missingGlobals.js';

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
  'typeof document': [],
  '(function (document) { document.title; })': [],
  'job.document': [],
};

for (const [code, expected] of Object.entries(CASES)) {
  test(`${code} needs ${expected[0] ?? 'nothing that a phone lacks'}`, () => {
    assert.deepEqual(
      missingGlobalsIn(code).map(use => use.name),
      expected,
    );
  });
}

test('a guarded use excuses one name in one library', () => {
  assert.ok(isGuarded({file: 'axios/dist/esm/axios.js', name: 'document'}));
  assert.ok(!isGuarded({file: 'axios/dist/esm/axios.js', name: 'Buffer'}));
  assert.ok(!isGuarded({file: '/app/src/App.js', name: 'document'}));
});
