// Books visits, or edits one. Params: `id`, or any of `jobId`, `assigneeId`, `day`, `time` and `minutes`.
import {memo, useCallback, useMemo} from 'react';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Repeat from 'lucide-react-native/icons/repeat';
import {v4 as newId} from 'uuid';
import {JobPickerField} from '~components/jobs/JobPickerField';
import {newJobSteps, newJobValues} from '~components/jobs/newJob';
import {NewJobFields} from '~components/jobs/NewJobFields';
import {
  BlankState,
  Chips,
  ChoiceField,
  Fact,
  FormPage,
  FormPart,
  Page,
  Text,
  TextField,
  useForm,
} from '~components/kit';
import {GoneBanner} from '~components/records/GoneBanner';
import {dayOf, formatDay} from '~domain/calendar/calendar';
import {derivedId} from '~domain/records/sharedRules';
import {planEdit, planVisits} from '~domain/schedule/booking';
import {clashesOf} from '~domain/schedule/overlaps';
import {isRepeating, thisAndFollowing} from '~domain/schedule/repeats';
import {repeatText, whenText} from '~domain/schedule/wording';
import {useLastKnown} from '~hooks/useLastKnown';
import {useBusiness, useRecord} from '~hooks/useRecords';
import {countOf} from '~utils/countOf';
import {ClashBanner} from './banners/ClashBanner';
import {FreeSlots} from './form/FreeSlots';
import {RepeatFields, RunFields} from './form/RepeatFields';
import {useOpeningValues} from './form/useOpeningValues';
import {bookingOf, valuesOfVisit, visitFormSchema} from './form/visitValues';
import {WhenFields} from './form/WhenFields';
import {WhoField} from './form/WhoField';
import {useNoToast} from './useNoToast';
import {useScheduledVisits} from './useScheduledVisits';
import {useVisitWrites} from './useVisitWrites';

const JOB_CHOICES = [
  {value: false, label: 'Existing job'},
  {value: true, label: 'New job'},
];
const SCOPES = [
  {value: false, label: 'Only this visit'},
  {value: true, label: 'This and the following'},
];

const JobFields = ({offerNew}) => {
  const {values, setValues, setFieldValue} = useForm();
  const addNew = {
    label: 'New job',
    onPress: title => setValues({...values, forNewJob: true, title}),
  };
  return (
    <>
      {offerNew && (
        <Chips
          label="What the visit is for"
          options={JOB_CHOICES}
          value={values.forNewJob}
          onChange={value => setFieldValue('forNewJob', value)}
        />
      )}
      {values.forNewJob ? (
        <NewJobFields autoFocus />
      ) : (
        <JobPickerField addNew={offerNew && addNew} />
      )}
    </>
  );
};

const WhoAndWhen = memo(({others}) => (
  <>
    <WhoField others={others} />
    <WhenFields />
    <FreeSlots others={others} />
  </>
));

// It takes the booking as text, so that typing a name or a note does not plan a year again.
const Outcome = memo(({bookingJson, plan, visits}) => {
  const {timeZone} = useBusiness();
  const {add = [], change = []} = plan(JSON.parse(bookingJson));
  const planned = [...change.map(([, after]) => after), ...add];
  const lastStart = planned
    .map(visit => visit.startAt)
    .sort()
    .pop();
  return (
    <>
      <ClashBanner clashes={clashesOf(planned, visits)} />
      {planned.length > 1 && (
        <Text variant="label" align="center">
          {planned.length} visits, the last on{' '}
          {formatDay(dayOf(lastStart, timeZone), 'ddd, MMM D, YYYY')}
        </Text>
      )}
    </>
  );
});

const Summary = props => {
  const booking = bookingOf({...useForm().values, notes: ''});
  return (
    booking && <Outcome bookingJson={JSON.stringify(booking)} {...props} />
  );
};

const Editor = ({visit, isGone, params, onDone}) => {
  const business = useBusiness();
  const zone = business.timeZone;
  const visits = useScheduledVisits();
  const write = useVisitWrites();
  useNoToast();
  const opening = useOpeningValues(visit, params, visits);
  const others = useMemo(
    () => visits.filter(each => each.id !== visit?.id),
    [visits, visit],
  );
  const later = useMemo(
    () => (visit && isRepeating(visit) ? thisAndFollowing(visit, others) : []),
    [visit, others],
  );

  const plan = useCallback(
    booking =>
      visit
        ? planEdit(
            [visit, ...(booking.andFollowing ? later : [])],
            booking,
            zone,
            part => derivedId(visit.id, `series/${part}`),
          )
        : {add: planVisits(booking, zone, () => newId())},
    [visit, later, zone],
  );

  const submit = async values => {
    const {jobId, steps} = values.forNewJob
      ? newJobSteps(values, business)
      : values;
    const {add, change = []} = plan(bookingOf({...values, jobId}));
    const count = add.length + change.length;
    await write(
      // A later visit that someone has moved meanwhile stays where they put it.
      {first: steps, add, change, givesWay: ({id}) => id !== visit.id},
      visit || count > 1
        ? `${countOf(count, 'visit')} ${visit ? 'saved' : 'booked'}`
        : `Booked for ${whenText(add[0], zone)}`,
    );
    onDone();
  };

  return (
    <FormPage
      title={visit ? 'Edit visit' : 'Book a visit'}
      initialValues={{...newJobValues(), ...opening}}
      stored={visit && valuesOfVisit(visit, zone)}
      schema={visitFormSchema}
      submitLabel={visit ? 'Save' : 'Book'}
      summary={<Summary plan={plan} visits={visits} />}
      onSubmit={submit}>
      {isGone && <GoneBanner noun="visit" />}
      {later.length > 0 && (
        <ChoiceField name="andFollowing" label="Change" options={SCOPES} />
      )}
      <JobFields offerNew={!visit && !opening.jobId} />
      <FormPart names={['assigneeIds', 'day', 'time', 'minutes']}>
        <WhoAndWhen others={others} />
      </FormPart>
      {!visit && <RunFields />}
      {visit && isRepeating(visit) ? (
        <Fact icon={Repeat}>
          {`${repeatText(visit.repeat)}, ${countOf(later.length, 'more time')}`}
        </Fact>
      ) : (
        <RepeatFields />
      )}
      <TextField multiline name="notes" label="Notes for the visit" />
    </FormPage>
  );
};

export const VisitForm = ({route: {params = {}}, navigation}) => {
  const record = useRecord('visits', params.id);
  const visit = useLastKnown(params.id, record);
  return params.id && !visit ? (
    <Page title="Edit visit">
      <BlankState
        icon={CalendarX}
        title="This visit is gone"
        message="It may have been deleted."
        action={{
          label: 'Open the schedule',
          onPress: () => navigation.navigate('Schedule'),
        }}
      />
    </Page>
  ) : (
    <Editor
      visit={visit}
      isGone={!!visit && !record}
      params={params}
      onDone={navigation.goBack}
    />
  );
};
