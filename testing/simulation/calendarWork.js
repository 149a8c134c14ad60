// Simulated time off, working weeks and calls, in the form of work.js.
import {addDays, WEEKDAYS} from '~domain/calendar/calendar';
import {actionStep, createStep, deleteStep, updateStep} from '~utils/steps';

const daysOff = ({some, random}) => {
  const firstDay = some('visits').startAt.slice(0, 10);
  const lastDay = addDays(firstDay, random.pick([0, 1, 6]));
  return {firstDay, lastDay, fromTime: null, toTime: null};
};

const WRITES = [
  scene =>
    createStep('timeOff', {
      ...daysOff(scene),
      memberId: scene.random.chance(0.8) ? scene.some('members').id : null,
    }),
  scene => updateStep('timeOff', scene.some('timeOff').id, daysOff(scene)),
  ({some}) => deleteStep('timeOff', some('timeOff').id),
  ({some, random}) =>
    updateStep('business', some('business').id, {
      weekStartsOn: random.pick(WEEKDAYS),
    }),
  ({some}) => {
    const {id, startAt} = some('visits');
    return createStep('calls', {visitId: id, wasAt: startAt});
  },
  ({some, random}) =>
    updateStep('calls', some('calls').id, {done: random.chance(0.7)}),
  ({some}) => deleteStep('calls', some('calls').id),
  ({some}) =>
    actionStep('jobs.confirm', some('visits').jobId, {
      email: 'visits@example.test',
    }),
];

export const CALENDAR_WORK = [[3, scene => scene.random.pick(WRITES)(scene)]];
