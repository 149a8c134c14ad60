// Writes a note, or edits any document's name, caption, label and who sees it.
import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {JobPickerField} from '~components/jobs/JobPickerField';
import {
  ChoiceField,
  DraftFormPage,
  showToast,
  SwitchField,
  TextField,
} from '~components/kit';
import {FoundToEdit} from '~components/records/Found';
import {GoneBanner} from '~components/records/GoneBanner';
import {retitled} from '~domain/documents/files';
import {PHOTO_LABEL_NAMES} from '~domain/records/documents/kind';
import {schemaOf} from '~domain/records/operations';
import {fieldRefusal} from '~domain/refusals';
import {useAccount} from '~hooks/useAccount';
import {useDraft} from '~hooks/useDraft';
import {useLayout} from '~hooks/useLayout';
import {useRecord} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {shareUnsentText} from '~screens/sync/useUnsent';
import {createStep, editStep} from '~utils/steps';
import {documentValues, noteSchema} from './documentValues';

const LABELS = [['', 'None'], ...Object.entries(PHOTO_LABEL_NAMES)].map(
  ([value, label]) => ({value, label}),
);

// Whether the document and its place went at the same moment.
const useWentTogether = (isHere, hasPlace) => {
  const [hadBoth, setHadBoth] = useState(false);
  if ((isHere || hasPlace) && hadBoth !== (isHere && hasPlace)) {
    setHadBoth(!hadBoth);
  }
  return hadBoth && !isHere && !hasPlace;
};

// It leaves the form open, since sharing may be called off.
const shareCopy = async ({title, body, caption}) => {
  await shareUnsentText([title, body, caption].filter(Boolean).join('\n\n'));
  return false;
};

const Editor = ({document, isGone}) => {
  const navigation = useNavigation();
  const save = useSave();
  const {can} = useAccount();
  const {short} = useLayout();
  const {id, kind, jobId, customerId} = document;
  const isNote = kind === 'note';
  const hasPlace = !!useRecord(
    jobId ? 'jobs' : 'customers',
    jobId ?? customerId,
  );
  const wentWithPlace = useWentTogether(!isGone, hasPlace);
  // A technician cannot tell a deleted note from a hidden one, which must not come back.
  const isNew = !id || (isGone && isNote && (can('runJobs') || wentWithPlace));
  const canSave = isNew || !isGone;
  const needsJob = isNew && !hasPlace;
  const draft = useDraft(
    id ?? `note/${jobId ?? customerId}`,
    'documents',
    isNote ? 'note' : `${kind}'s details`,
  );

  const stepFor = ({jobId: chosenId, ...values}, opened) => {
    const edited = isNew ? draft.saved : document;
    if (edited) {
      return editStep(
        'documents',
        edited.id,
        isNew ? documentValues(edited) : opened,
        {
          ...values,
          title: retitled(edited, values.title),
        },
      );
    }
    if (needsJob && !chosenId) {
      throw fieldRefusal('jobId', 'Choose the job to keep it with.');
    }
    const place = needsJob ? {jobId: chosenId} : {jobId, customerId};
    return createStep('documents', {
      id: draft.recordId,
      kind,
      ...place,
      ...values,
    });
  };

  const submit = async (values, {initialValues}) => {
    await save(stepFor(values, initialValues), {alongside: draft.alongside});
    showToast('Saved on this phone');
    navigation.goBack();
  };

  return (
    <DraftFormPage
      draft={draft}
      title={id ? `Edit ${kind}` : 'New note'}
      submitLabel={!isGone ? 'Save' : canSave ? 'Save as new' : 'Share a copy'}
      initialValues={{...documentValues(document), jobId: null}}
      stored={id && documentValues(document)}
      schema={isNote ? noteSchema : schemaOf('documents.update')}
      onSubmit={canSave ? submit : shareCopy}>
      {isGone && <GoneBanner noun={kind} />}
      {needsJob && (
        <JobPickerField
          hint={`Its ${jobId ? 'job' : 'customer'} has gone. Choose where to keep it.`}
        />
      )}
      {isNote ? (
        <TextField
          name="body"
          label="Note"
          multiline
          autoFocus={!id}
          style={!short && ROOMY}
        />
      ) : (
        <TextField name="caption" label="Caption" multiline />
      )}
      <TextField name="title" label="Title" />
      {kind === 'photo' && (
        <ChoiceField name="label" label="Label" options={LABELS} />
      )}
      {can('runJobs') && kind !== 'receipt' && (
        <SwitchField
          name="officeOnly"
          label="Office only"
          hint="Technicians will not see it."
        />
      )}
    </DraftFormPage>
  );
};

export const DocumentForm = ({
  route: {params: {id, jobId, customerId} = {}},
}) =>
  id ? (
    <FoundToEdit kind="documents" id={id}>
      {(document, isGone) => <Editor key={id} {...{document, isGone}} />}
    </FoundToEdit>
  ) : (
    <Editor
      key={jobId ?? customerId}
      document={{kind: 'note', jobId, customerId}}
    />
  );

const ROOMY = {minHeight: 220};
