// How many people a business may have.

export const TRIAL_SEATS = 6;
export const PLAN_SEATS = {solo: 1, crew: 6, unlimited: Infinity};
export const INVITE_DAYS = 7;

export const seatLimitOf = business => PLAN_SEATS[business.plan] ?? TRIAL_SEATS;

export const isPendingInvite = (invite, now) =>
  !invite.acceptedAt && invite.expiresAt > now;

export const seatsTaken = (members, invites, now) =>
  members.filter(member => member.status === 'active').length +
  invites.filter(invite => isPendingInvite(invite, now)).length;
