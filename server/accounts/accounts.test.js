import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  msBetween,
} from '../../domain/calendar/calendar.js';
import {
  clientFor,
  confirmedUser,
  freshEmail,
  newOwner,
  PASSWORD,
} from '../../testing/api.js';
import {linkFor, mailsTo} from '../../testing/mailbox.js';
import {startTestServer} from '../../testing/server.js';
import {waitFor} from '../../testing/waitFor.js';

let site;
let guest;
before(async () => {
  site = await startTestServer();
  guest = clientFor(site);
});
after(() => site.stop());

const signIn = (email, password = PASSWORD) =>
  guest.post('/auth/signin', {email, password});
const holding = token => clientFor(site, {accessToken: token});
const refresh = token => holding(token).post('/auth/refresh');
const DETAILS = {
  name: 'Pipes',
  phone: '020 7946 0018',
  taxRatePct: '20',
  laborCostPerHour: '30',
};

test('nobody gets in before confirming, and the trial runs 30 days from confirming', async () => {
  const email = freshEmail();
  const {pendingToken} = await guest.post('/auth/signup', {
    email: ` ${email.toUpperCase()} `,
    password: PASSWORD,
  });
  await assert.rejects(signIn(email), {status: 403, code: 'email_unconfirmed'});
  await assert.rejects(guest.post('/auth/signin', {pendingToken}), {
    code: 'email_unconfirmed',
  });
  await guest.post('/auth/confirm', await linkFor(site, email, 'confirm'));
  const {accessToken} = await guest.post('/auth/signin', {pendingToken});
  const {user, member, business} = await holding(accessToken).get('/me');
  assert.deepEqual([member, business], [null, null]);

  site.clock.advance(3 * DAY_MS);
  const owner = clientFor(site, {email});
  const key = {'Idempotency-Key': 'set-up'};
  const made = await owner.post(
    '/business',
    {...DETAILS, timeZone: 'europe/london'},
    key,
  );
  assert.equal(msBetween(user.confirmedAt, made.trialEndsAt), 30 * DAY_MS);
  assert.deepEqual([made.timeZone, made.country], ['Europe/London', 'GB']);
  assert.equal((await owner.post('/business', DETAILS, key)).id, made.id);
  await assert.rejects(owner.post('/business', DETAILS), {code: 'invalid'});
  await assert.rejects(guest.post('/auth/signin', {pendingToken}));
});

test('two set-ups at once make one business', async () => {
  const user = await confirmedUser(site);
  await user.get('/me');
  const replies = await Promise.all(
    [1, 2, 3].map(() => user.send('POST', '/business', DETAILS)),
  );
  assert.deepEqual(replies.map(reply => reply.status).sort(), [201, 422, 422]);
});

test('a short password is refused at its field', async () => {
  await assert.rejects(
    guest.post('/auth/signup', {email: freshEmail(), password: '1234567'}),
    {
      fields: {password: 'Use at least 8 characters.'},
    },
  );
});

test('signing up again voids the earlier password, link and token', async () => {
  const email = freshEmail();
  const first = await guest.post('/auth/signup', {
    email,
    password: 'first password',
  });
  const firstLink = await linkFor(site, email, 'confirm');
  await guest.post('/auth/signup', {email, password: PASSWORD});
  await assert.rejects(guest.post('/auth/confirm', firstLink), {status: 422});
  await guest.post('/auth/confirm', await linkFor(site, email, 'confirm', 2));
  await assert.rejects(guest.post('/auth/signin', first));
  await assert.rejects(signIn(email, 'first password'), {
    code: 'bad_credentials',
  });
  assert.ok((await signIn(email)).accessToken);
});

test('known and unknown addresses get the same answers', async () => {
  const answersFor = async email => {
    site.clock.advance(2 * MINUTE_MS);
    const replies = [];
    for (const url of [
      '/auth/signin',
      '/auth/resend',
      '/auth/resend',
      '/auth/forgot',
      '/auth/signup',
    ]) {
      const {status, body} = await guest.send('POST', url, {
        email,
        password: 'another password',
      });
      replies.push([status, Object.keys(body)]);
    }
    return replies;
  };
  const {email} = await confirmedUser(site);
  assert.deepEqual(await answersFor(email), await answersFor(freshEmail()));
  assert.ok((await signIn(email)).accessToken);
});

test('Resend waits 60 seconds', async () => {
  const email = freshEmail();
  await guest.post('/auth/signup', {email, password: PASSWORD});
  site.clock.advance(20000);
  const early = await guest.send('POST', '/auth/resend', {email});
  assert.equal(early.status, 429);
  assert.ok(
    early.headers['retry-after'] > 0 && early.headers['retry-after'] <= 40,
  );
  site.clock.advance(40000);
  await guest.post('/auth/resend', {email});
  await guest.post('/auth/confirm', await linkFor(site, email, 'confirm', 2));
});

test('a refresh token works until its successor is used', async () => {
  const first = await signIn((await confirmedUser(site)).email);
  site.clock.advance(HOUR_MS);
  await assert.rejects(holding(first.accessToken).get('/me'), {
    code: 'unauthenticated',
  });
  const lost = await refresh(first.refreshToken);
  const second = await refresh(first.refreshToken);
  const third = await refresh(second.refreshToken);
  await assert.rejects(refresh(first.refreshToken), {status: 401});
  await assert.rejects(refresh(lost.refreshToken), {status: 401});
  await assert.rejects(refresh(third.accessToken), {status: 401});

  await holding(third.refreshToken).post('/auth/signout');
  await assert.rejects(holding(third.accessToken).get('/me'), {status: 401});
  await assert.rejects(refresh(second.refreshToken), {status: 401});
});

test('a reset link works once, and signs out every device', async () => {
  const {email} = await confirmedUser(site);
  const phone = await signIn(email);
  await guest.post('/auth/forgot', {email});
  const {token} = await linkFor(site, email, 'reset');
  await guest.post('/auth/reset', {token, password: 'a new password'});
  await assert.rejects(
    guest.post('/auth/reset', {token, password: 'yet another'}),
    {status: 422},
  );
  await assert.rejects(refresh(phone.refreshToken), {status: 401});
  await assert.rejects(signIn(email), {code: 'bad_credentials'});
  assert.ok((await signIn(email, 'a new password')).accessToken);
});

test('a change of password signs out the other devices only', async () => {
  const owner = await newOwner(site);
  const other = await signIn(owner.email);
  const change = currentPassword =>
    owner.post('/auth/password', {currentPassword, password: 'a new password'});
  await assert.rejects(change('a wrong one'), {status: 422});
  await change(PASSWORD);
  assert.ok((await owner.get('/me')).member);
  await assert.rejects(holding(other.accessToken).get('/me'), {status: 401});
});

test('no token or password is stored as it is', async () => {
  const tokens = await signIn((await confirmedUser(site)).email);
  const stored = JSON.stringify([
    await site.sql('select * from sessions'),
    await site.sql('select * from users'),
  ]);
  for (const secret of [...Object.values(tokens), PASSWORD]) {
    assert.ok(!stored.includes(secret));
  }
  assert.match(stored, /\$argon2id\$/);
});

test('setting a password succeeds again under the same key, and changes nothing more', async () => {
  const {email} = await confirmedUser(site);
  await guest.post('/auth/forgot', {email});
  const {token} = await linkFor(site, email, 'reset');
  const key = {'Idempotency-Key': 'first try'};
  const reset = (password, headers) =>
    guest.post('/auth/reset', {token, password}, headers);
  await reset('a new password', key);
  const phone = holding((await signIn(email, 'a new password')).accessToken);
  assert.deepEqual(await reset('a new password', key), {email});
  await assert.rejects(reset('another password', key), {status: 422});
  await assert.rejects(reset('a new password'), {status: 422});

  const change = {currentPassword: 'a new password', password: PASSWORD};
  await phone.post('/auth/password', change, key);
  await phone.post('/auth/password', change, key);
  assert.ok((await signIn(email)).accessToken);
});

test('a sign-in before confirming gives a token to wait with, as does one at a taken address', async () => {
  const waitingWith = async (email, password) => {
    await guest.post('/auth/signup', {email, password});
    const {body} = await guest.send('POST', '/auth/signin', {email, password});
    assert.equal(body.code, 'email_unconfirmed');
    return {pendingToken: body.pendingToken};
  };
  const email = freshEmail();
  const own = await waitingWith(email, PASSWORD);
  await guest.post('/auth/confirm', await linkFor(site, email, 'confirm'));
  assert.ok((await guest.post('/auth/signin', own)).accessToken);

  const decoy = await waitingWith(email, 'another password');
  assert.equal(decoy.pendingToken.length, own.pendingToken.length);
  await assert.rejects(guest.post('/auth/signin', decoy), {
    code: 'email_unconfirmed',
  });
});

test('Resend tells an address that already has an account so', async () => {
  const {email} = await confirmedUser(site);
  site.clock.advance(2 * MINUTE_MS);
  await guest.post('/auth/resend', {email});
  const told = await waitFor(
    async () => (await mailsTo(site, email))[1],
    'a second mail',
  );
  assert.equal(told.subject, 'You already have an account');
});

test('a reset link can be checked without using it up', async () => {
  const {email} = await confirmedUser(site);
  await guest.post('/auth/forgot', {email});
  const {token} = await linkFor(site, email, 'reset');
  assert.deepEqual(await guest.post('/auth/reset/preview', {token}), {email});
  await guest.post('/auth/reset', {token, password: 'a new password'});
  await assert.rejects(guest.post('/auth/reset/preview', {token}), {
    status: 422,
  });
});
