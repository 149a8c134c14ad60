import assert from 'node:assert/strict';
import {test} from 'node:test';
import {countryOfBusiness, toE164} from '../contacts/phoneNumbers.js';
import {currencyOfCountry} from '../money/currencies.js';
import {countryOfZone, zonesAround} from './zones.js';

test('a shared or renamed zone suggests the currency of its own city', () => {
  for (const [zone, currency] of Object.entries({
    'America/Phoenix': 'USD',
    'America/Puerto_Rico': 'USD',
    'America/Toronto': 'CAD',
    'Pacific/Auckland': 'NZD',
    'Africa/Johannesburg': 'ZAR',
    'Asia/Tokyo': 'JPY',
    'Asia/Calcutta': 'INR',
    'Europe/Helsinki': 'EUR',
    'Europe/Kiev': 'UAH',
    'Europe/London': 'GBP',
  })) {
    assert.equal(currencyOfCountry(countryOfZone(zone)), currency, zone);
  }
});

test("the choice of zones starts in the business's country, and has no older names", () => {
  const zones = zonesAround('America/Chicago');
  assert.deepEqual(zones.slice(0, 3), [
    'America/Chicago',
    'America/New_York',
    'America/Denver',
  ]);
  assert.ok(zones.includes('Asia/Kolkata') && !zones.includes('Asia/Calcutta'));
  assert.equal(zonesAround('UTC').length, zones.length);
});

test("an Auckland business reads its customers' numbers as New Zealand's", () => {
  const country = countryOfBusiness({
    phone: '09 555 0100',
    timeZone: 'Pacific/Auckland',
  });
  assert.equal(toE164('021 555 0199', country), '+64215550199');
});

test('a change of time zone moves a business only where its number is real there alone', () => {
  const inLondon = phone =>
    countryOfBusiness({phone, country: 'US', timeZone: 'Europe/London'});
  assert.equal(inLondon('(207) 946-0123'), 'US');
  assert.equal(inLondon('555-0100'), 'US');
  assert.equal(inLondon('020 7946 0123'), 'GB');
});
