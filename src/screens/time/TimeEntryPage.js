// Adds time by hand, or corrects an entry.
import {BilledNotice} from '~components/billing/BilledNotice';
import {JobPickerField} from '~components/jobs/JobPickerField';
import {
  Banner,
  Button,
  confirmAction,
  ErrorState,
  FormPage,
  LoadingState,
  Page,
  PickerField,
  showToast,
  SwitchField,
  TextField,
} from '~components/kit';
import {GoneBanner} from '~components/records/GoneBanner';
import {overlapsOf} from '~domain/time/doubledTime';
import {isLongShift, isMistimed, LONG_SHIFT_HOURS} from '~domain/time/labor';
import {durationText, minutesOf} from '~domain/time/timesheet';
import {useAccount} from '~hooks/useAccount';
import {useLastKnown} from '~hooks/useLastKnown';
import {useReadNow, useToday} from '~hooks/useNow';
import {useRecordOrFetch} from '~hooks/useOlderRecords';
import {usePeople} from '~hooks/usePeople';
import {useReadTables, useRelated, useTable} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {deleteStep} from '~utils/steps';
import {DayAndTime} from './DayAndTime';
import {
  acceptedByReview,
  entryFormSchema,
  entryFrom,
  entryStep,
  entryValues,
  finishedEntryFrom,
  isRetimed,
} from './timeEntryForm';
import {useDoubledEntry} from './useDoubledEntry';
import {useOverlapQuestion} from './useOverlapQuestion';
import {GENERAL_TIME, overlappedText, workName} from './wording';

const EntryTimes = ({form, entry, running, doubled}) => {
  const {business, can} = useAccount();
  const now = useReadNow();
  const jobs = useTable('jobs');
  const entries = useRelated('timeEntries', 'memberId', entry.memberId);
  const {values, setFieldValue} = form;
  const finished = finishedEntryFrom(values, business.timeZone, entry);
  const long = finished
    ? isLongShift(finished.startAt, finished.endAt)
    : running && isLongShift(entry.startAt, now());
  const mistimed =
    isMistimed(entry) && !(finished && isRetimed(finished, entry));
  const overlaps = doubled ? overlapsOf({...entry, ...finished}, entries) : [];
  const doubt = [
    long
      ? `This shift is over ${LONG_SHIFT_HOURS} hours. Check its times.`
      : mistimed && 'The phone’s clock may have been wrong. Check these times.',
    overlaps.some(({id}) => id === doubled.id) &&
      `This overlaps ${overlappedText(doubled, jobs, business.timeZone, overlaps.length - 1)}, so that time counts twice.`,
  ]
    .filter(Boolean)
    .join(' ');
  const dropReview = () => setFieldValue('reviewed', false);
  const hint = finished
    ? durationText(minutesOf(finished))
    : running && 'Empty while the clock runs';
  return (
    <>
      <DayAndTime
        side="start"
        onChange={dropReview}
        onDayChange={day =>
          values.endDay === values.startDay && setFieldValue('endDay', day)
        }
      />
      <DayAndTime
        side="end"
        clearable={running}
        hint={hint || undefined}
        onChange={dropReview}
      />
      {!!doubt && !values.reviewed && <Banner message={doubt} />}
      {!!doubt && finished && can('manageTeam') && (
        <SwitchField
          name="reviewed"
          label="These hours are right"
          hint="Takes the shift off Needs attention"
        />
      )}
    </>
  );
};

const EntryForm = ({entry: saved, isGone, day, navigation}) => {
  const doubled = useDoubledEntry(saved);
  // An earlier review did not see this overlap.
  const entry = doubled ? {...saved, reviewed: false} : saved;
  const readTables = useReadTables();
  const {business, can} = useAccount();
  const now = useReadNow();
  const askAboutOverlaps = useOverlapQuestion();
  const people = usePeople();
  const jobs = useTable('jobs');
  const today = useToday();
  const save = useSave();
  const office = can('manageTeam');
  const running = !!entry.id && !entry.endAt;
  const stored = entryValues(entry, business.timeZone, day ?? today);

  const submit = async values => {
    const body = entryFrom(values, business.timeZone, entry);
    const moved = isRetimed(body, entry) || body.memberId !== entry.memberId;
    const accepted = moved
      ? await askAboutOverlaps({...entry, ...body})
      : acceptedByReview(body, entry, readTables().timeEntries.all);
    if (!accepted) {
      return false;
    }
    await save(entryStep({...body, ...accepted}, entry));
    showToast('Time saved');
    navigation.goBack();
  };

  const remove = async form => {
    const agreed = await confirmAction({
      title: 'Delete this time entry?',
      message: 'Its hours leave the week and the labor cost.',
      action: 'Delete',
      danger: true,
    });
    if (agreed) {
      // So that the form closes without asking about what was typed.
      form.resetForm();
      await save(deleteStep('timeEntries', entry.id));
      showToast('Time entry deleted');
      navigation.goBack();
    }
  };

  return (
    <FormPage
      title={entry.id ? 'Edit time' : 'Add time'}
      initialValues={stored}
      stored={entry.id && stored}
      schema={entryFormSchema(entry, business.timeZone, now)}
      onSubmit={submit}>
      {form => (
        <>
          {isGone && <GoneBanner noun="time entry" />}
          <BilledNotice kind="timeEntries" id={entry.id} />
          {office && (
            <PickerField
              name="memberId"
              label="Person"
              options={people.all
                .filter(
                  ({id, status}) =>
                    status !== 'removed' || id === entry.memberId,
                )
                .map(({id, name}) => ({value: id, label: name}))}
            />
          )}
          <JobPickerField
            none={GENERAL_TIME}
            placeholder={workName(form.values.jobId, jobs)}
          />
          <EntryTimes {...{form, entry, running, doubled}} />
          <TextField name="note" label="Note" multiline />
          {!!entry.id && (
            <Button
              variant="dangerOutline"
              label="Delete entry"
              onPress={() => remove(form)}
            />
          )}
        </>
      )}
    </FormPage>
  );
};

export const TimeEntryPage = ({route, navigation}) => {
  const account = useAccount();
  const {id, jobId, day, memberId = account.memberId} = route.params ?? {};
  const {record, loading, error, retry} = useRecordOrFetch('timeEntries', id);
  const known = useLastKnown(id, record);
  const entry = id ? known : {memberId, jobId};

  return entry ? (
    <EntryForm
      entry={entry}
      isGone={!!id && !record}
      day={day}
      navigation={navigation}
    />
  ) : (
    <Page title="Edit time">
      {loading ? (
        <LoadingState />
      ) : (
        <ErrorState
          title="This time entry was not found"
          error={error}
          onRetry={retry}
        />
      )}
    </Page>
  );
};
