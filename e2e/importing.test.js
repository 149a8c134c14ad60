import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newOwner} from '../testing/api.js';
import {button, see} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {tapAndChoose} from '../testing/documentScreens.js';
import {csvOf, customerRows} from '../testing/imports.js';
import {waitFor} from '../testing/waitFor.js';

const rig = browserRig();

// Choosing the file in the system's picker.
const TAPS_OUTSIDE = 1;

test('from sign-up, 400 customers are in and found by search in at most 6 taps', async () => {
  const owner = await newOwner(rig.site);
  const page = await rig.openAs(owner);
  let taps = TAPS_OUTSIDE;
  const counted = control => ({
    tap: () => {
      taps += 1;
      return control.tap();
    },
  });

  await counted(button(page, 'Import a spreadsheet')).tap();
  // As Excel on Windows saves it, which costs the one question.
  await tapAndChoose(page, counted(button(page, 'Choose a file')), {
    name: 'Customers.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csvOf(customerRows(400)), 'latin1'),
  });
  await counted(button(page, 'English or Western European')).tap();
  await counted(button(page, 'Import 400 customers')).tap();
  await see(page, '400 customers imported');
  await counted(page.getByRole('searchbox')).tap();
  await page.keyboard.type('jose moss 398');
  await button(page, /^José Moss 398/).waitFor();
  assert.ok(taps <= 6, `${taps} taps`);

  // Rows are reused as a list scrolls, and must still be read from top to bottom.
  await page.getByRole('searchbox').fill('');
  const rows = button(page, /Moss \d/);
  await rows.nth(5).waitFor();
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 700);
  const tops = () =>
    rows.evaluateAll(all => all.map(row => row.getBoundingClientRect().top));
  await waitFor(async () => {
    const found = await tops();
    return (
      found.some(top => top < 0) &&
      found.every((top, at) => !at || top > found[at - 1])
    );
  }, 'rows in reading order');

  await page.goto('import');
  await button(page, 'Undo').tap();
  await button(page, 'Undo import').tap();
  await waitFor(async () => !(await owner.get('/customers')).items.length);
  await see(page, /^Undone$/);
});
