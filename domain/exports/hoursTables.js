// A period's closed time entries: one by one with their cost, and summed for payroll.
import Big from 'big.js';
import {
  addDays,
  dayOf,
  HOUR_MS,
  spanOfDays,
  startOfWeek,
  timeOf,
} from '../calendar/calendar.js';
import {laborRowIn} from '../financials/actuals.js';
import {heldWithin} from '../financials/periods.js';
import {groupedBy} from '../financials/rows.js';
import {shareOf} from '../financials/shares.js';
import {needsReview, partWithin} from '../time/labor.js';
import {minutesIn, minutesOf} from '../time/timesheet.js';
import {spreadOver} from './spread.js';
import {finderOf, jobColumns, sortedBy, tableOf, yesOrNo} from './table.js';

export const hoursTable = (records, period) => {
  const {timeZone} = records.business;
  const member = finderOf(records.members);
  const wallTime = at => `${dayOf(at, timeZone)} ${timeOf(at, timeZone)}`;
  return tableOf(
    {
      Date: row => row.day,
      Person: ({record}) => member(record.memberId).name,
      ...jobColumns(records),
      Start: ({record}) => wallTime(record.startAt),
      End: ({record}) => wallTime(record.endAt),
      Hours: row => Big(row.ms).div(HOUR_MS).round(4).toFixed(),
      'Labor rate': ({record}) => record.laborRate,
      'Labor cost': row => row.amount,
      Note: ({record}) => record.note,
    },
    sortedBy(records.timeEntries, ({startAt}) => startAt).flatMap(
      laborRowIn(period, timeZone),
    ),
  );
};

// As on the timesheet, an entry is cut at midnight and each part is whole minutes.
const dayPartsOf = (entry, period, {timeZone, weekStartsOn}) => {
  const {memberId, jobId} = entry;
  const [first, last] = [entry.startAt, entry.endAt].map(at =>
    heldWithin(dayOf(at, timeZone), period),
  );
  const parts = [];
  for (let day = first; day <= last; day = addDays(day, 1)) {
    const part = partWithin(entry, spanOfDays(day, day, timeZone));
    if (part) {
      const week = startOfWeek(day, weekStartsOn);
      parts.push({entry, memberId, jobId, day, week, minutes: minutesOf(part)});
    }
  }
  return parts;
};

const groupsOf = (rows, keyOf) => {
  const keyed = rows.map(row => ({...row, key: keyOf(row)}));
  return [...new Set(keyed.map(({key}) => key))].map(groupedBy(keyed, 'key'));
};

// The rows of one person's week. The last has the week's total, which they sum to.
const weekRowsOf = parts => {
  const groups = groupsOf(parts, ({day, jobId}) => `${day} ${jobId}`);
  const total = shareOf(1, minutesIn(parts), 60);
  const hours = spreadOver(total, groups.map(minutesIn));
  return groups.map((group, at) => ({
    ...group[0],
    hours: hours[at],
    weekTotal: at === groups.length - 1 ? total : null,
    toReview: group.some(({entry}) => needsReview(entry)),
  }));
};

export const payrollTable = (records, period) => {
  const member = finderOf(records.members);
  const nameOf = row => member(row.memberId).name;
  const parts = sortedBy(
    records.timeEntries
      .filter(entry => entry.endAt)
      .flatMap(entry => dayPartsOf(entry, period, records.business)),
    nameOf,
    part => part.memberId,
    part => part.day,
    part => part.entry.startAt,
  );
  return tableOf(
    {
      Person: nameOf,
      Email: row => member(row.memberId).email,
      'Week of': row => row.week,
      Date: row => row.day,
      ...jobColumns(records),
      Hours: row => row.hours,
      'Week total': row => row.weekTotal,
      'Needs review': row => yesOrNo(row.toReview),
    },
    groupsOf(parts, ({memberId, week}) => `${memberId} ${week}`).flatMap(
      weekRowsOf,
    ),
  );
};
