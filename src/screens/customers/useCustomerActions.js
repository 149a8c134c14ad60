// Archiving and deleting a customer. One with jobs or invoices can only be archived.
import {askChoice, showToast} from '~components/kit';
import {whyCustomerStays} from '~domain/records/customers/operations';
import {useRelated} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {countOf} from '~utils/countOf';
import {deleteStep, updateStep} from '~utils/steps';
import {useCustomerHistory} from './useCustomerHistory';

const deletingQuestion = ({name, archived}, {jobs, invoices, documents}) => {
  const archive = archived ? [] : [{label: 'Archive', value: 'archive'}];
  const kept =
    (jobs.records.length && 'jobs') || (invoices.records.length && 'invoices');
  if (kept) {
    return {
      title: 'This customer cannot be deleted',
      tone: 'warning',
      message: archived
        ? `${name} has ${kept}, so they stay in the archive.`
        : whyCustomerStays(name, kept),
      choices: archive,
      cancel: 'Close',
    };
  }
  const unchecked = [jobs, invoices].some(
    ({older}) => older?.loading || older?.error,
  );
  return {
    title: `Delete ${name}?`,
    tone: 'danger',
    message: [
      documents.length > 0 &&
        `This also deletes ${countOf(documents.length, 'document')}.`,
      'Deleting cannot be undone.',
      unchecked &&
        'The server has not said whether they have older jobs. If they do, it will refuse the delete.',
    ]
      .filter(Boolean)
      .join(' '),
    choices: [
      ...(unchecked ? archive : []),
      {label: 'Delete', value: 'delete', variant: 'danger'},
    ],
  };
};

export const useCustomerActions = (customer, onDeleted) => {
  const save = useSave();
  const history = {
    jobs: useCustomerHistory('jobs', customer),
    invoices: useCustomerHistory('invoices', customer),
    documents: useRelated('documents', 'customerId', customer.id),
  };
  const setArchived = archived =>
    save(updateStep('customers', customer.id, {archived}));

  const unarchive = () => setArchived(false);

  const archive = async () => {
    await setArchived(true);
    showToast('Customer archived', {
      action: {label: 'Undo', onPress: unarchive},
    });
  };

  const remove = async () => {
    const choice = await askChoice(deletingQuestion(customer, history));
    if (choice === 'archive') {
      await archive();
    } else if (choice === 'delete') {
      const expectedParts = history.documents.length;
      await save(deleteStep('customers', customer.id, {expectedParts}));
      onDeleted();
      showToast('Customer deleted');
    }
  };

  return {archive, unarchive, remove};
};
