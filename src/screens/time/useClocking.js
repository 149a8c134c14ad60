// Clocking the signed-in member in and out. Times are those of the taps.
import {DeviceEventEmitter} from 'react-native';
import {confirmAction, showToast} from '~components/kit';
import {currentStop, likelyFinishOf} from '~domain/attendance';
import {MINUTE_MS, msBetween} from '~domain/calendar';
import {durationText} from '~domain/timesheet';
import {useAccount} from '~hooks/useAccount';
import {useDevice} from '~hooks/useDevice';
import {useRelated, useTable} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {useStops} from '~hooks/useStops';
import {createStep, deleteStep, updateStep} from '~utils/steps';
import {workName} from './workName';

// ClockQuestions draws these, so that a toast can ask one after its screen has gone.
export const CLOCK_QUESTION = 'clockQuestion';
const ask = question => DeviceEventEmitter.emit(CLOCK_QUESTION, question);

export const useClocking = () => {
  const {memberId, canChange} = useAccount();
  const {now} = useDevice();
  const save = useSave();
  const jobs = useTable('jobs');
  const visits = useRelated('visits', 'assigneeId', memberId);
  const running = useRelated('timeEntries', 'endAt', null).find(
    entry => entry.memberId === memberId,
  );
  const stops = useStops(memberId);
  const current = currentStop(stops.today, stops.now);
  const forgotten = running && likelyFinishOf(running, visits, stops.now);

  const chooseJob = () => ask('job');

  const stopAt = endAt =>
    updateStep('timeEntries', running.id, {
      endAt: endAt > running.startAt ? endAt : running.startAt,
    });

  const start = async (jobId, at, closing) => {
    const step = createStep('timeEntries', {jobId, startAt: at});
    await save([closing, step]);
    const reopening =
      closing && updateStep('timeEntries', closing.id, {endAt: null});
    showToast(`Clocked in: ${workName(jobId, jobs)}`, {
      action: [
        {label: 'Change', onPress: chooseJob},
        {
          label: 'Undo',
          onPress: () => save([deleteStep('timeEntries', step.id), reopening]),
        },
      ],
    });
  };

  const finish = async endAt => {
    const step = stopAt(endAt);
    await save(step);
    const ms = msBetween(running.startAt, step.body.endAt);
    showToast(`Clocked out after ${durationText(Math.round(ms / MINUTE_MS))}`, {
      action: {
        label: 'Undo',
        onPress: () => save(updateStep('timeEntries', step.id, {endAt: null})),
      },
    });
  };

  const clockOut = () => (forgotten ? ask('finish') : finish(now()));

  const clockIn = async (jobId = current?.job.id ?? null) => {
    if (!running) {
      return start(jobId, now());
    }
    const agreed = await confirmAction({
      tone: 'warning',
      title: 'You are already clocked in',
      message: `Clock out of ${workName(running.jobId, jobs)} before you clock in on ${workName(jobId, jobs)}.`,
      action: forgotten ? 'Clock out' : 'Clock out and switch',
    });
    const at = now();
    return agreed && (forgotten ? clockOut() : start(jobId, at, stopAt(at)));
  };

  const moveTo = async jobId => {
    await save(updateStep('timeEntries', running.id, {jobId}));
    showToast(`This time now counts for ${workName(jobId, jobs)}`);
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
    moveTo,
    chooseJob,
  };
};
