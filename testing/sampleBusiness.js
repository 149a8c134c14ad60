// A small business with a record of every kind, and all that the API shows of one.
import {KIND_NAMES, KINDS} from '../domain/records/kinds.js';
import {
  freshEmail,
  mailedInvite,
  newJob,
  newMember,
  newOwner,
  sentInvoice,
} from './api.js';
import {sampleBody, SAMPLED_KINDS} from './kindSamples.js';
import {checksumOf, fetchFile, newDocument} from './uploads.js';

const DAY = '2025-03-10';

export const sampleBusiness = async site => {
  const owner = await newOwner(site);
  const technician = await newMember(site, owner, 'technician');
  await mailedInvite(owner, {email: freshEmail(), role: 'manager'});
  const customer = await owner.post('/customers', {
    name: 'Žofia O\'Neil "Pipes" 🔧',
    phoneE164: '(212) 555-0142',
    email: freshEmail('customer'),
  });
  const job = await newJob(owner, {
    customerId: customer.id,
    quotedAmount: '9999999.10',
    latitude: 40.712776,
    longitude: -74.005974,
  });
  const jobId = job.id;
  const span = {jobId, startAt: `${DAY}T14:00:00Z`, endAt: `${DAY}T16:30:00Z`};
  await owner.post('/visits', {...span, assigneeId: technician.member.id});
  await technician.post('/time-entries', span);
  await newDocument(
    technician,
    {
      jobId,
      kind: 'receipt',
      expense: {amount: '42.10', category: 'materials', date: DAY},
    },
    Buffer.from('Copper pipe, 42.10'),
    'text/plain',
  );
  const note = await owner.post('/documents', {
    jobId,
    kind: 'note',
    title: 'Gate',
    body: 'Code 1234',
  });
  for (const title of ['Side gate', 'Back gate']) {
    await owner.patch(`/documents/${note.id}`, {
      title,
      basedOn: {title: 'Gate'},
    });
  }
  const invoice = await sentInvoice(owner, jobId, '349.99', {
    taxRatePct: '8.25',
  });
  const payment = await owner.post('/payments', {
    invoiceId: invoice.id,
    amount: '100',
    date: DAY,
    method: 'check',
  });
  const draft = await owner.post('/invoices', {
    jobId,
    lines: [{description: 'Wire', qty: 935, unitPrice: '0.2185'}],
  });
  const ids = {
    customers: customer.id,
    jobs: jobId,
    invoices: invoice.id,
    payments: payment.id,
    members: technician.member.id,
  };
  for (const kind of SAMPLED_KINDS) {
    if (!(await allOf(owner, KINDS[kind].path)).length) {
      await owner.post(KINDS[kind].path, await sampleBody(owner, kind, ids));
    }
  }
  return {owner, technician, customer, job, invoice, draft};
};

export const allOf = async (client, path, cursor = '') => {
  const {items, nextCursor} = await client.get(
    `${path}?limit=200&cursor=${cursor}`,
  );
  return nextCursor
    ? [...items, ...(await allOf(client, path, nextCursor))]
    : items;
};

export const everythingOf = async owner => {
  const seen = {business: await owner.get('/business'), files: {}};
  for (const kind of KIND_NAMES.filter(name => name !== 'business')) {
    seen[kind] = await allOf(owner, KINDS[kind].path);
  }
  for (const {id} of seen.documents.filter(({storageKey}) => storageKey)) {
    seen.files[id] = checksumOf((await fetchFile(owner, id)).body);
  }
  return seen;
};
