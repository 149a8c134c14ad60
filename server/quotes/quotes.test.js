import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {DAY_MS} from '../../domain/calendar/calendar.js';
import {
  depositInvoiceFor,
  invoiceFromQuotes,
} from '../../domain/quotes/invoiceStart.js';
import {clientFor, newJob, newOwner, subscribe} from '../../testing/api.js';
import {mailsTo} from '../../testing/mailbox.js';
import {pdfText} from '../../testing/pdfText.js';
import {emailedQuote, QUOTE_LINES, sentQuote} from '../../testing/quotes.js';
import {startTestServer} from '../../testing/server.js';
import {waitFor} from '../../testing/waitFor.js';

let site, owner;
before(async () => {
  site = await startTestServer({startAt: '2027-03-09T15:00:00.000Z'});
  owner = await newOwner(site);
  await subscribe(owner);
});
after(() => site.stop());

const quotedOn = async ({id}) => (await owner.get(`/jobs/${id}`)).quotedAmount;
const stored = ({id}) => owner.get(`/quotes/${id}`);
const mark = ({id}, verb, body) => owner.post(`/quotes/${id}/${verb}`, body);
const lineOf = unitPrice => [{description: 'Extra', qty: 1, unitPrice}];
const textOfPdf = async (user, url) =>
  pdfText(
    (await user.send('GET', url, undefined, {}, {responseType: 'arraybuffer'}))
      .body,
  );

test('sending numbers and freezes a quote, and only accepted ones make the price of the job', async () => {
  const job = await newJob(owner, {quotedAmount: 5});
  const first = await sentQuote(owner, job.id, {discountPct: 10});
  assert.deepEqual(
    [first.number, first.status, first.total, first.validUntil],
    ['Q-0001', 'sent', '1041.75', '2027-04-08'],
  );
  assert.equal((await mark(first, 'send')).number, 'Q-0001');
  for (const method of ['PATCH', 'DELETE']) {
    const {status} = await owner.send(method, `/quotes/${first.id}`, {});
    assert.equal(status, 422);
  }
  const extra = await sentQuote(owner, job.id, {lines: lineOf(200)});
  assert.deepEqual([extra.number, await quotedOn(job)], ['Q-0002', '5.00']);

  await mark(first, 'accept');
  await mark(extra, 'accept');
  assert.equal(await quotedOn(job), '1167.50');
  await mark(extra, 'decline');
  const {quotedAmount, status} = await owner.get(`/jobs/${job.id}`);
  assert.deepEqual([quotedAmount, status], ['967.50', 'lead']);
});

test('a draft says what is wrong with its deposit or its expiry', async () => {
  const body = {jobId: (await newJob(owner)).id, lines: QUOTE_LINES};
  for (const wrong of [
    {depositAmount: '1157.51'},
    {depositAmount: 1, depositPct: 1},
  ]) {
    const answer = await owner.send('POST', '/quotes', {...body, ...wrong});
    assert.deepEqual(Object.keys(answer.body.fields), ['depositAmount']);
  }
  const draft = await owner.post('/quotes', {...body, depositPct: 30});
  assert.equal(draft.deposit, '347.25');
  const edit = {depositAmount: '$500', validUntil: '2027-03-08'};
  const edited = await owner.patch(`/quotes/${draft.id}`, edit);
  assert.deepEqual([edited.deposit, edited.depositPct], ['500.00', null]);
  await assert.rejects(mark(draft, 'send'), /validUntil.*has passed/);
  await assert.rejects(mark(draft, 'accept'), {code: 'bad_status_move'});
});

test('opening a link changes nothing, and accepting twice accepts once', async () => {
  const name = '<b>x</b> O\'Neil "Pipes"';
  const {quote, job, link, token, email, say} = await emailedQuote(
    site,
    owner,
    {notes: '<script>alert(1)</script>', depositPct: 30},
    name,
  );
  const guest = clientFor(site);
  const page = await guest.send('GET', `${link}&answer=accepted&name=Bot`);
  assert.match(page.body, /\$1,157\.50[^]*\$347\.25[^]*Accept quote/);
  assert.doesNotMatch(page.body, /<script|<b>x/);
  assert.ok(page.body.length < 10000);
  assert.match(await textOfPdf(guest, `/quote/pdf?token=${token}`), /Permit/);
  assert.equal((await say('')).body.total, '1157.50');
  assert.equal((await stored(quote)).status, 'sent');
  assert.equal((await say('/accept', {name: ' '})).status, 422);

  const answers = await Promise.all([1, 2].map(() => say('/accept', {name})));
  assert.deepEqual(
    answers.map(({body}) => body.status),
    ['accepted', 'accepted'],
  );
  await say('/accept', {name: 'Someone else'});
  assert.equal((await say('/decline')).status, 422);
  assert.equal((await stored(quote)).answer.name, name);
  assert.equal(await quotedOn(job), '1075.00');

  await waitFor(async () => !(await site.sql('select id from mails')).length);
  const [, copy, ...more] = await mailsTo(site, email);
  assert.deepEqual(more, []);
  assert.match(
    await pdfText(copy.attachments[0].content),
    /Accepted online by <b>x<\/b> O'Neil "Pipes" on Mar 9, 2027/,
  );
  const {subject} = (await mailsTo(site, owner.email)).at(-1);
  assert.equal(subject, `${name} accepted ${quote.number}`);
  const links = await site.sql('select * from "quoteLinks"');
  assert.ok(links.length && !JSON.stringify(links).includes(token));
  // The office declined it with no signal, not knowing.
  await assert.rejects(
    mark(quote, 'decline', {expectedStatus: 'sent'}),
    /was accepted by .* meanwhile/,
  );
});

test("the page's forms ask for a name, and take a reason that only the office sees", async () => {
  const {quote, link, say} = await emailedQuote(site, owner);
  const post = form =>
    clientFor(site).send('POST', link, new URLSearchParams(form));
  const unnamed = await post({answer: 'accepted', name: ''});
  assert.deepEqual(
    [unnamed.status, /Type your name/.test(unnamed.body)],
    [422, true],
  );
  const page = await post({answer: 'declined', reason: 'Too dear'});
  assert.match(page.body, /Declined online on Mar 9, 2027/);
  assert.equal((await stored(quote)).answer.reason, 'Too dear');
  assert.doesNotMatch(JSON.stringify((await say('')).body), /Too dear|Id"/);
});

test('a revision replaces a quote when it is sent, unless that was accepted first', async () => {
  const {quote, job, say} = await emailedQuote(site, owner);
  const revising = ({id}) => ({revisesQuoteId: id, lines: lineOf(900)});
  const revision = await sentQuote(owner, job.id, revising(quote));
  assert.equal(revision.frozen.replaces, quote.number);
  assert.match((await say('/accept', {name: 'D'})).body.message, /replaced/);
  const replaced = new RegExp(`was replaced by ${revision.number}`);
  await assert.rejects(mark(quote, 'accept'), replaced);
  await assert.rejects(sentQuote(owner, job.id, revising(quote)), replaced);

  await assert.rejects(mark(revision, 'accept', {agreedTotal: 900}), /changed/);
  await mark(revision, 'accept', {name: 'Dana', signature: 'M1 1L90 90'});
  await assert.rejects(
    sentQuote(owner, job.id, revising(revision)),
    /has been accepted/,
  );
  assert.equal(await quotedOn(job), '900.00');
  const text = await textOfPdf(owner, `/quotes/${revision.id}/pdf`);
  assert.match(text, /Signed by Dana on Mar 9, 2027/);
});

test('a link stops working with its job, and is rate limited', async () => {
  const {job, link, say} = await emailedQuote(site, owner);
  await owner.patch(`/jobs/${job.id}`, {status: 'cancelled'});
  assert.match((await say('/accept', {name: 'D'})).body.message, /no longer/);
  const tries = await Promise.all(Array.from({length: 101}, () => say('')));
  assert.ok(tries.some(({status}) => status === 429));
  await owner.delete(`/jobs/${job.id}`);
  const {status, body} = await clientFor(site).send('GET', link);
  assert.deepEqual([status, /no longer opens/.test(body)], [404, true]);
});

test('a late delete of a job takes no quote that was accepted meanwhile', async () => {
  const {job, say} = await emailedQuote(site, owner);
  const remove = seen => owner.delete(`/jobs/${job.id}`, seen);
  await say('/accept', {name: 'Dana'});
  await assert.rejects(
    remove({expectedParts: 1, expectedAccepted: 0}),
    /accepted meanwhile/,
  );
  await assert.rejects(
    remove({expectedParts: 0, expectedAccepted: 1}),
    /had not seen/,
  );
  await remove({expectedParts: 1, expectedAccepted: 1});
});

const billing = async () => {
  const job = await newJob(owner);
  const quote = await mark(await sentQuote(owner, job.id), 'accept');
  const draft = body => owner.post('/invoices', {jobId: job.id, ...body});
  const act = ({id}, verb, body) => owner.post(`/invoices/${id}/${verb}`, body);
  const depositAt = depositPct => depositInvoiceFor([quote], {depositPct});
  const deposit = await act(await draft(depositAt(30)), 'send');
  const finalBody = invoiceFromQuotes([quote], [deposit]);
  const final = await draft(finalBody);
  const totalOf = async ({id}) => (await owner.get(`/invoices/${id}`)).total;
  return {job, deposit, final, finalBody, draft, act, depositAt, totalOf};
};

test('a 30% deposit, then the rest, with nothing taxed twice', async () => {
  const {job, deposit, final, finalBody, draft, act} = await billing();
  const rival = await draft(finalBody);
  const rest = await act(final, 'send');
  assert.deepEqual(
    [deposit.total, deposit.tax, rest.subtotal, rest.tax, rest.total],
    ['347.25', '24.75', '1075.00', '57.75', '810.25'],
  );
  assert.match(
    (await textOfPdf(owner, `/invoices/${rest.id}/pdf`)).replace(/\s+/g, ' '),
    /\$82\.50 Whole price \$1,157\.50 Invoiced before, INV-0001 -\$347\.25 Total \$810\.25.*Work \$752\.50 · Tax \$57\.75/,
  );
  await assert.rejects(act(rival, 'send'), /INV-0002 already bills the rest/);
  await assert.rejects(act(deposit, 'void'), /INV-0002 takes this invoice off/);
  await assert.rejects(
    draft({...finalBody, lines: lineOf(300)}),
    /More was invoiced before/,
  );
  await assert.rejects(
    draft({...finalBody, jobId: (await newJob(owner)).id}),
    /same job/,
  );
  await owner.delete(`/invoices/${rival.id}`);
  await act(rest, 'void');
  await act(deposit, 'void');
  await owner.delete(`/jobs/${job.id}`);
});

test('a draft of the final invoice follows a deposit that is voided and corrected, and a later one', async () => {
  const {deposit, final, draft, act, depositAt, totalOf} = await billing();
  await act(deposit, 'void');
  assert.equal(await totalOf(final), '1157.50');
  await assert.rejects(act(final, 'send', {expectedTotal: '810.25'}), /now/);
  const copy = await draft({...depositAt(20), correctsInvoiceId: deposit.id});
  await assert.rejects(act(final, 'send'), /being corrected/);
  assert.equal((await act(copy, 'send')).total, '231.50');
  assert.equal(await totalOf(final), '926.00');
  await act(await draft(depositAt(10)), 'send');
  assert.equal((await act(final, 'send')).total, '810.25');
});

test('the customer can accept through the last day, and after it only the office can', async () => {
  const fields = {validUntil: '2027-03-10'};
  const [early, late] = [
    await emailedQuote(site, owner, fields),
    await emailedQuote(site, owner, fields),
  ];
  // 11 at night in New York, when it is already the 11th in UTC.
  site.clock.advance(DAY_MS * 1.54);
  await subscribe(owner, {state: 'expired'});
  assert.equal((await early.say('/accept', {name: 'D'})).status, 403);
  await subscribe(owner);
  assert.equal((await early.say('/accept', {name: 'D'})).status, 200);
  site.clock.advance(DAY_MS * 0.1);
  assert.equal((await late.say('/accept', {name: 'D'})).status, 422);
  const page = await clientFor(site).get(late.link);
  assert.match(page, /was valid until Mar 10, 2027/);
  assert.doesNotMatch(page, /<form/);
  assert.equal((await mark(late.quote, 'accept')).status, 'accepted');
});
