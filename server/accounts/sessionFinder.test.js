import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS} from '../../domain/calendar/calendar.js';
import {confirmedUser, newMember, newOwner} from '../../testing/api.js';
import {stoppedAfter} from '../../testing/cleanUp.js';
import {startTestServer} from '../../testing/server.js';
import {hashToken} from './secrets.js';

test('tokens that are looked up together each get their own answer', async () => {
  const site = await stoppedAfter(startTestServer());
  const lapsed = await newOwner(site);
  site.clock.advance(DAY_MS);
  const [owner, stranger] = [await newOwner(site), await newOwner(site)];
  const technician = await newMember(site, owner, 'technician');
  const cases = [
    [owner, owner.member.id],
    [lapsed, 'no session'],
    [technician, technician.member.id],
    [{accessToken: 'unknown'}, 'no session'],
    [await confirmedUser(site), 'no member'],
    [stranger, stranger.member.id],
  ];
  // More than one query takes.
  const many = Array(7).fill(cases).flat();

  const sessions = await Promise.all(
    many.map(([{accessToken}]) =>
      site.server.findSession(hashToken(accessToken), site.clock.now()),
    ),
  );
  assert.deepEqual(
    sessions.map(found =>
      found ? (found.member?.id ?? 'no member') : 'no session',
    ),
    many.map(([, expected]) => expected),
  );
});
