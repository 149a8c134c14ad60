// How many people a business may have.
import {PLANS} from './plans.js';

const TRIAL_SEATS = 6;
export const INVITE_DAYS = 7;

export const seatLimitOf = business =>
  PLANS[business.plan]?.seats ?? TRIAL_SEATS;

export const isPendingInvite = (invite, now) =>
  !invite.acceptedAt && invite.expiresAt > now;

export const seatsTaken = (members, invites, now) =>
  members.filter(member => member.status === 'active').length +
  invites.filter(invite => isPendingInvite(invite, now)).length;
