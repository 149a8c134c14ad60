// Deletes an expense with its receipt, after asking.
import {useNavigation} from '@react-navigation/native';
import {Button, confirmAction, useForm} from '~components/kit';
import {useAlterations} from '~hooks/useAlterations';
import {useSave} from '~hooks/useSave';
import {useUploadActions} from '~hooks/useUploads';
import {deleteStep} from '~utils/steps';

export const DeleteExpense = ({expense, receipt, draft}) => {
  const navigation = useNavigation();
  const save = useSave();
  const uploads = useUploadActions();
  const {savingNow} = useForm();
  const {describe} = useAlterations();
  const remove = async () => {
    const agreed = await confirmAction({
      title: 'Delete this expense?',
      message: [
        receipt
          ? 'Its receipt is deleted with it.'
          : 'It comes off the costs and the reports.',
        describe('expenses', [expense], []),
      ]
        .join(' ')
        .trim(),
      action: 'Delete',
      danger: true,
    });
    if (agreed) {
      await (receipt
        ? uploads.deleteDocuments([receipt.id], [expense.id])
        : save(deleteStep('expenses', expense.id)));
      draft.drop();
      savingNow.current = true;
      navigation.goBack();
    }
  };
  return (
    <Button variant="dangerOutline" label="Delete expense" onPress={remove} />
  );
};
