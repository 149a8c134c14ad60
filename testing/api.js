// Calls a test server over HTTP, as its users would.
import {randomUUID} from 'node:crypto';
import {sendRequest} from './http.js';
import {linkFor} from './mailbox.js';
import {waitFor} from './waitFor.js';

export const PASSWORD = 'correct horse battery';

export const freshEmail = (name = 'user') =>
  `${name}-${randomUUID().slice(0, 8)}@example.test`;

// `send` gives `{status, body, headers}` whatever the status. `get`, `post`,
// `patch` and `delete` give the body, and throw on a refusal. With an `email`,
// the client signs in again when a test has moved the clock past its token.
export const clientFor = (site, {accessToken, email} = {}) => {
  const client = {accessToken, email};
  const call = (method, url, data, given, options) => {
    const headers = {
      ...(client.accessToken && {
        Authorization: `Bearer ${client.accessToken}`,
      }),
      ...given,
    };
    return sendRequest(site.url, {method, url, data, headers}, options);
  };
  client.send = async (...request) => {
    const response = await call(...request);
    if (response.body?.code !== 'unauthenticated' || !email) {
      return response;
    }
    const {body} = await call('POST', '/auth/signin', {
      email,
      password: PASSWORD,
    });
    client.accessToken = body.accessToken;
    return call(...request);
  };
  for (const method of ['get', 'post', 'patch', 'delete']) {
    client[method] = async (url, ...rest) => {
      const {status, body} = await client.send(method, url, ...rest);
      if (status >= 400) {
        const error = new Error(
          `${method} ${url}: ${status} ${JSON.stringify(body)}`,
        );
        throw Object.assign(error, {status, ...body, message: error.message});
      }
      return body;
    };
  }
  return client;
};

const introduce = async client =>
  Object.assign(client, await client.get('/me'));

export const confirmedUser = async (
  site,
  {name, email = freshEmail()} = {},
) => {
  const guest = clientFor(site);
  const {pendingToken} = await guest.post('/auth/signup', {
    email,
    password: PASSWORD,
    name,
  });
  const {token} = await linkFor(site, email, 'confirm');
  await guest.post('/auth/confirm', {token});
  const {accessToken} = await guest.post('/auth/signin', {pendingToken});
  return clientFor(site, {accessToken, email});
};

// A client with `.user`, `.member` and `.business`, for a new business's owner.
export const newOwner = async (
  site,
  {ownerName = 'Olive Owner', ...details} = {},
) => {
  const owner = await confirmedUser(site, {
    name: ownerName,
    email: freshEmail('owner'),
  });
  await owner.post('/business', {
    name: 'Sample Plumbing',
    phone: '(212) 555-0100',
    taxRatePct: '8.25',
    laborCostPerHour: '40',
    timeZone: 'America/New_York',
    weekStartsOn: 'monday',
    ...details,
  });
  return introduce(owner);
};

// The mailer notes on an invite how its mail went. That write must not land later, in a test.
export const mailedInvite = async (office, fields) => {
  const {id} = await office.post('/invites', fields);
  await waitFor(
    async () =>
      (await office.get(`/invites/${id}`)).delivery.state !== 'queued',
    "the invite's mail",
  );
};

export const newMember = async (site, owner, role, name = `Sam ${role}`) => {
  const email = freshEmail(role);
  await mailedInvite(owner, {email, role});
  const {token} = await linkFor(site, email, 'invite');
  const {accessToken} = await clientFor(site).post('/invites/accept', {
    token,
    name,
    password: PASSWORD,
  });
  return introduce(clientFor(site, {accessToken, email}));
};

export const newJob = async (office, fields = {}) => {
  const customerId =
    fields.customerId ??
    (
      await office.post('/customers', {
        name: 'Dana Ruiz',
        address: '12 Alder Ct',
      })
    ).id;
  return office.post('/jobs', {
    title: 'Water heater swap',
    ...fields,
    customerId,
  });
};

export const sentInvoice = async (office, jobId, unitPrice, fields = {}) => {
  const {id} = await office.post('/invoices', {
    jobId,
    taxRatePct: 0,
    lines: [{description: 'Work', qty: 1, unitPrice}],
    ...fields,
  });
  return office.post(`/invoices/${id}/send`);
};

export const localReceipt = fields => ({
  store: 'local',
  transactionId: randomUUID().slice(-12),
  plan: 'crew',
  period: 'monthly',
  state: 'active',
  ...fields,
});

// `{state: 'expired'}` makes the business read-only.
export const subscribe = (owner, fields) =>
  owner.post('/subscription/verify', {receipt: localReceipt(fields)});
