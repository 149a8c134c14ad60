// Records or corrects an expense. With a receipt, the two are saved together.
import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {BilledNotice} from '~components/billing/BilledNotice';
import {JobPickerField} from '~components/jobs/JobPickerField';
import {
  DateField,
  DraftFormPage,
  showToast,
  SwitchField,
  TextField,
  useForm,
} from '~components/kit';
import {FoundToEdit} from '~components/records/Found';
import {GoneBanner} from '~components/records/GoneBanner';
import {retitled} from '~domain/documents/files';
import {schemaOf} from '~domain/records/operations';
import {useAlterations} from '~hooks/useAlterations';
import {useDraft} from '~hooks/useDraft';
import {useToday} from '~hooks/useNow';
import {usePreference} from '~hooks/usePreference';
import {useReceiptInForm} from '~hooks/useReceipts';
import {useReadTables, useRecord} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {createStep, updateStep} from '~utils/steps';
import {AmountAndReceipt} from './AmountAndReceipt';
import {DeleteExpense} from './DeleteExpense';
import {
  expenseEditSteps,
  expenseOfValues,
  expenseValues,
  withLiveJob,
} from './expenseValues';
import {LostJobBanner} from './LostJobBanner';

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

// Once there is a receipt, what is typed goes with it, to be finished or discarded together.
const useExpenseDraft = (expense, params, held) => {
  const [openedWithFile] = useState(!!held.file);
  const ownKey = expense?.id ?? `expense/${params.jobId ?? ''}`;
  return useDraft(
    openedWithFile || held.file ? held.draftKey : ownKey,
    'expenses',
    'expense',
  );
};

// An expense that has gone while its form is open can be saved as a new one.
const Editor = ({opened, isGone, params}) => {
  const navigation = useNavigation();
  const save = useSave();
  const readTables = useReadTables();
  const today = useToday();
  const [lastCategory, setLastCategory] = usePreference(
    'expenseCategory',
    'materials',
  );
  const expense = isGone ? undefined : opened;
  const receipt = useRecord('documents', expense?.documentId);
  const held = useReceiptInForm(params.receiptId);
  const draft = useExpenseDraft(opened, params, held);
  const {agreesTo} = useAlterations();

  const store = async (spent, {initialValues}) => {
    const {jobId, ...spending} = spent;
    const {id} = held;
    const {alongside} = draft;
    const file = await held.fileOnceReady();
    const document = file && {
      ...file,
      id,
      jobId,
      title: retitled(file, spent.note || (file.title ?? '')),
    };
    const edited = expense ?? draft.saved;
    if (!edited) {
      return file
        ? held.saveWith(
            {...document, expense: {...spending, id: draft.recordId}},
            {alongside},
          )
        : save(createStep('expenses', {...spent, id: draft.recordId}), {
            alongside,
          });
    }
    const steps = expenseEditSteps(
      edited,
      expenseOfValues(expense ? initialValues : expenseValues(edited)),
      spent,
      receipt,
    );
    return file
      ? held.saveWith(document, {
          steps: [
            ...steps,
            updateStep('expenses', edited.id, {documentId: id}),
          ],
          alongside,
        })
      : save(steps, {alongside});
  };

  const submit = async (spent, form) => {
    if (expense && !(await agreesTo('expenses', [expense], [spent]))) {
      return false;
    }
    await store(spent, form);
    if (!expense) {
      setLastCategory(spent.category);
    }
    showToast('Saved on this phone', {
      action: spent.jobId
        ? undefined
        : {
            label: 'View',
            onPress: () => navigation.navigate('Expenses', {day: spent.date}),
          },
    });
    navigation.goBack();
  };

  const noun = params.receiptId ? 'receipt' : 'expense';
  return (
    <DraftFormPage
      draft={draft}
      revive={typed => withLiveJob(typed, readTables().jobs)}
      title={opened ? 'Edit expense' : `New ${noun}`}
      submitLabel={isGone ? 'Save as new' : `Save ${noun}`}
      initialValues={expenseValues({
        category: lastCategory,
        date: today,
        jobId: params.jobId,
      })}
      stored={opened && expenseValues(opened)}
      schema={schemaOf('expenses.create')}
      prepare={expenseOfValues}
      discardMessage={
        held.file &&
        'The receipt has not been saved, and its photo or file goes too.'
      }
      onDiscard={held.drop}
      onSubmit={submit}>
      {isGone && <GoneBanner noun="expense" />}
      <BilledNotice kind="expenses" id={expense?.id} />
      {!expense && <LostJobBanner />}
      <AmountAndReceipt {...{expense, receipt, held}} draftKey={draft.key} />
      <TextField name="note" label="Supplier or note" />
      <ExpenseDate today={today} />
      <JobPickerField none="No job" />
      <SwitchField
        name="isReturn"
        label="Return to the supplier"
        hint="The amount comes off the costs."
      />
      {expense && <DeleteExpense {...{expense, receipt, draft}} />}
    </DraftFormPage>
  );
};

const NO_PARAMS = {};

export const ExpenseForm = ({route: {params = NO_PARAMS}}) =>
  params.id ? (
    <FoundToEdit kind="expenses" id={params.id}>
      {(opened, isGone) => (
        <Editor
          key={params.receiptId ?? params.id}
          {...{opened, isGone, params}}
        />
      )}
    </FoundToEdit>
  ) : (
    <Editor key={params.receiptId ?? params.jobId} params={params} />
  );
