// Says how a job was left. Ticks, parts and a signature made here are saved at once.
import {useEffect, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Signature from 'lucide-react-native/icons/signature';
import {
  Button,
  ChoiceField,
  DraftFormPage,
  showToast,
  TextField,
  TitledCard,
} from '~components/kit';
import {FoundToEdit} from '~components/records/Found';
import {GoneBanner} from '~components/records/GoneBanner';
import {inListOrder} from '~domain/jobs/checklist';
import {schemaOf} from '~domain/records/operations';
import {OUTCOME_NAMES} from '~domain/records/wrapUps/kind';
import {useDraft} from '~hooks/useDraft';
import {useRecord, useRelated} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {hideToast} from '~utils/notices';
import {createStep, editStep} from '~utils/steps';
import {ChecklistRow} from './ChecklistRow';
import {DeleteButton} from './DeleteButton';
import {PartRows, SignatureRows} from './JobRows';
import {PartSheet} from './PartSheet';

const OUTCOMES = Object.entries(OUTCOME_NAMES).map(([value, label]) => ({
  value,
  label,
}));

const valuesOf = ({outcome = null, note = ''}) => ({outcome, note});

// One that is ticked here stays in sight, so that a slip can be taken back.
const Unticked = ({job}) => {
  const items = useRelated('checklistItems', 'jobId', job.id);
  const [doneBefore] = useState(
    () => new Set(items.filter(item => item.done).map(({id}) => id)),
  );
  const shown = items.filter(({id, done}) => !(done && doneBefore.has(id)));
  const left = shown.filter(({done}) => !done).length;
  return (
    shown.length > 0 && (
      <TitledCard
        title={left ? `${left} not ticked` : 'All ticked'}
        edge={left ? 'accent' : 'success'}
        gap={0}>
        {inListOrder(shown).map(item => (
          <ChecklistRow key={item.id} item={item} />
        ))}
      </TitledCard>
    )
  );
};

const PartsAndSignature = ({job}) => {
  const {navigate} = useNavigation();
  const [part, setPart] = useState(null);
  const jobId = job.id;
  return (
    <>
      <TitledCard title="Parts used">
        <PartRows job={job} onOpen={setPart} />
        <Button
          variant="outline"
          icon={Plus}
          label="Add part"
          onPress={() => setPart({jobId})}
        />
      </TitledCard>
      <TitledCard title="Sign-off">
        <SignatureRows job={job} />
        <Button
          variant="outline"
          icon={Signature}
          label="Get a signature"
          onPress={() => navigate('Sign', {jobId})}
        />
      </TitledCard>
      {part && <PartSheet opened={part} onClose={() => setPart(null)} />}
    </>
  );
};

const Editor = ({job, isGone, id, outcome}) => {
  const navigation = useNavigation();
  const save = useSave();
  const draft = useDraft(id ?? `wrap-up/${job.id}`, 'wrapUps', 'wrap-up');
  const stored = useRecord('wrapUps', id);
  // The clock-out's toast would cover the form that it offers.
  useEffect(hideToast, []);

  // One that was deleted while it was being changed is saved as new.
  const submit = async (values, {initialValues}) => {
    const edited = stored ?? draft.saved;
    const step = edited
      ? editStep(
          'wrapUps',
          edited.id,
          stored ? initialValues : valuesOf(edited),
          values,
        )
      : createStep('wrapUps', {id: draft.recordId, jobId: job.id, ...values});
    await save(step, {alongside: draft.alongside});
    showToast('Wrap-up saved on this phone');
    navigation.goBack();
  };

  return (
    <DraftFormPage
      draft={draft}
      title="Wrap up"
      subtitle={job.title}
      initialValues={valuesOf({outcome})}
      stored={stored && valuesOf(stored)}
      schema={schemaOf('wrapUps.create').pick(['outcome', 'note'])}
      onSubmit={submit}>
      {isGone && <GoneBanner noun="job" />}
      <ChoiceField name="outcome" label="How did it go?" options={OUTCOMES} />
      <TextField
        multiline
        name="note"
        label="Note"
        placeholder="What was done, and what is left"
        hint="The office reads this, and may put it in the customer's report."
      />
      {!isGone && (
        <>
          <Unticked job={job} />
          <PartsAndSignature job={job} />
        </>
      )}
      {stored && (
        <DeleteButton kind="wrapUps" id={id} onDeleted={navigation.goBack} />
      )}
    </DraftFormPage>
  );
};

export const WrapUpForm = ({
  route: {
    params: {jobId, id, outcome},
  },
}) => (
  <FoundToEdit kind="jobs" id={jobId}>
    {(job, isGone) => (
      <Editor key={id ?? jobId} {...{job, isGone, id, outcome}} />
    )}
  </FoundToEdit>
);
