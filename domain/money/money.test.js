import assert from 'node:assert/strict';
import {test} from 'node:test';
import {toAmount} from './money.js';

test('an amount rounds half away from zero, and zero has no sign', () => {
  assert.deepEqual(
    ['1.005', '-1.005', '9.995', '0.004', '-0.004', '-0', '-0.005', 12].map(
      toAmount,
    ),
    ['1.01', '-1.01', '10.00', '0.00', '0.00', '0.00', '-0.01', '12.00'],
  );
});
