// Deletes the record that a form is editing, after asking.
import {Button, confirmAction} from '~components/kit';
import {KINDS} from '~domain/records/kinds';
import {useSave} from '~hooks/useSave';
import {deleteStep} from '~utils/steps';

export const DeleteButton = ({kind, id, message, onDeleted}) => {
  const save = useSave();
  const {noun} = KINDS[kind];
  const remove = async () => {
    const title = `Delete this ${noun}?`;
    if (await confirmAction({title, message, action: 'Delete', danger: true})) {
      await save(deleteStep(kind, id));
      onDeleted();
    }
  };
  return (
    <Button variant="dangerOutline" label={`Delete ${noun}`} onPress={remove} />
  );
};
