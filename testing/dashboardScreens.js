// Sample work and steps for browser tests of the dashboard and the time clock.
import {newJob} from './api.js';
import {button} from './browser.js';
import {waitFor} from './waitFor.js';

// A time in New York, on a day of March 2027 before the clocks change.
export const inMarch = (day, time) =>
  `2027-03-${String(day).padStart(2, '0')}T${time}:00-05:00`;

export const card = (page, name) =>
  page.getByRole('group', {name, exact: true});

export const goBack = page => button(page, 'Back').tap();

export const bookedJob = async (
  office,
  {member},
  title,
  [day, from, to],
  fields,
) => {
  const job = await newJob(office, {title, ...fields});
  await office.post('/visits', {
    jobId: job.id,
    assigneeId: member.id,
    startAt: inMarch(day, from),
    endAt: inMarch(day, to),
  });
  return job;
};

export const finishedJob = async (office, fields) => {
  const job = await newJob(office, fields);
  for (const status of ['scheduled', 'in_progress', 'completed']) {
    await office.patch(`/jobs/${job.id}`, {status});
  }
  return job;
};

// Waits until the server's list passes the check, and gives it.
export const onServer = (user, path, check) =>
  waitFor(async () => {
    const {items} = await user.get(path);
    return check(items) && items;
  }, `${path} to pass ${check}`);
