import assert from 'node:assert/strict';
import fs from 'node:fs';
import {test} from 'node:test';
import {dayOf} from '../../domain/calendar/calendar.js';
import {JOB_STATUS_NAMES} from '../../domain/jobs/jobStatus.js';
import {QUOTE_STATUS_NAMES} from '../../domain/quotes/standing.js';
import {clientFor} from '../../testing/api.js';
import {launch, SHORT_LIVED} from '../../testing/launch.js';
import {
  makeInstallation,
  ON_SQLITE_ONLY,
  startTestServer,
} from '../../testing/server.js';
import {BUSINESS, PASSWORD, TEAM} from './cast.js';
import {seedDemo} from './seed.js';

test(
  'the sample business has some of everything, even early on a Sunday',
  ON_SQLITE_ONLY,
  async t => {
    const site = await startTestServer({startAt: '2026-11-01T04:05:00Z'});
    t.after(site.stop);
    const owner = clientFor(site, (await seedDemo(site))[0]);
    const list = async url => (await owner.get(url)).items;
    const today = dayOf(site.clock.now(), 'America/New_York');

    for (const url of [
      ...Object.keys(JOB_STATUS_NAMES).map(status => `/jobs?status=${status}`),
      ...['draft', 'partially_paid', 'paid'].map(
        status => `/invoices?status=${status}`,
      ),
      ...Object.keys(QUOTE_STATUS_NAMES).map(name => `/quotes?status=${name}`),
      '/price-items',
      '/replaced-values',
      `/visits?from=${today}&to=${today}`,
    ]) {
      assert.ok((await list(url)).length, url);
    }
    const sent = await list('/invoices?status=sent');
    assert.ok(sent.some(invoice => invoice.dueDate < today));
    assert.ok(sent.some(invoice => invoice.dueDate > today));
    const old = sent.find(({number}) => number === 'A-1042');
    assert.deepEqual([old.jobId, old.balance], [null, '185.00']);
    const customers = await list('/customers?q=Walter Okafor');
    assert.deepEqual(
      customers.map(({id}) => id),
      [old.customerId],
    );
    const [final] = await list('/invoices?q=boiler replacement');
    assert.deepEqual([final.status, final.invoicedBefore.length], ['paid', 1]);
    const states = (await list('/documents')).map(each => each.uploadState);
    assert.deepEqual([...new Set(states)], ['uploaded']);
    const august = await owner.get('/reports?from=2026-08-01&to=2026-08-31');
    assert.ok(Number(august.labor) > 0 && Number(august.profit) > 0);
  },
);

test(
  'the demo command signs people in, and leaves DATA_DIR alone',
  ON_SQLITE_ONLY,
  async t => {
    const {env, remove} = await makeInstallation();
    t.after(remove);
    const site = await launch(
      process.execPath,
      [...SHORT_LIVED, 'server/cli/main.js', 'demo'],
      {
        dataDir: env.DATA_DIR,
      },
    );
    t.after(site.stop);

    for (const {email, role} of TEAM) {
      const signIn = {email, password: PASSWORD};
      const tokens = await clientFor(site).post('/auth/signin', signIn);
      const {member, business} = await clientFor(site, tokens).get('/me');
      assert.deepEqual([member.role, business.name], [role, BUSINESS.name]);
    }
    assert.deepEqual(fs.readdirSync(env.DATA_DIR), []);
  },
);
