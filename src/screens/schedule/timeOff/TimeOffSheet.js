// Adds, changes or deletes time off, and names the visits that it falls on.
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  Banner,
  Button,
  DateField,
  FormSheet,
  PickerField,
  showToast,
  SwitchField,
  TextField,
  TimeField,
  useForm,
} from '~components/kit';
import {KINDS} from '~domain/records/kinds';
import {schemaOf} from '~domain/records/operations';
import {pick} from '~domain/records/pick';
import {timeOffClashes} from '~domain/schedule/timeOff';
import {byStart} from '~domain/schedule/wallTime';
import {briefTitle, whenText} from '~domain/schedule/wording';
import {textField} from '~domain/schemas/fields';
import {usePeople} from '~hooks/usePeople';
import {useBusiness, useTable} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {countOf} from '~utils/countOf';
import {createStep, deleteStep, editStep} from '~utils/steps';
import {personOption} from '../personOption';
import {useScheduledVisits} from '../useScheduledVisits';

const CLOSED = {value: 'closed', label: 'Everyone: the business is closed'};
const WHEN = KINDS.timeOff.together[0].names;
const SCHEMA = schemaOf('timeOff.create');
const FIELDS = Object.keys(SCHEMA.fields);
// An empty person means a closure, so the form makes that a choice of its own.
const FORM_SCHEMA = SCHEMA.shape({
  who: textField().required('Choose who is off.'),
});

const prepare = ({who, partDay, fromTime, toTime, ...rest}) => ({
  ...rest,
  who,
  memberId: who === CLOSED.value ? null : who,
  fromTime: partDay ? fromTime : null,
  toTime: partDay ? toTime : null,
});

// The days and times travel together, or two people's edits could leave an end before its start.
const changeStep = (off, body) => {
  const step = editStep('timeOff', off.id, off, body);
  const when = WHEN.some(field => step && field in step.body);
  return (
    step && {
      ...step,
      body: {...step.body, ...(when && pick(body, WHEN))},
      basedOn: off,
    }
  );
};

const BookedMeanwhile = () => {
  const planned = prepare(useForm().values);
  const {timeZone} = useBusiness();
  const jobs = useTable('jobs');
  const visits = useScheduledVisits();
  const booked = FORM_SCHEMA.isValidSync(planned)
    ? timeOffClashes(visits, [FORM_SCHEMA.cast(planned)], timeZone)
    : [];
  const [first] = booked.map(({visit}) => visit).sort(byStart);
  return (
    !!first && (
      <Banner
        icon={TriangleAlert}
        message={`${countOf(booked.length, 'visit')} will need moving, starting with ${briefTitle(jobs.get(first.jobId).title)}, ${whenText(first, timeZone)}`}
      />
    )
  );
};

// Without `off`, it adds some from `day`, for `personId` if that is given.
export const TimeOffSheet = ({off, day, personId, onClose}) => {
  const {workStartsAt, workEndsAt} = useBusiness();
  const people = usePeople();
  const save = useSave();
  const offered = people.techniciansFirst.filter(
    ({id, status}) => status !== 'removed' || id === off?.memberId,
  );

  const submit = async values => {
    const body = pick(values, FIELDS);
    await save([off ? changeStep(off, body) : createStep('timeOff', body)]);
    onClose();
    showToast(body.memberId ? 'Time off saved' : 'Closure saved');
  };
  const remove = async () => {
    const key = await save({...deleteStep('timeOff', off.id), basedOn: off});
    const undo = () =>
      save(createStep('timeOff', {id: off.id, ...pick(off, FIELDS)}), {
        undoing: key,
      });
    onClose();
    showToast('Deleted', {action: {label: 'Undo', onPress: undo}});
  };

  return (
    <FormSheet
      title={off ? 'Change time off' : 'Add time off'}
      initialValues={{
        who: off ? (off.memberId ?? CLOSED.value) : (personId ?? null),
        firstDay: off?.firstDay ?? day,
        lastDay: off?.lastDay ?? day,
        partDay: Boolean(off?.fromTime || off?.toTime),
        fromTime: off?.fromTime ?? (off?.toTime ? '' : workStartsAt),
        toTime: off?.toTime ?? (off?.fromTime ? '' : workEndsAt),
        note: off?.note ?? '',
      }}
      schema={FORM_SCHEMA}
      prepare={prepare}
      submitLabel="Save"
      summary={<BookedMeanwhile />}
      onSubmit={submit}
      onClose={onClose}>
      {({values, setFieldValue}) => {
        const oneDay = values.firstDay === values.lastDay;
        return (
          <>
            <PickerField
              name="who"
              label="Who"
              options={[...offered.map(personOption), CLOSED]}
            />
            <DateField
              name="firstDay"
              label="First day"
              onChange={first =>
                (oneDay || first > values.lastDay) &&
                setFieldValue('lastDay', first)
              }
            />
            <DateField name="lastDay" label="Last day" />
            <SwitchField name="partDay" label="Part of a day" />
            {values.partDay && (
              <>
                <TimeField
                  name="fromTime"
                  label={oneDay ? 'From' : 'From, on the first day'}
                />
                <TimeField
                  name="toTime"
                  label={oneDay ? 'Until' : 'Until, on the last day'}
                />
              </>
            )}
            <TextField name="note" label="Reason (optional)" />
            {off && (
              <Button variant="link" label="Delete time off" onPress={remove} />
            )}
          </>
        );
      }}
    </FormSheet>
  );
};
