// Opens every link in the route table as each role, and while read-only.
// A route that is missing from LINKS fails the first test.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import {test} from 'node:test';
import {newMember, sentInvoice, subscribe} from '../testing/api.js';
import {sharedPdf} from '../testing/billingScreens.js';
import {browserRig, button} from '../testing/browser.js';
import {newCrew, THIS_MORNING} from '../testing/crew.js';
import {plainPicture} from '../testing/pictures.js';
import {editControlsOn} from '../testing/teamScreens.js';
import {newDocument} from '../testing/uploads.js';

const rig = browserRig({startAt: THIS_MORNING});

// By the lowest role that may open them. A form does not open while read-only.
const LINKS = {
  technician: {
    views: [
      'dashboard',
      'schedule',
      'jobs',
      'jobs/:id',
      'documents/:id',
      'other-expenses',
      'time',
      'uploads',
      'unsent',
      'settings',
    ],
    forms: [
      'document-form/:id?',
      'expense-form/:id?',
      'photo-job',
      'time-entry/:id?',
    ],
  },
  manager: {
    views: [
      'customers',
      'customers/:id',
      'customer-documents/:id',
      'invoices',
      'invoices/:id',
      'figures/:name',
      'projected-profit',
      'reports',
      'team',
    ],
    forms: [
      'customer-form/:id?',
      'job-form/:id?',
      'job-pin/:id',
      'visit-form/:id?',
      'invoice-editor/:id?',
      'invoices/:invoiceId/payment/:id?',
      'business-details',
    ],
  },
  owner: {views: ['subscription'], forms: []},
};

const JOB_TABS = ['schedule', 'time', 'documents', 'costs', 'billing'];
const FEATURES = new URL('../src/routes/features/', import.meta.url);

const ROUTES = Object.entries(LINKS).flatMap(([role, {views, forms}]) =>
  [...views, ...forms].map(path => ({
    path,
    role,
    isForm: forms.includes(path),
  })),
);

// A business with one of everything, and each route's link into it.
const furnish = async () => {
  const {owner, ann, book} = await newCrew(rig.site);
  const {jobId, startAt, endAt} = await book('Boiler', ann, '08:00');
  const job = await owner.patch(`/jobs/${jobId}`, {quotedAmount: 777});
  const date = startAt.slice(0, 10);
  const invoice = await sentInvoice(owner, jobId, 777);
  const draft = await owner.post('/invoices', {jobId, lines: invoice.lines});
  await owner.post('/payments', {
    invoiceId: invoice.id,
    amount: 5,
    date,
    method: 'cash',
  });
  await ann.post('/time-entries', {jobId, startAt, endAt});
  await ann.post('/expenses', {amount: 9, category: 'fuel', date});
  const document = await newDocument(
    ann,
    {jobId, kind: 'receipt', expense: {amount: 8, category: 'fuel'}},
    await plainPicture('gray'),
  );
  const ids = {
    job: jobId,
    customer: job.customerId,
    invoice: invoice.id,
    document: document.id,
    figure: 'unpaid',
  };
  const linkTo = path =>
    path
      .replace('/:id?', '')
      .replace(/:\w+/, () => ids[path.match(/^\w+?(?=s?\b)/)]);
  const links = [
    ...ROUTES.map(route => ({...route, link: linkTo(route.path)})),
    ...JOB_TABS.map(tab => ({
      role: tab === 'billing' ? 'manager' : 'technician',
      link: `jobs/${jobId}?tab=${tab}`,
    })),
    {role: 'manager', link: `invoices/${draft.id}`},
  ];
  return {owner, ann, invoice, links};
};

// Follows a link without loading the app again, and gives the screen's outline.
// It goes by way of a dead link, so that the last screen is not taken for this one.
const follow = async (page, link) => {
  const go = to =>
    page.evaluate(
      `history.pushState(null, '', '/app/${to}'); dispatchEvent(new PopStateEvent('popstate'))`,
    );
  const deadEnd = page.getByText('This link leads nowhere');
  await go('nowhere');
  await deadEnd.waitFor();
  await go(link);
  await deadEnd.waitFor({state: 'hidden'});
  await page.getByRole('heading').first().waitFor();
  const outline = await page.locator('body').ariaSnapshot();
  assert.doesNotMatch(outline, /went wrong/, link);
  return outline;
};

test('every route is listed here', () => {
  const paths = fs.readdirSync(FEATURES).flatMap(file => {
    const source = fs.readFileSync(new URL(file, FEATURES), 'utf8');
    return [...source.matchAll(/path: '(.+?)'/g)].map(([, path]) => path);
  });
  assert.deepEqual(paths.sort(), ROUTES.map(({path}) => path).sort());
});

test('a link opens only for the roles that may see it', async () => {
  const {owner, ann, links} = await furnish();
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
  const {owner, invoice, links} = await furnish();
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
