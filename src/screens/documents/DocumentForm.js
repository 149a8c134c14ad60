// Writes a note, or edits any document's name, caption, label and who sees it.
import {useNavigation} from '@react-navigation/native';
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
import {useAccount} from '~hooks/useAccount';
import {useDraft} from '~hooks/useDraft';
import {useLayout} from '~hooks/useLayout';
import {useSave} from '~hooks/useSave';
import {createStep, editStep} from '~utils/steps';
import {documentValues, noteSchema} from './documentValues';

const LABELS = [['', 'None'], ...Object.entries(PHOTO_LABEL_NAMES)].map(
  ([value, label]) => ({value, label}),
);

const Editor = ({document, isGone}) => {
  const navigation = useNavigation();
  const save = useSave();
  const {can} = useAccount();
  const {short} = useLayout();
  const {id, kind, jobId, customerId} = document;
  const isNote = kind === 'note';
  // A note that has gone while its form is open can be saved as a new one.
  const isNew = !id || (isGone && isNote);
  const draft = useDraft(
    id ?? `note/${jobId ?? customerId}`,
    isNote ? 'note' : `${kind}'s details`,
  );

  const submit = async (values, {initialValues}) => {
    await save(
      isNew
        ? createStep('documents', {kind, jobId, customerId, ...values})
        : editStep('documents', id, initialValues, {
            ...values,
            title: retitled(document, values.title),
          }),
      {alongside: draft.alongside},
    );
    showToast('Saved on this phone');
    navigation.goBack();
  };

  return (
    <DraftFormPage
      draft={draft}
      title={id ? `Edit ${kind}` : 'New note'}
      submitLabel={id && isNew ? 'Save as new' : 'Save'}
      initialValues={documentValues(document)}
      stored={id && documentValues(document)}
      schema={isNote ? noteSchema : schemaOf('documents.update')}
      onSubmit={submit}>
      {isGone && <GoneBanner noun={kind} />}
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
