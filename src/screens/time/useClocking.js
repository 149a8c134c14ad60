// Clocking the signed-in member in and out. Times are those of the taps.
import {DeviceEventEmitter} from 'react-native';
import {
  afterClosing,
  askChoice,
  confirmAction,
  showToast,
} from '~components/kit';
import {msBetween} from '~domain/calendar/calendar';
import {isOpenJob} from '~domain/jobs/jobStatus';
import {currentStop, likelyFinishOf} from '~domain/time/attendance';
import {CORRECTING_MS} from '~domain/time/labor';
import {durationText, minutesOf} from '~domain/time/timesheet';
import {useAccount} from '~hooks/useAccount';
import {useReadNow} from '~hooks/useNow';
import {useReadTables, useRelated, useView} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {useStops} from '~hooks/useStops';
import {openScreen} from '~routes/navigation';
import {shortened} from '~utils/shortened';
import {updateStep} from '~utils/steps';
import {clockInStep, clockOutStep, undoSteps} from './clockSteps';
import {workName} from './wording';

// ClockQuestions draws these, so that a toast can ask one after its screen has gone.
export const CLOCK_QUESTION = 'clockQuestion';
const ask = (question, props) =>
  DeviceEventEmitter.emit(CLOCK_QUESTION, {question, props});

export const SWITCH = 'Clock out and switch';

const runningEntryIn = ({timeEntries}, memberId) =>
  timeEntries.by('endAt', null).find(entry => entry.memberId === memberId);

export const useClocking = () => {
  const {memberId, canChange} = useAccount();
  const now = useReadNow();
  const readTables = useReadTables();
  const save = useSave();
  const visits = useRelated('visits', 'assigneeId', memberId);
  const running = useView(({tables}) => runningEntryIn(tables, memberId));
  const stops = useStops(memberId);
  const current = currentStop(stops.today, stops.now);
  const forgotten = running && likelyFinishOf(running, visits, stops.now);
  const runningName = useView(
    ({tables}) => running && workName(running.jobId, tables.jobs),
  );

  const nameOf = jobId => workName(jobId, readTables().jobs);
  const chooseJob = () => ask('job');

  // `key` is that of the write that stopped a clock.
  const undoAction = (saved, key) => ({
    label: 'Undo',
    onPress: async () => {
      const steps = undoSteps(saved, readTables().timeEntries, memberId);
      if (steps) {
        await save(steps, {undoing: key});
      } else {
        showToast('Not undone: it was changed or deleted since', {
          tone: 'warning',
        });
      }
    },
  });

  // A switch is two writes, so that a refusal of one job's time holds up no other's.
  const start = async (jobId, at, closing) => {
    const step = clockInStep(jobId, at);
    const key = closing && (await save(closing));
    await save(step);
    showToast(`Clocked in: ${shortened(nameOf(jobId))}`, {
      action: [
        {label: 'Change', onPress: chooseJob},
        undoAction([closing, step].filter(Boolean), key),
      ],
    });
  };

  const finish = async closing => {
    const key = await save(closing);
    const minutes = minutesOf({...running, ...closing.body});
    const job = readTables().jobs.get(running.jobId);
    const wrapUp = job &&
      isOpenJob(job) && {
        label: 'Wrap up',
        onPress: () => openScreen('WrapUp', {jobId: job.id}),
      };
    showToast(`Clocked out after ${durationText(minutes)}`, {
      action: [wrapUp, undoAction([closing], key)],
    });
  };

  const clockOut = () =>
    forgotten ? ask('finish') : finish(clockOutStep(running, now()));

  // A forgotten clock ends by `closing`, as its person says, and the new one starts now.
  const switchTo = (jobId, closing) => {
    const at = now();
    const next = {jobId, name: nameOf(jobId)};
    return forgotten && !closing
      ? afterClosing(() => ask('finish', {next}))
      : start(jobId, at, closing ?? clockOutStep(running, at));
  };

  const agreesToJob = jobId =>
    readTables().jobs.get(jobId)?.status !== 'cancelled' ||
    confirmAction({
      tone: 'warning',
      title: 'This job was cancelled',
      message: `Time on ${nameOf(jobId)} still counts in your hours, and the job stays cancelled.`,
      action: 'Clock in anyway',
    });

  const clockIn = async (jobId = current?.job.id ?? null) => {
    if (!(await agreesToJob(jobId))) {
      return;
    }
    if (!running) {
      return start(jobId, now());
    }
    const agreed =
      forgotten ||
      (await confirmAction({
        tone: 'warning',
        title: 'You are already clocked in',
        message: `Clock out of ${nameOf(running.jobId)} before you clock in on ${nameOf(jobId)}.`,
        action: SWITCH,
      }));
    return agreed && switchTo(jobId);
  };

  const moveTo = async jobId => {
    await save(updateStep('timeEntries', running.id, {jobId}));
    showToast(`This time now counts for ${shortened(nameOf(jobId))}`);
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
            title: `Change to ${nameOf(jobId)}`,
            message: `You have ${durationText(minutes)} on ${nameOf(running.jobId)}. Switching leaves that time there.`,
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
    runningName,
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
