// ODD_RUNS and ODD_SEED make a longer or another run.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {KINDS} from '../../domain/records/kinds.js';
import {REFUSALS} from '../../domain/refusals.js';
import {clientFor, PASSWORD} from '../../testing/api.js';
import {stoppedAfter} from '../../testing/cleanUp.js';
import {oddRequests} from '../../testing/oddRequests.js';
import {
  allOf,
  everythingOf,
  sampleBusiness,
} from '../../testing/sampleBusiness.js';
import {startTestServer} from '../../testing/server.js';

const RUNS = Number(process.env.ODD_RUNS ?? 4);
const SEED = Number(process.env.ODD_SEED ?? 1);

// Reads meet what the writes have stored. What takes records away comes last.
const turnOf = ({method, path}) =>
  [
    /^get/,
    /\/send$/,
    /\/void$/,
    /^delete/,
    /^delete \/members/,
    /subscription/,
  ].findLastIndex(pattern => pattern.test(`${method} ${path}`));

const knownValues = ({owner, technician, customer, job, invoice}) => ({
  customerId: customer.id,
  jobId: job.id,
  invoiceId: invoice.id,
  assigneeId: technician.member.id,
  assigneeIds: [technician.member.id],
  role: 'technician',
  kind: 'receipt',
  status: undefined,
  wait: undefined,
  nextInvoiceNumber: 2,
  writes: [
    {method: 'POST', path: '/customers', body: {name: 'Dana'}},
    {method: 'PATCH', path: `/jobs/${job.id}`, body: {title: 'Leak'}},
  ],
  password: PASSWORD,
  currentPassword: PASSWORD,
  phone: owner.business.phone,
  startAt: '2025-03-11T14:00:00Z',
  endAt: '2025-03-11T15:00:00Z',
  restoredAt: '2025-03-11T15:00:00Z',
});

test('odd values on every route get a refusal from the catalogue, never a 500', async context => {
  const site = await stoppedAfter(
    startTestServer({env: {TRUST_PROXY: 'loopback'}}),
  );
  const sample = await sampleBusiness(site);
  const {owner, technician, draft} = sample;
  const records = {
    ...(await everythingOf(owner)),
    invoices: [draft],
    members: [technician.member],
  };
  records.documents = records.documents.filter(({storageKey}) => storageKey);
  const routes = Object.entries((await owner.get('/openapi.json')).paths)
    .flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => ({
        method,
        path,
        operation,
      })),
    )
    .sort((left, right) => turnOf(left) - turnOf(right));

  const faults = [];
  const succeeded = new Set();
  let sent = 0;
  for (const route of routes) {
    const {method, path, operation} = route;
    const kind = Object.keys(KINDS).find(name =>
      path.includes(`${KINDS[name].path}/{id}`),
    );
    const known = {
      ...knownValues(sample),
      id: records[kind]?.[0].id,
      email: path.startsWith('/auth') ? owner.email : 'sound@example.test',
    };
    for (const request of oddRequests(path, operation, known, {
      runs: RUNS,
      seed: SEED * 1e6 + sent,
    })) {
      const {accessToken} = ++sent % 5 ? owner : technician;
      const {url, payload, headers} = request;
      const {status, body} = await clientFor(site, {accessToken}).send(
        method,
        url,
        payload && Buffer.from(payload),
        headers,
      );
      if (status < 300) {
        succeeded.add(route);
      } else if (status >= 500 || REFUSALS[body.code]?.[0] !== status) {
        faults.push(
          `${status} ${method} ${JSON.stringify(request).slice(0, 600)}`,
        );
      } else if (status === 429) {
        await site.sql('delete from throttles');
      }
    }
    if (path.endsWith('/pdf')) {
      for (const {id} of (await allOf(owner, '/invoices')).slice(0, RUNS)) {
        await owner.get(`/invoices/${id}/pdf`);
      }
    }
  }
  context.diagnostic(`${sent} requests to ${routes.length} routes`);
  assert.deepEqual(faults, []);
  // Otherwise the requests are being turned away at the door.
  assert.ok(succeeded.size > routes.length * 0.75);
});
