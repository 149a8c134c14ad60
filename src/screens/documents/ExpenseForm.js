// Records or corrects an expense. With a receipt, the two are saved together.
import {useEffect} from 'react';
import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Paperclip from 'lucide-react-native/icons/paperclip';
import {v4 as newId} from 'uuid';
import {Thumbnail} from '~components/documents/Thumbnail';
import {JobPickerField} from '~components/jobs/JobPickerField';
import {
  Button,
  ChoiceField,
  confirmAction,
  DateField,
  DecimalField,
  FormPage,
  Row,
  showingFailure,
  showToast,
  Stack,
  SwitchField,
  TextField,
  Touch,
  useForm,
} from '~components/kit';
import {EXPENSE_CATEGORY_NAMES, expenseSchema} from '~domain/schemas/documents';
import {useCapture} from '~hooks/useCapture';
import {useDevice} from '~hooks/useDevice';
import {useFileSharing} from '~hooks/useDocuments';
import {useToday} from '~hooks/useNow';
import {usePreference} from '~hooks/usePreference';
import {useRecord} from '~hooks/useRecords';
import {createStep, deleteStep, updateStep} from '~utils/steps';
import {expenseEditSteps, expenseOfValues, expenseValues} from './forms';
import {Found} from './Found';

const CATEGORIES = Object.entries(EXPENSE_CATEGORY_NAMES).map(
  ([value, label]) => ({value, label}),
);

const AmountAndReceipt = ({taken, receipt, isNew}) => {
  const navigation = useNavigation();
  const {values, setFieldValue} = useForm();
  const {pickReceipt} = useCapture();
  const {open} = useFileSharing();
  // As a change, so that leaving asks before the photo is dropped.
  useEffect(() => {
    if (taken.checksum) {
      const {checksum, mimeType, sizeBytes} = taken;
      setFieldValue('file', {checksum, mimeType, sizeBytes: Number(sizeBytes)});
    }
  }, [taken, setFieldValue]);
  const attach = async source => {
    const file = await pickReceipt(source, {
      id: taken.id,
      jobId: values.jobId ?? undefined,
    });
    setFieldValue('file', file ?? values.file);
  };
  const shown = receipt ?? (values.file && {kind: 'receipt', ...values.file});

  return (
    <>
      <Row gap={12} align="flex-start">
        <Stack grow>
          <DecimalField
            name="amount"
            label="Amount"
            places={2}
            autoFocus={isNew}
          />
        </Stack>
        {shown && (
          <Touch
            label="See the receipt"
            onPress={() =>
              receipt
                ? navigation.navigate('Document', {id: receipt.id})
                : showingFailure(() => open(shown))
            }>
            <Thumbnail document={shown} size={76} />
          </Touch>
        )}
      </Row>
      <ChoiceField name="category" label="Category" options={CATEGORIES} />
      {!receipt && (
        <Row wrap>
          <Button
            grow
            variant="outline"
            icon={Camera}
            label={shown ? 'Retake' : 'Add receipt'}
            onPress={() => attach('camera')}
          />
          <Button
            grow
            variant="outline"
            icon={Paperclip}
            label="Pick a file"
            onPress={() => attach('files')}
          />
        </Row>
      )}
    </>
  );
};

const DeleteExpense = ({expense, receipt}) => {
  const navigation = useNavigation();
  const {outbox, uploads} = useDevice();
  const {savingNow} = useForm();
  const remove = async () => {
    const agreed = await confirmAction({
      title: 'Delete this expense?',
      message: receipt
        ? 'Its receipt is deleted with it.'
        : 'It comes off the costs and the reports.',
      action: 'Delete',
      danger: true,
    });
    if (agreed) {
      await (receipt
        ? uploads.deleteDocuments([receipt.id], [expense.id])
        : outbox.save(deleteStep('expenses', expense.id)));
      savingNow.current = true;
      navigation.goBack();
    }
  };
  return (
    <Button variant="dangerOutline" label="Delete expense" onPress={remove} />
  );
};

const Editor = ({expense, params}) => {
  const navigation = useNavigation();
  const {outbox, capture} = useDevice();
  const today = useToday();
  const [lastCategory, setLastCategory] = usePreference(
    'expenseCategory',
    'materials',
  );
  const receipt = useRecord('documents', expense?.documentId);

  const store = (spent, {values: {file}, initialValues}) => {
    const {jobId, ...spending} = spent;
    const id = newId();
    const document = {id, kind: 'receipt', title: spent.note, jobId, ...file};
    if (!expense) {
      return file
        ? capture.add({...document, expense: {...spending, id: newId()}})
        : outbox.save(createStep('expenses', spent));
    }
    const steps = expenseEditSteps(
      expense,
      expenseOfValues(initialValues),
      spent,
      receipt,
    );
    return file
      ? capture.add(document, {
          steps: [
            ...steps,
            updateStep('expenses', expense.id, {documentId: id}),
          ],
        })
      : outbox.save(steps);
  };

  const submit = async (spent, form) => {
    await store(spent, form);
    if (!expense) {
      setLastCategory(spent.category);
    }
    showToast('Saved on this phone', {
      action: spent.jobId
        ? undefined
        : {label: 'View', onPress: () => navigation.navigate('OtherExpenses')},
    });
    navigation.goBack();
  };

  const noun = params.checksum ? 'receipt' : 'expense';
  return (
    <FormPage
      title={expense ? 'Edit expense' : `New ${noun}`}
      submitLabel={`Save ${noun}`}
      initialValues={expenseValues(
        expense ?? {category: lastCategory, date: today, jobId: params.jobId},
      )}
      schema={expenseSchema}
      prepare={expenseOfValues}
      onSubmit={submit}>
      <AmountAndReceipt taken={params} receipt={receipt} isNew={!expense} />
      <TextField name="note" label="Supplier or note" />
      <DateField name="date" label="Date" />
      <JobPickerField none="No job" />
      <SwitchField
        name="isReturn"
        label="Return to the supplier"
        hint="The amount comes off the costs."
      />
      {expense && <DeleteExpense expense={expense} receipt={receipt} />}
    </FormPage>
  );
};

const NO_PARAMS = {};

export const ExpenseForm = ({route: {params = NO_PARAMS}}) =>
  params.id ? (
    <Found kind="expenses" id={params.id}>
      {expense => <Editor expense={expense} params={params} />}
    </Found>
  ) : (
    <Editor params={params} />
  );
