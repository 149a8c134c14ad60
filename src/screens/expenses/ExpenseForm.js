// Records or corrects an expense. With a receipt, the two are saved together.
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
  showToast,
  Stack,
  SwitchField,
  TextField,
  Touch,
  useForm,
} from '~components/kit';
import {Found} from '~components/records/Found';
import {isPicture, retitled} from '~domain/documents/files';
import {EXPENSE_CATEGORY_NAMES} from '~domain/records/expenses/kind';
import {schemaOf} from '~domain/records/operations';
import {useToday} from '~hooks/useNow';
import {usePreference} from '~hooks/usePreference';
import {usePreview} from '~hooks/usePreview';
import {useReceiptInForm, useReceipts} from '~hooks/useReceipts';
import {useRecord} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {useUploadActions} from '~hooks/useUploads';
import {createStep, deleteStep, updateStep} from '~utils/steps';
import {
  expenseEditSteps,
  expenseOfValues,
  expenseValues,
} from './expenseValues';
import {useReceiptDraft} from './useReceiptDraft';

const CATEGORIES = Object.entries(EXPENSE_CATEGORY_NAMES).map(
  ([value, label]) => ({value, label}),
);

const AmountAndReceipt = ({expense, receipt, held}) => {
  const {values} = useForm();
  const {pick} = useReceipts();
  const navigation = useNavigation();
  const preview = usePreview();
  useReceiptDraft(held, {isEdit: !!expense});
  const attach = source =>
    pick(source, {receiptId: held.id, id: expense?.id, jobId: values.jobId});
  const shown = held.file ?? receipt;
  const replaceable = !receipt || !!held.file;

  return (
    <>
      <Row gap={12} align="flex-start">
        <Stack grow>
          <DecimalField
            name="amount"
            label="Amount"
            places={2}
            autoFocus={!expense}
          />
        </Stack>
        {shown && (
          <Touch
            label="See the receipt"
            onPress={() =>
              held.file
                ? preview({id: held.id, ...held.file})
                : navigation.navigate('Document', {id: receipt.id})
            }>
            <Thumbnail
              document={shown}
              size={76}
              words={!isPicture(shown) && 'Open'}
            />
          </Touch>
        )}
      </Row>
      <ChoiceField name="category" label="Category" options={CATEGORIES} />
      {replaceable && (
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

// A slip of the month or year would hide the cost.
const ExpenseDate = ({today}) => (
  <DateField
    name="date"
    label="Date"
    hint={
      useForm().values.date > today &&
      'This is still to come, so it counts as a cost on that day.'
    }
  />
);

const DeleteExpense = ({expense, receipt}) => {
  const navigation = useNavigation();
  const save = useSave();
  const uploads = useUploadActions();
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
        : save(deleteStep('expenses', expense.id)));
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
  const save = useSave();
  const today = useToday();
  const [lastCategory, setLastCategory] = usePreference(
    'expenseCategory',
    'materials',
  );
  const receipt = useRecord('documents', expense?.documentId);
  const held = useReceiptInForm(params.receiptId);

  const store = (spent, {initialValues}) => {
    const {jobId, ...spending} = spent;
    const {id, file} = held;
    const document = file && {
      ...file,
      id,
      jobId,
      title: retitled(file, spent.note || (file.title ?? '')),
    };
    if (!expense) {
      return file
        ? held.saveWith({...document, expense: {...spending, id: newId()}})
        : save(createStep('expenses', spent));
    }
    const steps = expenseEditSteps(
      expense,
      expenseOfValues(initialValues),
      spent,
      receipt,
    );
    return file
      ? held.saveWith(document, {
          steps: [
            ...steps,
            updateStep('expenses', expense.id, {documentId: id}),
          ],
        })
      : save(steps);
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

  const noun = params.receiptId ? 'receipt' : 'expense';
  return (
    <FormPage
      title={expense ? 'Edit expense' : `New ${noun}`}
      submitLabel={`Save ${noun}`}
      initialValues={expenseValues(
        expense ?? {category: lastCategory, date: today, jobId: params.jobId},
      )}
      schema={schemaOf('expenses.create')}
      prepare={expenseOfValues}
      discardMessage={
        held.file &&
        'The receipt has not been saved, and its photo or file goes too.'
      }
      onDiscard={held.drop}
      onSubmit={submit}>
      <AmountAndReceipt {...{expense, receipt, held}} />
      <TextField name="note" label="Supplier or note" />
      <ExpenseDate today={today} />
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
      {expense => (
        <Editor key={params.receiptId} expense={expense} params={params} />
      )}
    </Found>
  ) : (
    <Editor key={params.receiptId} params={params} />
  );
