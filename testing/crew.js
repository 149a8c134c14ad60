// A business with two technicians, for the schedule's tests.
import assert from 'node:assert/strict';
import {instantAt} from '../domain/calendar.js';
import {
  minuteOfTime,
  placeOf,
  spanAt,
  timeOfMinute,
} from '../domain/schedule/wallTime.js';
import {newJob, newMember, newOwner} from './api.js';
import {waitFor} from './waitFor.js';

const ZONE = 'America/New_York';

// A Tuesday. New York's clocks go forward on the Sunday after it.
export const TODAY = '2026-03-03';
export const THIS_MORNING = instantAt(TODAY, '09:20', ZONE);

export const newCrew = async site => {
  const owner = await newOwner(site);
  const ann = await newMember(site, owner, 'technician', 'Ann Lee');
  const bob = await newMember(site, owner, 'technician', 'Bob Diaz');
  const customer = await owner.post('/customers', {
    name: 'Dana Ruiz',
    address: '12 Alder Ct',
    phoneE164: '+12125550142',
  });
  const lead = title => newJob(owner, {title, customerId: customer.id});

  const book = async (
    title,
    person,
    time,
    {day = TODAY, minutes = 60, ...more} = {},
  ) =>
    owner.post('/visits', {
      jobId: (await lead(title)).id,
      assigneeId: person.member.id,
      ...spanAt({day, time, minutes}, ZONE),
      ...more,
    });

  // The server's visits for a job, as "Ann 03-03 09:00-10:00".
  const visitsOf = async title => {
    const {items: jobs} = await owner.get('/jobs?limit=200');
    const job = jobs.find(each => each.title === title);
    const {items} = await owner.get('/visits?limit=200');
    return items
      .filter(visit => visit.jobId === job?.id)
      .map(visit => {
        const {member} = [owner, ann, bob].find(
          each => each.member.id === visit.assigneeId,
        );
        const {day, time, minutes} = placeOf(visit, ZONE);
        return `${member.name.split(' ')[0]} ${day.slice(5)} ${time}-${timeOfMinute(minuteOfTime(time) + minutes)}`;
      })
      .sort();
  };

  // Waits until the server has exactly these visits for a job.
  const serverHas = async (title, ...expected) => {
    let found;
    await waitFor(async () => {
      found = await visitsOf(title);
      return found.join() === expected.join();
    }).catch(() => assert.deepEqual(found, expected));
  };

  return {owner, ann, bob, lead, book, serverHas};
};
