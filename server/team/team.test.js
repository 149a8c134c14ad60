import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {DAY_MS} from '../../domain/calendar/calendar.js';
import {
  clientFor,
  confirmedUser,
  freshEmail,
  newMember,
  newOwner,
  PASSWORD,
  subscribe,
} from '../../testing/api.js';
import {linkFor, mailsTo} from '../../testing/mailbox.js';
import {startTestServer} from '../../testing/server.js';
import {startSmtpListener} from '../../testing/smtpListener.js';
import {waitFor} from '../../testing/waitFor.js';

let site;
before(async () => {
  site = await startTestServer();
});
after(() => site.stop());

const NO_SEAT = {status: 409, code: 'seat_limit'};

const invite = (office, email = freshEmail()) =>
  office.post('/invites', {email, role: 'technician'});

const accept = async ({email}, nth) => {
  const {token} = await linkFor(site, email, 'invite', nth);
  const answer = {token, name: 'Sam', password: PASSWORD};
  return clientFor(site).post('/invites/accept', answer);
};

test('a trial has six seats, even for invites sent at once', async () => {
  const owner = await newOwner(site);
  const outcomes = await Promise.allSettled(
    Array.from({length: 7}, () => invite(owner)),
  );
  assert.deepEqual(
    outcomes.flatMap(({reason}) => reason?.code ?? []),
    ['seat_limit', 'seat_limit'],
  );
  await subscribe(owner, {plan: 'unlimited'});
  await invite(owner);
});

test('after a downgrade everyone stays, and nobody can be invited', async () => {
  const owner = await newOwner(site);
  const manager = await newMember(site, owner, 'manager');
  await subscribe(owner, {plan: 'solo'});
  await manager.post('/customers', {name: 'Dana Ruiz'});
  await assert.rejects(invite(manager), NO_SEAT);
});

test('an invite lapses after seven days, and needs a seat to be sent again', async () => {
  const owner = await newOwner(site);
  const lapsed = await invite(owner);
  await linkFor(site, lapsed.email, 'invite');
  site.clock.advance(7 * DAY_MS);
  await assert.rejects(accept(lapsed), /expired/);

  const [withdrawn] = await Promise.all(
    Array.from({length: 5}, () => invite(owner)),
  );
  await assert.rejects(owner.post(`/invites/${lapsed.id}/resend`), NO_SEAT);
  await linkFor(site, withdrawn.email, 'invite');
  await owner.delete(`/invites/${withdrawn.id}`);
  await assert.rejects(accept(withdrawn), /expired/);

  await owner.post(`/invites/${lapsed.id}/resend`);
  await accept(lapsed, 2);
  await assert.rejects(accept(lapsed, 2), /has been used/);
});

test('nobody becomes the owner, changes the owner or promotes themselves', async () => {
  const owner = await newOwner(site);
  const manager = await newMember(site, owner, 'manager');
  const technician = await newMember(site, owner, 'technician');
  for (const [client, method, {member}, body] of [
    [owner, 'patch', manager, {role: 'owner'}],
    [owner, 'patch', owner, {role: 'manager'}],
    [owner, 'delete', owner],
    [manager, 'patch', owner, {name: 'Someone'}],
    [manager, 'delete', owner],
    [technician, 'patch', technician, {role: 'manager'}],
  ]) {
    await assert.rejects(client[method](`/members/${member.id}`, body), {
      code: 'forbidden',
    });
  }
});

test('removal stops the clock, and someone who comes back has their history', async () => {
  const owner = await newOwner(site);
  const technician = await newMember(site, owner, 'technician');
  const {id} = await technician.post('/time-entries', {
    startAt: site.clock.now(),
  });
  await invite(await newOwner(site), technician.email);
  await assert.rejects(accept(technician, 2), /another business/);

  await owner.delete(`/members/${technician.member.id}`);
  await invite(owner, technician.email);
  const returned = clientFor(site, await accept(technician, 3));
  assert.ok((await returned.get(`/time-entries/${id}`)).endAt);
});

test('accepting succeeds again only under the same key and password', async () => {
  const {email} = await invite(await newOwner(site));
  const {token} = await linkFor(site, email, 'invite');
  const join = (key, password = PASSWORD) =>
    clientFor(site).post(
      '/invites/accept',
      {token, name: 'Sam', password},
      {'Idempotency-Key': key},
    );
  await join('first try');
  const again = clientFor(site, await join('first try'));
  assert.equal((await again.get('/me')).member.status, 'active');
  await assert.rejects(join('first try', 'another password'), {status: 401});
  await assert.rejects(join('second try'), /has been used/);
});

test('someone who signs up while invited is told of the invite', async () => {
  const owner = await newOwner(site);
  const {id, email} = await invite(owner);
  const user = await confirmedUser(site, {email});
  assert.equal(
    (await user.get('/me')).user.invite.businessName,
    'Sample Plumbing',
  );
  await owner.delete(`/invites/${id}`);
  assert.equal((await user.get('/me')).user.invite, null);
});

test("a mail file shows its link unbroken, whatever letters the business's name has", async () => {
  const {email} = await invite(await newOwner(site, {name: 'Žofia & Söhne'}));
  const {link} = await linkFor(site, email, 'invite');
  const [{headerLines}] = await mailsTo(site, email);
  assert.ok(headerLines.some(({line}) => line === `X-Link: ${link}`));
});

test('an invite says before its form that the plan is full or has lapsed', async () => {
  const owner = await newOwner(site);
  const invited = await invite(owner);
  const {token} = await linkFor(site, invited.email, 'invite');
  const preview = () => clientFor(site).post('/invites/preview', {token});
  await subscribe(owner, {plan: 'solo'});
  await assert.rejects(preview(), NO_SEAT);
  await assert.rejects(accept(invited), NO_SEAT);
  await subscribe(owner, {plan: 'crew', state: 'expired'});
  await assert.rejects(preview(), {code: 'read_only'});
  await subscribe(owner, {plan: 'crew'});
  assert.ok((await accept(invited)).accessToken);
});

test('joining ends the wait of a sign-up, and signs it in only if the password is the same', async () => {
  const guest = clientFor(site);
  const signInAfterJoining = async password => {
    const invited = await invite(await newOwner(site));
    const {email} = invited;
    const waiting = await guest.post('/auth/signup', {email, password});
    await accept(invited);
    return guest.post('/auth/signin', waiting);
  };
  assert.ok((await signInAfterJoining(PASSWORD)).accessToken);
  await assert.rejects(signInAfterJoining('another password'), {
    code: 'bad_credentials',
  });
});

test('an invite that the mail server refuses says why', async t => {
  const smtp = await startSmtpListener(() => mailing);
  const mailing = await startTestServer({
    env: {MAIL_FROM: 'mail@example.test', SMTP_URL: smtp.url},
  });
  t.after(() => mailing.stop().then(smtp.stop));
  const owner = await newOwner(mailing);
  const email = freshEmail();
  smtp.refusals.set(email, 550);
  const {id} = await invite(owner, email);
  const deliveryIs = state =>
    waitFor(async () => {
      const {delivery} = await owner.get(`/invites/${id}`);
      return delivery.state === state && delivery;
    }, state);
  assert.match((await deliveryIs('failed')).reason, /^550/);
  smtp.refusals.delete(email);
  await owner.post(`/invites/${id}/resend`);
  await deliveryIs('sent');
});
