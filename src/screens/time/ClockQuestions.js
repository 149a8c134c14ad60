// The clock's two questions: which job, and when a forgotten clock should have stopped.
import {useEffect, useMemo, useState} from 'react';
import {DeviceEventEmitter} from 'react-native';
import {useJobOptions} from '~components/jobs/useJobOptions';
import {
  Button,
  FormSheet,
  PickerPanel,
  showingFailure,
  Text,
} from '~components/kit';
import {dayOf} from '~domain/calendar/calendar';
import {isOpenJob} from '~domain/jobs/jobStatus';
import {dayText, startText, timesText} from '~domain/schedule/wording';
import {useReadNow} from '~hooks/useNow';
import {useBusiness} from '~hooks/useRecords';
import {useStops} from '~hooks/useStops';
import {clockOutStep, finishStep, suggestedFinishStep} from './clockSteps';
import {DayAndTime} from './DayAndTime';
import {endValues, finishSchema, instantOf} from './timeEntryForm';
import {CLOCK_QUESTION, SWITCH, useClocking} from './useClocking';
import {useOverlapQuestion} from './useOverlapQuestion';
import {GENERAL_TIME} from './wording';

const JobQuestion = ({onClose}) => {
  const {running, current, stops, clockIn, changeJob} = useClocking();
  const {timeZone} = useBusiness();
  const others = useJobOptions({filter: isOpenJob, chosen: running?.jobId});
  const team = useStops().today;

  // The member's own visits come first, then the rest of the team's.
  const options = useMemo(() => {
    const optionOf = stop => {
      const option = others.find(({value}) => value === stop.job.id);
      const when = `${stop === current ? 'Current visit' : 'Today'}, ${timesText(stop.visit, timeZone)}`;
      return {
        ...option,
        value: stop.job.id,
        label: stop.job.title,
        detail: [when, option?.detail].filter(Boolean).join(' · '),
      };
    };
    const own = [current, ...stops.today].filter(Boolean).map(optionOf);
    const seen = new Set();
    return [
      ...own,
      {value: null, label: GENERAL_TIME},
      ...team.filter(stop => isOpenJob(stop.job)).map(optionOf),
      ...others,
    ].filter(({value}) => !seen.has(value) && seen.add(value));
  }, [current, stops.today, team, others, timeZone]);

  return (
    <PickerPanel
      title={running ? 'Change job' : 'Clock in on'}
      options={options}
      value={running?.jobId}
      onChange={jobId =>
        showingFailure(() => (running ? changeJob : clockIn)(jobId))
      }
      onClose={onClose}
    />
  );
};

// `next` is the work to clock in on afterwards, if any.
const FinishQuestion = ({next, onClose}) => {
  const {running, runningName, forgotten, finish, switchTo} = useClocking();
  const {timeZone} = useBusiness();
  const now = useReadNow();
  const askAboutOverlaps = useOverlapQuestion();
  // As it was first shown, since a visit may move while the question is open.
  const [suggested] = useState(forgotten);
  const gone = !forgotten || !suggested;
  // It can also be stopped from another device.
  useEffect(() => {
    if (gone) {
      onClose();
    }
  }, [gone, onClose]);

  if (gone) {
    return null;
  }
  const {startAt} = running;
  const endOf = ({endDay, endTime}) =>
    instantOf(endDay, endTime, timeZone, suggested.endAt);
  const stop = async step => {
    const accepted = await askAboutOverlaps({...running, ...step.body});
    if (!accepted) {
      return false;
    }
    const closing = {...step, body: {...step.body, ...accepted}};
    return next ? switchTo(next.jobId, closing) : finish(closing);
  };
  const stopAt = endAt =>
    stop(
      endAt === suggested.endAt
        ? suggestedFinishStep(running, endAt, suggested)
        : finishStep(running, endAt),
    );
  return (
    <FormSheet
      title="When did you finish?"
      subtitle={`${runningName}, since ${dayText(dayOf(startAt, timeZone))}, ${startText(startAt, timeZone)}`}
      initialValues={endValues(suggested.endAt, timeZone)}
      schema={finishSchema(startAt, endOf, now)}
      submitLabel={next ? SWITCH : 'Clock out'}
      onClose={onClose}
      onSubmit={values => stopAt(endOf(values))}>
      <Text color="muted">
        {suggested.byVisit
          ? 'Your visit was due to end at this time. Change it if you worked longer.'
          : 'This is 8 hours after you clocked in. Change it to when you stopped.'}
        {!!next && ` Your clock then starts on ${next.name}.`}
      </Text>
      <DayAndTime side="end" />
      <Button
        variant="link"
        label="I finished just now"
        onPress={() => stop(clockOutStep(running, now()))}
      />
    </FormSheet>
  );
};

const QUESTIONS = {job: JobQuestion, finish: FinishQuestion};

export const ClockQuestions = () => {
  const [asked, setAsked] = useState(null);
  useEffect(() => {
    const listening = DeviceEventEmitter.addListener(CLOCK_QUESTION, setAsked);
    return () => listening.remove();
  }, []);
  const Question = QUESTIONS[asked?.question];
  return Question ? (
    <Question {...asked.props} onClose={() => setAsked(null)} />
  ) : null;
};
