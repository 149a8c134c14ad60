// Opens every link in the route table as each role, and while read-only.
// A route that is missing from LINKS fails the first test.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import {test} from 'node:test';
import {newMember, subscribe} from '../testing/api.js';
import {sharedPdf} from '../testing/billingScreens.js';
import {browserRig, button} from '../testing/browser.js';
import {THIS_MORNING} from '../testing/crew.js';
import {follow, fillBusiness, LINKS, ROUTES} from '../testing/everyScreen.js';
import {editControlsOn} from '../testing/teamScreens.js';

const rig = browserRig({startAt: THIS_MORNING});

const FEATURES = new URL('../src/routes/features/', import.meta.url);

test('every route has a link', () => {
  const paths = fs.readdirSync(FEATURES).flatMap(file => {
    const source = fs.readFileSync(new URL(file, FEATURES), 'utf8');
    return [...source.matchAll(/path: '(.+?)'/g)].map(([, path]) => path);
  });
  assert.deepEqual(paths.sort(), ROUTES.map(({path}) => path).sort());
});

test('a link opens only for the roles that may see it', async () => {
  const {owner, ann, links} = await fillBusiness(rig.site);
  const page = await rig.openAs(ann);
  for (const {link, role} of links) {
    const outline = await follow(page, link);
    const barred = outline.includes('Not available for your role');
    assert.equal(barred, role !== 'technician', link);
    assert.doesNotMatch(outline, /777\.00/, link);
  }

  const office = await rig.openAs(await newMember(rig.site, owner, 'manager'));
  assert.match(await follow(office, 'team'), /Invite someone/);
  assert.equal(await button(office, /Olive Owner|See plans/).count(), 0);
  for (const link of LINKS.owner.views) {
    assert.match(await follow(office, link), /Not available for your role/);
  }
});

test('read-only leaves no form or edit control, and still shares a PDF', async () => {
  const {owner, invoice, links} = await fillBusiness(rig.site);
  await subscribe(owner, {state: 'expired'});
  const page = await rig.openAs(owner);
  for (const {link, isForm} of links) {
    const outline = await follow(page, link);
    assert.equal(outline.includes('Changes are not available'), !!isForm, link);
    assert.deepEqual(await editControlsOn(page), [], link);
  }
  await follow(page, `invoices/${invoice.id}`);
  assert.match((await sharedPdf(page)).name, /INV-0001/);
});
