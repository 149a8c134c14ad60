// Adds time by hand, or corrects an entry.
import {useState} from 'react';
import {JobPickerField} from '~components/jobs/JobPickerField';
import {
  Banner,
  Button,
  confirmAction,
  DateField,
  ErrorState,
  FormPage,
  LoadingState,
  Page,
  PickerField,
  Row,
  showToast,
  SwitchField,
  TextField,
  TimeField,
} from '~components/kit';
import {LONG_SHIFT_HOURS} from '~domain/labor';
import {useAccount} from '~hooks/useAccount';
import {useDevice} from '~hooks/useDevice';
import {useToday} from '~hooks/useNow';
import {useRecordOrFetch} from '~hooks/useOlderRecords';
import {usePeople} from '~hooks/usePeople';
import {useSave} from '~hooks/useSave';
import {createStep, deleteStep, editStep} from '~utils/steps';
import {
  entryFormSchema,
  entryFrom,
  entryValues,
  refuseImpossible,
} from './timeEntryForm';
import {GENERAL_TIME} from './workName';

const EntryForm = ({entry, navigation}) => {
  const {business, can} = useAccount();
  const {now} = useDevice();
  const people = usePeople();
  const today = useToday();
  const save = useSave();
  const office = can('manageTeam');
  const running = !!entry.id && !entry.endAt;

  const submit = async values => {
    const body = entryFrom(values, business.timeZone, entry);
    if (body.startAt !== entry.startAt || body.endAt !== entry.endAt) {
      refuseImpossible(body, now());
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
      initialValues={entryValues(entry, business.timeZone, today)}
      schema={entryFormSchema(running)}
      onSubmit={submit}>
      {form => (
        <>
          {entry.flagged && (
            <Banner
              message={`This shift is over ${LONG_SHIFT_HOURS} hours. Check its times.`}
            />
          )}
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
          <Row align="flex-start" gap={12}>
            <DateField
              grow
              name="startDay"
              label="Day started"
              onChange={day =>
                form.values.endDay === form.values.startDay &&
                form.setFieldValue('endDay', day)
              }
            />
            <TimeField grow name="startTime" label="Time started" />
          </Row>
          <Row align="flex-start" gap={12}>
            <DateField grow name="endDay" label="Day finished" />
            <TimeField
              grow
              name="endTime"
              label="Time finished"
              clearable={running}
              hint={running ? 'Empty while the clock runs' : undefined}
            />
          </Row>
          <TextField name="note" label="Note" multiline />
          {office && entry.flagged && (
            <SwitchField
              name="reviewed"
              label="These hours are right"
              hint="Takes the shift off Needs attention"
            />
          )}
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
  const {id, jobId, memberId = account.memberId} = route.params ?? {};
  const {record, loading, error, retry} = useRecordOrFetch('timeEntries', id);
  // The entry as it was when the form opened, so that only the user's changes are sent.
  const [opened, setOpened] = useState(id ? record : {memberId, jobId});
  if (record && !opened) {
    setOpened(record);
  }

  return opened ? (
    <EntryForm entry={opened} navigation={navigation} />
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
