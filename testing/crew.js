// A business with two technicians, for the schedule's tests.
import assert from 'node:assert/strict';
import {instantAt} from '../domain/calendar/calendar.js';
import {newJob, newMember, newOwner} from './api.js';
import {NEW_YORK, visitAt, wallClockOf} from './visits.js';
import {waitFor} from './waitFor.js';

// A Tuesday. New York's clocks go forward on the Sunday after it.
const TODAY = '2026-03-03';
export const THIS_MORNING = instantAt(TODAY, '09:20', NEW_YORK);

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
    {member},
    time,
    {day = TODAY, minutes, ...more} = {},
  ) =>
    owner.post(
      '/visits',
      visitAt(`${day} ${time}`, minutes, {
        jobId: (await lead(title)).id,
        assigneeId: member.id,
        ...more,
      }),
    );

  const describe = visit => {
    const {member} = [owner, ann, bob].find(
      each => each.member.id === visit.assigneeId,
    );
    return `${member.name.split(' ')[0]} ${wallClockOf(visit)}`;
  };

  // Waits until the server has exactly these visits for a job, each as "Ann 03-03 09:00-10:00".
  const serverHas = async (title, ...expected) => {
    let found;
    await waitFor(async () => {
      const job = (await owner.get('/jobs')).items.find(
        each => each.title === title,
      );
      const visits = job && (await owner.get(`/visits?jobId=${job.id}`)).items;
      found = visits?.map(describe).sort().join();
      return found === expected.join();
    }).catch(() => assert.equal(found, expected.join()));
  };

  return {owner, ann, bob, lead, book, serverHas};
};
