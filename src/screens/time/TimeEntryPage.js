// Adds time by hand, or corrects an entry.
import {useState} from 'react';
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
import {isLongShift, LONG_SHIFT_HOURS, needsReview} from '~domain/time/labor';
import {durationText, minutesOf} from '~domain/time/timesheet';
import {useAccount} from '~hooks/useAccount';
import {useReadNow, useToday} from '~hooks/useNow';
import {useRecordOrFetch} from '~hooks/useOlderRecords';
import {usePeople} from '~hooks/usePeople';
import {useSave} from '~hooks/useSave';
import {createStep, deleteStep, editStep} from '~utils/steps';
import {DayAndTime} from './DayAndTime';
import {
  entryFormSchema,
  entryFrom,
  entryValues,
  finishedEntryFrom,
  isRetimed,
} from './timeEntryForm';
import {useOverlapQuestion} from './useOverlapQuestion';
import {GENERAL_TIME} from './wording';

const EntryTimes = ({form, entry, running}) => {
  const {business, can} = useAccount();
  const now = useReadNow();
  const {values, setFieldValue} = form;
  const finished = finishedEntryFrom(values, business.timeZone, entry);
  const long = finished
    ? isLongShift(finished.startAt, finished.endAt)
    : running && needsReview(entry, now());
  const hint = finished
    ? durationText(minutesOf(finished))
    : running && 'Empty while the clock runs';
  return (
    <>
      <DayAndTime
        side="start"
        onDayChange={day =>
          values.endDay === values.startDay && setFieldValue('endDay', day)
        }
      />
      <DayAndTime side="end" clearable={running} hint={hint || undefined} />
      {long && !values.reviewed && (
        <Banner
          message={`This shift is over ${LONG_SHIFT_HOURS} hours. Check its times.`}
        />
      )}
      {long && finished && can('manageTeam') && (
        <SwitchField
          name="reviewed"
          label="These hours are right"
          hint="Takes the shift off Needs attention"
        />
      )}
    </>
  );
};

const EntryForm = ({entry, day, navigation}) => {
  const {business, can} = useAccount();
  const now = useReadNow();
  const agreesToOverlap = useOverlapQuestion();
  const people = usePeople();
  const today = useToday();
  const save = useSave();
  const office = can('manageTeam');
  const running = !!entry.id && !entry.endAt;

  const submit = async values => {
    const body = entryFrom(values, business.timeZone, entry);
    const moved = isRetimed(body, entry) || body.memberId !== entry.memberId;
    if (moved && !(await agreesToOverlap({...entry, ...body}))) {
      return;
    }
    await save(
      entry.id
        ? editStep('timeEntries', entry.id, entry, body)
        : createStep('timeEntries', body),
    );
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
      initialValues={entryValues(entry, business.timeZone, day ?? today)}
      schema={entryFormSchema(entry, business.timeZone, now)}
      onSubmit={submit}>
      {form => (
        <>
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
          <JobPickerField none={GENERAL_TIME} />
          <EntryTimes {...{form, entry, running}} />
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
  // The entry as it was when the form opened, so that only the user's changes are sent.
  const [opened, setOpened] = useState(id ? record : {memberId, jobId});
  if (record && !opened) {
    setOpened(record);
  }

  return opened ? (
    <EntryForm entry={opened} day={day} navigation={navigation} />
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
