import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {readTypedDecimal} from './typedNumbers.js';

test('numbers are read as people type them, in any locale', () => {
  const readings = {
    '1,250.00': '1250.00',
    '1.250,00': '1250.00',
    $80: '80',
    '123,00': '123.00',
    ' 1 250,5 ': '1250.5',
    '1\u202f250,5 €': '1250.5',
    "1'250.5": '1250.5',
    '1,23,456.7': '123456.7',
    '1,250,000': '1250000',
    '1,5': '1.5',
    '0,250': '0.250',
    '.5': '0.5',
    '5.': '5',
    '007': '7',
    '-$42.10': '-42.10',
    '−42,10': '-42.10',
    '8.25 %': '8.25',
    'USD 12': '12',
    '$80 usd': '80',
    'R$ 80,50': '80.50',
    '$-42.10': '-42.10',
    'Rs. 500': '500',
    '80,- €': '80',
    '١٢٣٫٥': '123.5',
    '８０': '80',
  };
  for (const [typed, value] of Object.entries(readings)) {
    for (const mark of ['.', ',', undefined]) {
      assert.equal(readTypedDecimal(typed, mark), value, typed);
    }
  }
});

test('a number that can be read two ways follows the decimal mark', () => {
  assert.equal(readTypedDecimal('1,250', '.'), '1250');
  assert.equal(readTypedDecimal('1,250', ','), '1.250');
  assert.equal(readTypedDecimal('1.250', ','), '1250');
  assert.equal(readTypedDecimal('1,250'), null);
});

test('what is not one number is never guessed at', () => {
  for (const typed of [
    '',
    '.',
    '1 2',
    '1.2.3',
    '1,2,3',
    '1e3',
    '5k',
    '1-2',
    '--1',
    '1/2',
    'ten',
    '12€50',
    '2%5',
    '50¢',
    '5k$',
    '2 DOZ',
  ]) {
    assert.equal(readTypedDecimal(typed, '.'), null, typed);
  }
});

test('an amount written by a locale reads back the same', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN');
  fc.assert(
    fc.property(fc.integer({min: 0, max: 1e11}), locales, (cents, locale) => {
      const typed = (cents / 100).toLocaleString(locale, {
        minimumFractionDigits: 2,
      });
      assert.equal(readTypedDecimal(typed), (cents / 100).toFixed(2));
    }),
    {seed: 1},
  );
});
