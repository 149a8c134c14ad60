// Archiving and deleting a customer. One with jobs or invoices can only be archived.
import {askChoice, showToast} from '~components/kit';
import {KINDS} from '~domain/records/kinds';
import {partsRemovedWith} from '~domain/records/links';
import {useReadTables} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {countsOf, deleteWithParts, listOf} from '~utils/deletion';
import {updateStep} from '~utils/steps';
import {useReadIsUnchecked} from './useCustomerHistory';

const HISTORY = ['jobs', 'invoices'];

const deletingQuestion = ({name, archived}, {kept, unchecked, parts}) => {
  const archive = archived ? [] : [{label: 'Archive', value: 'archive'}];
  if (kept) {
    return {
      title: 'This customer cannot be deleted',
      tone: 'warning',
      message: archived
        ? `${name} has ${kept}, so they stay in the archive.`
        : KINDS.customers.whyKept(name, kept),
      choices: archive,
      cancel: 'Close',
    };
  }
  const lost = countsOf(parts);
  return {
    title: `Delete ${name}?`,
    tone: 'danger',
    message: [
      lost.length > 0 && `This also deletes ${listOf(lost)}.`,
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
  const readTables = useReadTables();
  const isUnchecked = useReadIsUnchecked(customer);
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
    const tables = readTables();
    const parts = partsRemovedWith(tables, 'customers', customer.id);
    const kept = HISTORY.find(
      kind => tables[kind].by('customerId', customer.id).length,
    );
    const unchecked = HISTORY.some(isUnchecked);
    const choice = await askChoice(
      deletingQuestion(customer, {kept, unchecked, parts}),
    );
    if (choice === 'archive') {
      await archive();
    } else if (choice === 'delete') {
      await save(deleteWithParts('customers', customer.id, parts));
      onDeleted();
      showToast('Customer deleted');
    }
  };

  return {archive, unarchive, remove};
};
