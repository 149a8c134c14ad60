// A business with 20 people and 600 visits in the week of testing/crew.js: six each a weekday.
import {randomUUID} from 'node:crypto';
import {addDays} from '../domain/calendar/calendar.js';
import {timeOfMinute} from '../domain/schedule/wallTime.js';
import {newMember, newOwner} from './api.js';
import {visitAt} from './visits.js';

const PEOPLE = 20;
const VISITS = 600;
const A_DAY = 6;

// Visit N is for "Job N". The owner has Job 0 at 8:00 on Monday and Job 120 at 8:00 on Tuesday.
export const busyWeek = async site => {
  const owner = await newOwner(site);
  await site.sql(
    `update business set plan = 'unlimited' where id = '${owner.business.id}'`,
  );
  const people = [owner.member.id];
  while (people.length < PEOPLE) {
    const {member} = await newMember(
      site,
      owner,
      'technician',
      `Tech${people.length} Lee`,
    );
    people.push(member.id);
  }
  const {id: customerId} = await owner.post('/customers', {
    name: 'Dana Ruiz',
    address: '12 Alder Ct',
  });
  const writes = Array.from({length: VISITS}, (_, index) => {
    const turn = Math.floor(index / PEOPLE);
    const weekday = Math.floor(turn / A_DAY);
    const day = addDays('2026-03-02', weekday);
    // No two days are alike, so a day change has everything to redraw.
    const shift = (weekday - 1) * 5;
    const time = timeOfMinute(8 * 60 + (turn % A_DAY) * 90 + shift);
    const job = {
      id: randomUUID(),
      customerId,
      title: `Job ${index}`,
      address: `${index} Mill Rd`,
    };
    const visit = visitAt(`${day} ${time}`, 60 + shift, {
      jobId: job.id,
      assigneeId: people[index % PEOPLE],
    });
    return [
      {method: 'POST', path: '/jobs', body: job},
      {method: 'POST', path: '/visits', body: visit},
    ];
  }).flat();
  await owner.post('/batch', {writes});
  return owner;
};
