// Finds out who is calling. Membership and role are read at every request.
//
// A route's `config.access` is 'public', 'user' (signed in) or, by default,
// 'member'. A member also needs `config.ability`, which by default is the office's.
import {can, demand} from '../../domain/records/permissions.js';
import {Refusal} from '../../domain/refusals.js';
import {hashToken} from '../accounts/secrets.js';
import {earlierWrite} from '../changes/writeLog.js';

export const bearerOf = request =>
  request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];

export const findCaller = async (server, request, now = server.clock.now()) => {
  const token = bearerOf(request);
  const session = token && (await server.findSession(hashToken(token), now));
  if (!session) {
    throw new Refusal('unauthenticated');
  }
  const {userId, family, member} = session;
  // A device says whose work it holds, so that none reaches a business joined since.
  const expectedId = request.headers['member-id'] ?? member?.id;
  return {
    userId,
    family,
    member,
    isActive: member?.status === 'active' && member.id === expectedId,
  };
};

export const demandActive = ({member, isActive}) => {
  if (!member) {
    throw new Refusal('forbidden', 'Set up your business first.');
  }
  if (!isActive) {
    throw new Refusal('removed');
  }
};

export const abilityOf = request =>
  request.routeOptions.config.ability ?? 'runJobs';

// What the log knows a write by.
export const repeatOf = ({headers, method, url}) => ({
  key: headers['idempotency-key'] || null,
  request: `${method} ${url}`,
});

const isRepeatedWrite = async ({db}, request) => {
  const {member} = request.caller;
  const repeat = repeatOf(request);
  const earlier = member && (await earlierWrite(db, member, repeat.key));
  return earlier?.request === repeat.request;
};

export const authenticate = server => async request => {
  const {access = 'member'} = request.routeOptions.config;
  if (access === 'public' || request.is404) {
    return;
  }
  request.caller = await findCaller(server, request);
  const {member, isActive} = request.caller;
  const ability = abilityOf(request);
  // A write that was made before a removal or a change of role may still be repeated.
  if (
    access === 'member' &&
    !(isActive && can(member, ability)) &&
    !(await isRepeatedWrite(server, request))
  ) {
    demandActive(request.caller);
    demand(member, ability);
  }
};
