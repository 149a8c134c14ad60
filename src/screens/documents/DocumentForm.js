// Writes a note, or edits any document's name, caption, label and who sees it.
import {useNavigation} from '@react-navigation/native';
import {
  ChoiceField,
  FormPage,
  showToast,
  SwitchField,
  TextField,
} from '~components/kit';
import {Found} from '~components/records/Found';
import {retitled} from '~domain/documents/files';
import {PHOTO_LABEL_NAMES} from '~domain/records/documents/kind';
import {schemaOf} from '~domain/records/operations';
import {useAccount} from '~hooks/useAccount';
import {useLayout} from '~hooks/useLayout';
import {useSave} from '~hooks/useSave';
import {createStep, editStep} from '~utils/steps';
import {documentValues, noteSchema} from './documentValues';

const LABELS = [['', 'None'], ...Object.entries(PHOTO_LABEL_NAMES)].map(
  ([value, label]) => ({value, label}),
);

const Editor = ({document}) => {
  const navigation = useNavigation();
  const save = useSave();
  const {can} = useAccount();
  const {short} = useLayout();
  const {id, kind} = document;
  const isNote = kind === 'note';

  const submit = async (values, {initialValues}) => {
    await save(
      id
        ? editStep('documents', id, initialValues, {
            ...values,
            title: retitled(document, values.title),
          })
        : createStep('documents', {...document, ...values}),
    );
    showToast('Saved on this phone');
    navigation.goBack();
  };

  return (
    <FormPage
      title={id ? `Edit ${kind}` : 'New note'}
      submitLabel="Save"
      initialValues={documentValues(document)}
      schema={isNote ? noteSchema : schemaOf('documents.update')}
      onSubmit={submit}>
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
    </FormPage>
  );
};

export const DocumentForm = ({
  route: {params: {id, jobId, customerId} = {}},
}) =>
  id ? (
    <Found kind="documents" id={id}>
      {document => <Editor document={document} />}
    </Found>
  ) : (
    <Editor document={{kind: 'note', jobId, customerId}} />
  );

const ROOMY = {minHeight: 220};
