// Clocking the signed-in member in and out. Times are those of the taps.
import {DeviceEventEmitter} from 'react-native';
import {
  afterClosing,
  askChoice,
  confirmAction,
  showToast,
} from '~components/kit';
import {msBetween} from '~domain/calendar/calendar';
import {currentStop, likelyFinishOf} from '~domain/time/attendance';
import {CORRECTING_MS} from '~domain/time/labor';
import {durationText, minutesOf} from '~domain/time/timesheet';
import {useAccount} from '~hooks/useAccount';
import {useReadNow} from '~hooks/useNow';
import {useRelated, useTable, useView} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {useStops} from '~hooks/useStops';
import {shortened} from '~utils/shortened';
import {createStep, deleteStep, updateStep} from '~utils/steps';
import {workName} from './wording';

// ClockQuestions draws these, so that a toast can ask one after its screen has gone.
export const CLOCK_QUESTION = 'clockQuestion';
const ask = (question, props) =>
  DeviceEventEmitter.emit(CLOCK_QUESTION, {question, props});

export const SWITCH = 'Clock out and switch';

// So that a cost can be checked, to the cent, against the length that is shown.
const toWholeSecond = instant => `${instant.slice(0, 19)}.000Z`;

export const useRunningEntry = memberId =>
  useView(({tables}) =>
    tables.timeEntries
      .by('endAt', null)
      .find(entry => entry.memberId === memberId),
  );

export const useClocking = () => {
  const {memberId, canChange} = useAccount();
  const readNow = useReadNow();
  const now = () => toWholeSecond(readNow());
  const save = useSave();
  const jobs = useTable('jobs');
  const visits = useRelated('visits', 'assigneeId', memberId);
  const running = useRunningEntry(memberId);
  const stops = useStops(memberId);
  const current = currentStop(stops.today, stops.now);
  const forgotten = running && likelyFinishOf(running, visits, stops.now);

  const chooseJob = () => ask('job');

  const stopAt = endAt =>
    updateStep('timeEntries', running.id, {
      endAt: endAt > running.startAt ? endAt : running.startAt,
    });

  // A switch is two writes, so that a refusal of one job's time holds up no other's.
  const start = async (jobId, at, closing) => {
    const step = createStep('timeEntries', {jobId, startAt: at});
    await save(closing);
    await save(step);
    const undo = async () => {
      await save(deleteStep('timeEntries', step.id));
      await save(
        closing && updateStep('timeEntries', closing.id, {endAt: null}),
      );
    };
    showToast(`Clocked in: ${shortened(workName(jobId, jobs))}`, {
      action: [
        {label: 'Change', onPress: chooseJob},
        {label: 'Undo', onPress: undo},
      ],
    });
  };

  const finish = async endAt => {
    const step = stopAt(toWholeSecond(endAt));
    await save(step);
    const minutes = minutesOf({...running, ...step.body});
    showToast(`Clocked out after ${durationText(minutes)}`, {
      action: {
        label: 'Undo',
        onPress: () => save(updateStep('timeEntries', step.id, {endAt: null})),
      },
    });
  };

  const clockOut = () => (forgotten ? ask('finish') : finish(now()));

  // A forgotten clock ends when its person says, and the new one starts now.
  const switchTo = (jobId, endAt) => {
    const at = now();
    const next = {jobId, name: workName(jobId, jobs)};
    return forgotten && !endAt
      ? afterClosing(() => ask('finish', {next}))
      : start(jobId, at, stopAt(endAt < at ? endAt : at));
  };

  const clockIn = async (jobId = current?.job.id ?? null) => {
    if (!running) {
      return start(jobId, now());
    }
    const agreed =
      forgotten ||
      (await confirmAction({
        tone: 'warning',
        title: 'You are already clocked in',
        message: `Clock out of ${workName(running.jobId, jobs)} before you clock in on ${workName(jobId, jobs)}.`,
        action: SWITCH,
      }));
    return agreed && switchTo(jobId);
  };

  const moveTo = async jobId => {
    await save(updateStep('timeEntries', running.id, {jobId}));
    showToast(`This time now counts for ${shortened(workName(jobId, jobs))}`);
  };

  // Hours already worked never move to another job unasked.
  const changeJob = async jobId => {
    if (jobId === running.jobId) {
      return;
    }
    const minutes = minutesOf({...running, endAt: now()});
    const choice =
      msBetween(running.startAt, now()) < CORRECTING_MS
        ? 'move'
        : await askChoice({
            title: `Change to ${workName(jobId, jobs)}`,
            message: `You have ${durationText(minutes)} on ${workName(running.jobId, jobs)}. Switching leaves that time there.`,
            choices: [
              {label: SWITCH, value: 'switch'},
              {label: 'Move that time too', value: 'move', variant: 'outline'},
            ],
          });
    await {move: moveTo, switch: switchTo}[choice]?.(jobId);
  };

  return {
    allowed: canChange('work'),
    running,
    runningName: running && workName(running.jobId, jobs),
    forgotten,
    stops,
    current,
    clockIn,
    clockOut,
    finish,
    switchTo,
    changeJob,
    chooseJob,
  };
};
