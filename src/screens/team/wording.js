// How roles and seats are put into words.
import {ROLE_NAMES} from '~domain/records/members/kind';
import {countOf} from '~utils/countOf';

export const ROLE_DETAILS = {
  technician:
    'Sees their own jobs and visits, clocks time, and adds photos and receipts. Sees no prices.',
  manager:
    'Runs jobs, the schedule, invoices, reports and the team. Everything but the subscription.',
};

export const ROLE_OPTIONS = Object.entries(ROLE_DETAILS).map(
  ([value, detail]) => ({value, label: ROLE_NAMES[value], detail}),
);

export const seatsText = ({taken, limit}) => {
  if (limit === Infinity) {
    return `${countOf(taken, 'seat')} used, with no limit`;
  }
  return taken > limit
    ? `${taken} people on a plan with ${countOf(limit, 'seat')}`
    : `${taken} of ${countOf(limit, 'seat')} used`;
};
