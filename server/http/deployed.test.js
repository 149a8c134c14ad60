// What a server that others can reach does without being asked.
import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import https from 'node:https';
import path from 'node:path';
import {test} from 'node:test';
import {RATES} from '../../domain/limits.js';
import {
  clientFor,
  confirmedUser,
  freshEmail,
  newMember,
  newOwner,
  PASSWORD,
} from '../../testing/api.js';
import {
  emptyInstallation,
  stoppedAfter,
  temporaryFolder,
} from '../../testing/cleanUp.js';
import {serveInProcess} from '../../testing/commands.js';
import {linkFor} from '../../testing/mailbox.js';
import {ON_SQLITE_ONLY, startTestServer} from '../../testing/server.js';
import {startSmtpListener} from '../../testing/smtpListener.js';
import {waitFor} from '../../testing/waitFor.js';
import {readSettings} from '../settings.js';
import {warningsFor} from '../warnings.js';

const PUBLIC_URL = 'https://jobs.example.test';

test(
  'it speaks HTTPS when given a certificate',
  ON_SQLITE_ONLY,
  async context => {
    const [TLS_CERT, TLS_KEY] = ['cert', 'key'].map(name =>
      path.join(temporaryFolder(), name),
    );
    const request =
      'req -x509 -nodes -newkey rsa:2048 -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
    if (
      spawnSync('openssl', [
        ...request.split(' '),
        '-out',
        TLS_CERT,
        '-keyout',
        TLS_KEY,
      ]).error
    ) {
      return context.skip('needs openssl');
    }
    const site = await stoppedAfter(
      startTestServer({env: {TLS_CERT, TLS_KEY}}),
    );
    const httpsAgent = new https.Agent({ca: fs.readFileSync(TLS_CERT)});
    const email = freshEmail();
    await clientFor(site).post(
      '/auth/signup',
      {email, password: PASSWORD},
      {},
      {httpsAgent},
    );
    assert.match((await linkFor(site, email, 'confirm')).link, /^https:/);
  },
);

test('every answer has security headers', ON_SQLITE_ONLY, async () => {
  const guest = clientFor(await stoppedAfter(startTestServer()));
  for (const url of [
    '/health',
    '/openapi.json',
    '/jobs',
    '/nothing',
    '/jobs/%zz',
    '/app/',
  ]) {
    const {headers} = await guest.send('GET', url);
    assert.equal(headers['x-content-type-options'], 'nosniff', url);
    assert.equal(headers['referrer-policy'], 'no-referrer', url);
    assert.equal(headers['strict-transport-security'], 'max-age=31536000', url);
    assert.match(headers['content-security-policy'], /frame-ancestors/, url);
    assert.equal(headers['cache-control'] === 'no-store', url !== '/app/', url);
  }
});

test(
  'it warns that it sends no mail, and logs no token, password or link',
  ON_SQLITE_ONLY,
  async () => {
    const site = await stoppedAfter(
      serveInProcess({
        ...(await emptyInstallation()),
        PUBLIC_URL,
        TRUST_PROXY: 'loopback',
      }),
    );
    const owner = await newOwner(site);
    const {email} = owner;
    const member = await newMember(site, owner, 'technician');
    await owner.post(
      '/auth/forgot',
      {email},
      {'X-Forwarded-Host': 'other.test'},
    );
    const links = await Promise.all([
      linkFor(site, email, 'confirm'),
      linkFor(site, email, 'reset'),
      linkFor(site, member.email, 'invite'),
    ]);
    for (const {link} of links) {
      assert.ok(link.startsWith(`${PUBLIC_URL}/app/`));
      await owner.send('GET', link.slice(PUBLIC_URL.length));
    }
    await owner.send(
      'POST',
      '/auth/signin',
      Buffer.from(`{"password": "${PASSWORD}`),
    );
    await site.stop();

    assert.match(site.output(), /Warning: SMTP_URL is not set/);
    for (const secret of [
      PASSWORD,
      owner.accessToken,
      ...links.map(({token}) => token),
    ]) {
      assert.ok(!site.output().includes(secret));
    }
  },
);

test('a link that the mail server quotes in a refusal is not logged', async () => {
  const reason = `Blocked ${PUBLIC_URL}/app/confirm?token=secret`;
  const smtp = await stoppedAfter(startSmtpListener(() => site, {reason}));
  const site = await stoppedAfter(
    startTestServer({env: {PUBLIC_URL, SMTP_URL: smtp.url}}),
  );
  const email = freshEmail();
  smtp.refusals.set(email, 550);
  await clientFor(site).post('/auth/signup', {email, password: PASSWORD});
  assert.match(await waitFor(() => site.logged[0]), /Blocked .*token=…$/);
});

test('signing up and then signing in does not tell whether an address had an account', async () => {
  const site = await stoppedAfter(startTestServer());
  const guest = clientFor(site);
  const guesses = Array(RATES.wrongPasswordsForAccount.times - 1).fill(
    'a guess',
  );
  const answersFor = async email => {
    await guest.post('/auth/signup', {email, password: 'my own password'});
    const codes = [];
    for (const password of [
      ...guesses,
      'my own password',
      'one more',
      'too many',
    ]) {
      codes.push(
        (await guest.send('POST', '/auth/signin', {email, password})).body.code,
      );
    }
    return codes.slice(-4);
  };
  for (const email of [(await confirmedUser(site)).email, freshEmail()]) {
    assert.deepEqual(await answersFor(email), [
      'bad_credentials',
      'email_unconfirmed',
      'bad_credentials',
      'rate_limited',
    ]);
  }
});

test('a risky setting is warned of, and a wrong one is named without its secret', () => {
  const warnings = env => warningsFor(readSettings(env)).join('\n');
  const sound = {
    PUBLIC_URL,
    TRUST_PROXY: 'loopback',
    SMTP_URL: 'smtps://mail.example.test',
    MAIL_FROM: 'office@example.test',
    GOOGLE_PLAY_PACKAGE: 'com.example',
    GOOGLE_PLAY_KEY_FILE: 'key.json',
    PRIVACY_URL: `${PUBLIC_URL}/privacy`,
    TERMS_URL: `${PUBLIC_URL}/terms`,
  };
  assert.equal(warnings({}) + warnings(sound), '');
  assert.match(
    warnings({HOST: '0.0.0.0'}),
    /SMTP_URL[^]*PUBLIC_URL[^]*unencrypted/,
  );
  assert.match(
    warnings({...sound, TRUST_PROXY: '', MAIL_FROM: ''}),
    /MAIL_FROM[^]*TRUST_PROXY/,
  );
  for (const name of ['DATABASE_URL', 'SMTP_URL', 'PUBLIC_URL', 'TLS_KEY']) {
    assert.throws(
      () => readSettings({[name]: 'me:secret@host'}),
      ({message}) => message.includes(name) && !message.includes('secret'),
    );
  }
});
