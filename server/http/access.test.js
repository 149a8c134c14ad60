// Walks every route as each role, as another business, signed out and read-only.
// A route that is missing from ROUTES fails the first test. Those of a plain kind are
// added from its declaration.
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import {EXPORTS} from '../../domain/exports/catalogue.js';
import {KINDS, LINKED_FROM_JOBS} from '../../domain/records/kinds.js';
import {can} from '../../domain/records/permissions.js';
import {
  clientFor,
  freshEmail,
  localReceipt,
  newJob,
  newMember,
  newOwner,
  sentInvoice,
  subscribe,
} from '../../testing/api.js';
import {importForm} from '../../testing/imports.js';
import {
  sampleBody,
  SAMPLED_KINDS,
  sampleEdit,
} from '../../testing/kindSamples.js';
import {sentQuote} from '../../testing/quotes.js';
import {startServerWith} from '../../testing/server.js';
import {formWith, newDocument} from '../../testing/uploads.js';

const OWNER = ['owner'];
const OFFICE = [...OWNER, 'manager'];
const TEAM = [...OFFICE, 'technician'];

const SPAN = {startAt: '2026-05-04T13:00:00Z', endAt: '2026-05-04T14:00:00Z'};
const DAY = '2026-05-04';
const FILE = Buffer.from('A site plan');

// What creating each resource takes. `at` is a business with its clients and a job.
const NEW = {
  customers: () => ({name: 'Dana Ruiz'}),
  jobs: at => ({
    customerId: at.job.customerId,
    title: 'Leak',
    assigneeIds: at.job.assigneeIds,
  }),
  visits: at => ({
    jobId: at.job.id,
    assigneeId: at.technician.member.id,
    ...SPAN,
  }),
  'time-entries': at => ({jobId: at.job.id, ...SPAN}),
  documents: at => ({jobId: at.job.id, kind: 'file'}),
  expenses: at => ({jobId: at.job.id, amount: 5, category: 'fuel', date: DAY}),
  invoices: at => ({
    jobId: at.job.id,
    lines: [{description: 'Work', qty: 1, unitPrice: 10}],
  }),
  payments: at => ({
    invoiceId: at.invoice.id,
    amount: 1,
    date: DAY,
    method: 'cash',
  }),
  invites: () => ({email: freshEmail(), role: 'technician'}),
};

const create = async (at, resource, role = 'owner') =>
  at[role].post(`/${resource}`, await NEW[resource](at));

// A record to aim at. Where a technician can have one, it is theirs.
const TARGETS = {
  'time-entries': at => create(at, 'time-entries', 'technician'),
  expenses: at => create(at, 'expenses', 'technician'),
  documents: at => newDocument(at.technician, NEW.documents(at), FILE),
  'replaced-values': async at => {
    const {id} = await create(at, 'expenses', 'technician');
    await at.technician.patch(`/expenses/${id}`, {note: 'First'});
    await at.owner.patch(`/expenses/${id}`, {
      note: 'Next',
      basedOn: {note: ''},
    });
    const query = `recordId=${id}&memberId=${at.technician.member.id}`;
    return (await at.owner.get(`/replaced-values?${query}`)).items[0];
  },
  members: async at => ({id: (await create(at, 'invites')).memberId}),
};

const customersFile = () => importForm('customers', 'Name\nIda Moss');

const quoteToAnswer = at => sentQuote(at.owner, at.job.id);

const reads = (path, who, one) => ({
  [`GET ${path}`]: {who},
  [`GET ${path}/:id`]: {who, ...one},
});

const writes = (resource, who, edit) => ({
  [`POST /${resource}`]: {who, body: NEW[resource]},
  [`PATCH /${resource}/:id`]: {who, body: () => edit},
  [`DELETE /${resource}/:id`]: {who},
});

const jobRecords = (resource, readers, writers, edit) => ({
  ...reads(`/${resource}`, readers),
  ...reads(`/history/${resource}`, readers),
  ...writes(resource, writers, edit),
});

const ROUTES = {
  ...jobRecords('jobs', TEAM, OFFICE, {title: 'Edited'}),
  ...jobRecords('visits', TEAM, OFFICE, {notes: 'Edited'}),
  ...jobRecords('time-entries', TEAM, TEAM, {note: 'Edited'}),
  ...jobRecords('documents', TEAM, TEAM, {title: 'Edited'}),
  ...jobRecords('expenses', TEAM, TEAM, {note: 'Edited'}),
  ...jobRecords('invoices', OFFICE, OFFICE, {notes: 'Edited'}),
  ...jobRecords('payments', OFFICE, OFFICE, {reference: 'Edited'}),
  ...reads('/customers', TEAM, {target: at => ({id: at.job.customerId})}),
  ...writes('customers', OFFICE, {name: 'Edited'}),
  ...reads('/members', TEAM),
  'PATCH /members/:id': {who: OFFICE, body: () => ({role: 'manager'})},
  'DELETE /members/:id': {who: OFFICE},
  ...reads('/invites', OFFICE),
  'POST /invites': {who: OFFICE, body: NEW.invites},
  'POST /invites/:id/resend': {who: OFFICE},
  'DELETE /invites/:id': {who: OFFICE},
  'POST /customers/:id/remind': {
    who: OFFICE,
    body: () => ({email: 'dana@example.test'}),
  },
  'POST /jobs/:id/confirm': {
    who: OFFICE,
    body: () => ({email: 'dana@example.test'}),
  },
  'POST /invoices/:id/send': {who: OFFICE},
  'POST /invoices/:id/void': {
    who: OFFICE,
    target: at => sentInvoice(at.owner, at.job.id, 10),
  },
  'POST /invoices/:id/write-off': {
    who: OFFICE,
    target: at => sentInvoice(at.owner, at.job.id, 10, {issueDate: DAY}),
    body: () => ({date: DAY}),
  },
  'POST /invoices/:id/undo-write-off': {who: OFFICE},
  'GET /customers/:id/statement': {
    who: OFFICE,
    query: `?from=${DAY}&to=${DAY}`,
  },
  'POST /customers/:id/statement/email': {
    who: OFFICE,
    body: () => ({email: freshEmail(), from: DAY, to: DAY}),
  },
  'POST /payments/:id/receipt/email': {
    who: OFFICE,
    body: () => ({email: freshEmail()}),
  },
  'GET /invoices/:id/pdf': {who: OFFICE},
  'GET /jobs/:id/report': {who: OFFICE},
  'POST /jobs/:id/report/email': {
    who: OFFICE,
    body: () => ({email: freshEmail()}),
  },
  'GET /fonts': {who: OFFICE},
  'GET /fonts/file': {who: OFFICE, query: '?name=noto-sans-thai-thai.bold'},
  'POST /quotes/:id/send': {who: OFFICE},
  'POST /quotes/:id/accept': {who: OFFICE, target: quoteToAnswer},
  'POST /quotes/:id/decline': {who: OFFICE, target: quoteToAnswer},
  'GET /quotes/:id/pdf': {who: OFFICE},
  'GET /documents/:id/file': {who: TEAM},
  'POST /documents/:id/file': {who: TEAM, body: () => formWith(FILE)},
  'POST /imports/preview': {who: OFFICE, body: customersFile},
  'POST /imports': {who: OFFICE, body: customersFile},
  'GET /imports': {who: OFFICE},
  'DELETE /imports/:id': {
    who: OFFICE,
    target: at => at.owner.post('/imports', customersFile()),
  },
  'POST /batch': {
    who: OFFICE,
    body: at => ({
      writes: [{method: 'POST', path: '/invoices', body: NEW.invoices(at)}],
    }),
  },
  'POST /queue': {
    who: TEAM,
    body: () => ({
      writes: [
        {
          key: randomUUID().slice(0, 8),
          method: 'POST',
          path: '/expenses',
          body: {amount: 5, category: 'fuel', date: DAY},
        },
      ],
    }),
  },
  ...reads('/replaced-values', TEAM),
  'DELETE /replaced-values/:id': {who: ['technician']},
  'GET /changes': {who: TEAM},
  'GET /reports': {who: OFFICE, query: `?from=${DAY}&to=${DAY}`},
  'GET /reports/rows': {
    who: OFFICE,
    query: `?from=${DAY}&to=${DAY}&figure=profit`,
  },
  'GET /reports/tax': {who: OFFICE, query: `?from=${DAY}&to=${DAY}`},
  ...Object.fromEntries(
    Object.keys(EXPORTS).map(name => [
      `GET /exports/${name}.csv`,
      {who: OFFICE},
    ]),
  ),
  'GET /exports/everything.zip': {who: OWNER},
  'POST /exports/link': {who: OWNER, evenReadOnly: true},
  'GET /me': {who: TEAM},
  'GET /business': {who: TEAM},
  'PATCH /business': {who: OFFICE, body: () => ({name: 'Edited'})},
  'POST /business/resume': {
    who: OWNER,
    body: () => ({nextInvoiceNumber: 500, restoredAt: SPAN.startAt}),
  },
  'POST /account/deletion-request': {who: TEAM, evenReadOnly: true},
  'POST /subscription/verify': {
    who: OWNER,
    evenReadOnly: true,
    body: () => ({receipt: localReceipt({plan: 'unlimited'})}),
  },
};

for (const kind of SAMPLED_KINDS.filter(
  each => !ROUTES[`GET ${KINDS[each].path}`],
)) {
  const {path, ability, technician, fields} = KINDS[kind];
  const resource = path.slice(1);
  const readers = technician ? TEAM : OFFICE;
  const writers = readers.filter(role => can({role}, ability));
  NEW[resource] = at =>
    sampleBody(at.owner, kind, {
      jobs: at.job.id,
      customers: at.job.customerId,
      members: at.technician.member.id,
    });
  const {jobField} = LINKED_FROM_JOBS.find(link => link.kind === kind) ?? {};
  if (jobField) {
    TARGETS[resource] = async at => {
      const record = await create(at, resource);
      await at.owner.patch(`/jobs/${at.job.id}`, {[jobField]: record.id});
      return record;
    };
  }
  if (fields.createdBy && writers.includes('technician')) {
    TARGETS[resource] = at => create(at, resource, 'technician');
  }
  const edit = await sampleEdit(kind);
  Object.assign(
    ROUTES,
    fields.jobId
      ? jobRecords(resource, readers, writers, edit)
      : {...reads(path, readers), ...writes(resource, writers, edit)},
  );
  // A job's link to it might block the delete.
  if (jobField && !writers.includes('technician')) {
    ROUTES[`DELETE ${path}/:id`].target = create;
  }
}

// These are about the user, whatever their business and role.
const SIGNED_IN = ['POST /business', 'POST /auth/password'];

const PUBLIC = [
  ...['/', '/app', '/app/*', '/health', '/openapi.json'].map(
    url => `GET ${url}`,
  ),
  ...[
    'signup',
    'confirm',
    'resend',
    'signin',
    'refresh',
    'signout',
    'forgot',
    'reset',
  ].map(call => `POST /auth/${call}`),
  'POST /auth/reset/preview',
  'GET /service',
  'POST /subscription/notifications/apple',
  'POST /subscription/notifications/google',
  ...['', '/accept', '/decline'].map(verb => `POST /customer/quote${verb}`),
  'GET /exports/download',
  'GET /quote',
  'POST /quote',
  'GET /quote/pdf',
  'POST /invites/preview',
  'POST /invites/accept',
];

const OFFICE_FIELDS =
  /"(quotedAmount|laborRates?|laborCostPerHour|balance|invoiceId)"/;
const SECRET_FIELDS = /"(tokenHash|passwordHash)"/;

const served = [];
let site, ours, stranger, former;

before(async () => {
  site = await startServerWith(fastify =>
    fastify.addHook('onRoute', ({method, url}) => {
      const methods = [method].flat().filter(each => each !== 'HEAD');
      served.push(...methods.map(each => `${each} ${url}`));
    }),
  );
  const owner = await newOwner(site);
  const manager = await newMember(site, owner, 'manager');
  const technician = await newMember(site, owner, 'technician');
  const job = await newJob(owner, {assigneeIds: [technician.member.id]});
  const invoice = await sentInvoice(owner, job.id, 1000);
  ours = {owner, manager, technician, job, invoice};
  stranger = await newOwner(site);
  former = await newMember(site, owner, 'manager');
  await owner.delete(`/members/${former.member.id}`);
});
after(() => site.stop());

const requestFor = async route => {
  const {body, target, query = ''} = ROUTES[route];
  const [method, path] = route.split(' ');
  const resource = path.match(/([\w-]+)\/:id/)?.[1];
  const find = target ?? TARGETS[resource] ?? create;
  const record = resource && (await find(ours, resource));
  return [method, path.replace(':id', record?.id) + query, await body?.(ours)];
};

const setState = state => subscribe(ours.owner, {plan: 'unlimited', state});

const counterNow = () =>
  site.sql(`select counter from business where id = '${ours.job.businessId}'`);

const outcomeOf = ({status, body}) =>
  status < 300 ? 'allowed' : `${status} ${body.code}`;

test('every route is listed here', () => {
  assert.deepEqual(
    served.toSorted(),
    [...Object.keys(ROUTES), ...SIGNED_IN, ...PUBLIC].sort(),
  );
});

test('signed out, only the public routes answer', async () => {
  for (const route of served.filter(each => !PUBLIC.includes(each))) {
    const request = route.replace(':id', randomUUID()).split(' ');
    const answer = await clientFor(site).send(...request);
    assert.equal(outcomeOf(answer), '401 unauthenticated', route);
  }
});

for (const [route, {who, evenReadOnly}] of Object.entries(ROUTES)) {
  test(`${route} is for: ${who.join(', ')}`, async () => {
    await setState('active');
    const request = await requestFor(route);
    // A mail's note of how it went is a write too, so mail waits while the counter is watched.
    await site.server.mailer.stop();
    const counter = await counterNow();
    for (const role of TEAM.filter(each => !who.includes(each))) {
      const answer = await ours[role].send(...request);
      assert.equal(outcomeOf(answer), '403 forbidden', role);
    }

    const aboutTheUser = / \/(me$|account)/.test(route);
    // A call's visit is no link, and its sample names none of ours.
    const namesOurs =
      route !== 'POST /calls' &&
      /[\da-f]{8}-[\da-f-]{27}/.test(JSON.stringify(request));
    for (const [outsider, outcome] of [
      [stranger, namesOurs ? '404 not_found' : 'allowed'],
      [former, aboutTheUser ? 'allowed' : '403 removed'],
    ]) {
      const answer = await outsider.send(...request);
      assert.equal(outcomeOf(answer), outcome, outsider.email);
      const traces = new RegExp(`${ours.job.businessId}|${ours.job.id}`);
      assert.doesNotMatch(JSON.stringify(answer.body), traces);
    }
    // Only the key of a write that was made gets past the checks.
    const [method, url, body] = request;
    for (const refused of [
      ...(aboutTheUser ? [] : [former]),
      ...TEAM.filter(role => !who.includes(role)).map(role => ours[role]),
    ]) {
      for (const way of method === 'GET' ? ['GET', 'HEAD'] : [method]) {
        const key = {'Idempotency-Key': randomUUID()};
        assert.equal(
          (await refused.send(way, url, body, key)).status,
          403,
          way,
        );
      }
    }
    assert.deepEqual(await counterNow(), counter);
    site.server.mailer.start();

    for (const role of who) {
      const answer = await ours[role].send(...(await requestFor(route)));
      assert.equal(outcomeOf(answer), 'allowed', role);
      const hidden = role === 'technician' ? OFFICE_FIELDS : SECRET_FIELDS;
      assert.doesNotMatch(JSON.stringify(answer.body), hidden);
    }

    const late = await requestFor(route);
    const staysOpen = evenReadOnly || route.startsWith('GET');
    await setState('expired');
    for (const role of who) {
      assert.equal(
        outcomeOf(await ours[role].send(...late)),
        staysOpen ? 'allowed' : '403 read_only',
        `${role}, read-only`,
      );
    }
  });
}
