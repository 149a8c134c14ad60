// What simulated users type, and the records that they look for.
import {addMs, HOUR_MS} from '~domain/calendar/calendar';

export const money = ({between}) => (between(1, 40000) / 100).toFixed(2);
export const words = ({between}) => `Text ${between(1, 999999)}`;

export const linesFor = random =>
  Array.from({length: random.between(1, 3)}, () => ({
    description: words(random),
    qty: random.pick(['1', '1.5', '3']),
    unitPrice: money(random),
  }));

export const slotNear = ({between}, now) => {
  const startAt = addMs(now, between(-72, 24) * HOUR_MS);
  return {startAt, endAt: addMs(startAt, between(1, 4) * HOUR_MS)};
};

export const withStatus =
  (...statuses) =>
  ({status}) =>
    statuses.includes(status);

export const runningFor = me => entry =>
  entry.memberId === me.id && !entry.endAt;
