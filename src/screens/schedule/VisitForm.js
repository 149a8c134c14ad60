// Books visits, or edits one. Params: `id`, or any of `jobId`, `assigneeId`, `day`, `time` and `minutes`.
import {memo, useMemo} from 'react';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Repeat from 'lucide-react-native/icons/repeat';
import {JobPickerField} from '~components/jobs/JobPickerField';
import {newJobSteps, newJobValues} from '~components/jobs/newJob';
import {NewJobFields} from '~components/jobs/NewJobFields';
import {
  BlankState,
  Chips,
  Fact,
  FormPage,
  FormPart,
  Page,
  TextField,
  useForm,
} from '~components/kit';
import {GoneBanner} from '~components/records/GoneBanner';
import {mergeSets} from '~domain/edits/merges';
import {isRepeating} from '~domain/schedule/repeats';
import {crewAt, daysIn, inScope} from '~domain/schedule/wholeBooking';
import {repeatText, whenText} from '~domain/schedule/wording';
import {useLastKnown} from '~hooks/useLastKnown';
import {useBusiness, useRecord} from '~hooks/useRecords';
import {countOf} from '~utils/countOf';
import {FreeSlots} from './form/FreeSlots';
import {PlanPreview, PlanSummary} from './form/PlanPreview';
import {RepeatFields, RunFields} from './form/RepeatFields';
import {ScopeFields} from './form/ScopeFields';
import {useFormPlan} from './form/useFormPlan';
import {useOpeningValues} from './form/useOpeningValues';
import {valuesOfVisit, visitFormSchema, wantedOf} from './form/visitValues';
import {WhenFields} from './form/WhenFields';
import {WhoField} from './form/WhoField';
import {useNoToast} from './useNoToast';
import {useBooking, usePreviewer} from './usePlanning';
import {useScheduledVisits} from './useScheduledVisits';
import {useVisitWrites} from './useVisitWrites';

const JOB_CHOICES = [
  {value: false, label: 'Existing job'},
  {value: true, label: 'New job'},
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

// Only whether the notes have changed matters to a preview, so typing them plans nothing again.
const useShown = preview => {
  const {values, initialValues} = useForm();
  const isNoted = values.notes !== initialValues.notes;
  const notes = `${initialValues.notes}${isNoted ? '…' : ''}`;
  return preview(wantedOf({...values, notes}));
};

const Summary = ({preview}) => <PlanSummary preview={useShown(preview)} />;

// One visit needs no list: the form is its preview.
const Preview = ({preview}) => {
  const shown = useShown(preview);
  const isWide = useForm().values.reach !== 'this';
  return (shown.count > 1 || isWide) && <PlanPreview preview={shown} />;
};

// "Who goes" follows the choice of crew, and keeps whom the user has added or taken off.
const crewFollowing = (visit, booking, zone) => (scope, values) => ({
  assigneeIds: mergeSets({
    base: crewAt(visit, booking, values, zone),
    theirs: crewAt(visit, booking, scope, zone),
    mine: values.assigneeIds,
  }),
});

const RepeatFact = ({visit, booking, zone}) => {
  const rest = inScope(visit, booking, {reach: 'following'}, zone);
  return (
    <Fact icon={Repeat}>
      {`${repeatText(visit.repeat)}, ${countOf(daysIn(rest, zone).length - 1, 'more time')}`}
    </Fact>
  );
};

const Editor = ({visit, isGone, params, onDone}) => {
  const business = useBusiness();
  const zone = business.timeZone;
  const visits = useScheduledVisits();
  const booking = useBooking(visit);
  const write = useVisitWrites();
  useNoToast();
  const opening = useOpeningValues(visit, params, visits);
  const others = useMemo(() => {
    const beside = visit ? inScope(visit, booking, {crew: true}, zone) : [];
    return visits.filter(each => !beside.includes(each));
  }, [visits, visit, booking, zone]);
  const plan = useFormPlan(visit, booking);
  const preview = usePreviewer(plan);

  const submit = async values => {
    const {jobId, steps} = values.forNewJob
      ? newJobSteps(values, business)
      : values;
    const wanted = wantedOf({...values, jobId});
    const changes = plan(wanted);
    const count = preview(wanted).count || 1;
    await write(
      // Another visit that someone has moved meanwhile stays where they put it.
      {first: steps, ...changes, givesWay: ({id}) => id !== visit.id},
      visit || count > 1
        ? `${countOf(count, 'visit')} ${visit ? 'saved' : 'booked'}`
        : `Booked for ${whenText(changes.add[0], zone)}`,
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
      summary={<Summary preview={preview} />}
      onSubmit={submit}>
      {isGone && <GoneBanner noun="visit" />}
      {visit && (
        <ScopeFields
          {...{visit, booking}}
          label="Change"
          onChange={crewFollowing(visit, booking, zone)}
        />
      )}
      <JobFields offerNew={!visit && !opening.jobId} />
      <FormPart names={['assigneeIds', 'day', 'time', 'minutes']}>
        <WhoAndWhen others={others} />
      </FormPart>
      {!visit && <RunFields />}
      {visit && isRepeating(visit) && (
        <RepeatFact {...{visit, booking, zone}} />
      )}
      {daysIn(booking, zone).length < 2 && !booking.some(isRepeating) && (
        <RepeatFields />
      )}
      <TextField multiline name="notes" label="Notes for the visit" />
      <Preview preview={preview} />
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
