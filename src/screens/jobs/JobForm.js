// Adds a job, with its customer if they are new, or edits one.
import {CommonActions} from '@react-navigation/native';
import {NewJobFields} from '~components/jobs/NewJobFields';
import {
  Avatar,
  DecimalField,
  FormPage,
  PickerField,
  SubmitButton,
  TextField,
} from '~components/kit';
import {FoundToEdit} from '~components/records/Found';
import {GoneBanner} from '~components/records/GoneBanner';
import {useShowSaved} from '~components/records/useShowSaved';
import {siteAt} from '~domain/jobs/places';
import {useLayout} from '~hooks/useLayout';
import {useReadNow} from '~hooks/useNow';
import {usePeople} from '~hooks/usePeople';
import {useBusiness, useRecord, useRelated} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {
  blankJobValues,
  jobFormSchema,
  stepsToAdd,
  stepsToEdit,
  valuesOfJob,
} from './jobFormRules';

const SAVE_AND_BOOK = {label: 'Save and book', intent: 'book'};

const AssigneesField = ({job}) => {
  const {all} = usePeople();
  const now = useReadNow();
  const booked = useRelated('visits', 'jobId', job?.id)
    .filter(visit => visit.endAt > now())
    .map(visit => visit.assigneeId);
  const options = all
    .filter(
      ({id, status}) => status !== 'removed' || job?.assigneeIds.includes(id),
    )
    .map(({id, name, colorKey}) => ({
      value: id,
      label: name,
      detail: booked.includes(id) && 'Has a visit to come, so stays on the job',
      left: <Avatar {...{name, colorKey}} />,
    }));
  return (
    <PickerField
      multiple
      name="assigneeIds"
      label="Assigned to"
      placeholder="Nobody yet"
      options={options}
    />
  );
};

const JobFields = ({job, autoFocus}) => (
  <>
    <NewJobFields askEmail keepsAddress={!!job} autoFocus={autoFocus} />
    <DecimalField
      name="quotedAmount"
      label="Quoted amount"
      hint="Before tax. Technicians never see it."
      places={2}
    />
    <AssigneesField job={job} />
    <TextField
      multiline
      name="description"
      label="Description"
      hint="Everyone on the job can read this."
    />
  </>
);

const AddJob = ({customerId, siteId, navigation}) => {
  const business = useBusiness();
  const customer = useRecord('customers', customerId);
  const sites = useRelated('sites', 'customerId', customerId);
  const site =
    sites.find(({id}) => id === siteId) ?? siteAt(sites, customer?.address);
  const save = useSave();
  const {short} = useLayout();
  const showSaved = useShowSaved('jobs');

  // The job takes the form's place, so that booking leads back to it.
  const book = jobId =>
    navigation.dispatch(state => {
      const routes = [
        ...state.routes.slice(0, -1),
        {name: 'Job', params: {id: jobId}},
        {name: 'VisitForm', params: {jobId}},
      ];
      return CommonActions.reset({...state, routes, index: routes.length - 1});
    });

  const submit = async (values, {intent}) => {
    const {jobId, steps} = stepsToAdd(values, business);
    await save(steps);
    (intent === 'book' ? book : showSaved)(jobId);
  };

  return (
    <FormPage
      title="New job"
      initialValues={blankJobValues(customer, site)}
      schema={jobFormSchema}
      extraActions={[!short && SAVE_AND_BOOK]}
      onSubmit={submit}>
      <JobFields autoFocus />
      {short && <SubmitButton variant="outline" {...SAVE_AND_BOOK} />}
    </FormPage>
  );
};

const EditJob = ({job, isGone, navigation}) => {
  const business = useBusiness();
  const save = useSave();
  const submit = async (values, {initialValues}) => {
    await save(stepsToEdit(job.id, initialValues, values, business));
    navigation.goBack();
  };
  return (
    <FormPage
      title="Edit job"
      stored={valuesOfJob(job)}
      schema={jobFormSchema}
      onSubmit={submit}>
      {isGone && <GoneBanner noun="job" />}
      <JobFields job={job} />
    </FormPage>
  );
};

export const JobForm = ({route: {params = {}}, navigation}) =>
  params.id ? (
    <FoundToEdit kind="jobs" id={params.id}>
      {(job, isGone) => <EditJob {...{job, isGone, navigation}} />}
    </FoundToEdit>
  ) : (
    <AddJob
      customerId={params.customerId}
      siteId={params.siteId}
      navigation={navigation}
    />
  );
