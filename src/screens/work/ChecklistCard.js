// A job's checklist on its Overview.
import {useState} from 'react';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import {
  Button,
  FormSheet,
  IconButton,
  ProgressBar,
  Row,
  Stack,
  Text,
  TextField,
  TitledCard,
} from '~components/kit';
import {inListOrder} from '~domain/jobs/checklist';
import {schemaOf} from '~domain/records/operations';
import {useAccount} from '~hooks/useAccount';
import {useRecord} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {editStep} from '~utils/steps';
import {ChecklistRow} from './ChecklistRow';
import {DeleteButton} from './DeleteButton';
import {useAuthors} from './useAuthors';

const ItemSheet = ({opened, onClose}) => {
  const save = useSave();
  const item = useRecord('checklistItems', opened.id) ?? opened;
  return (
    <FormSheet
      title="Edit item"
      stored={{text: item.text}}
      schema={schemaOf('checklistItems.create').pick(['text'])}
      onClose={onClose}
      onSubmit={async (values, {initialValues}) => {
        await save(editStep('checklistItems', item.id, initialValues, values));
        onClose();
      }}>
      <TextField name="text" label="Item" submitOnEnter />
      <DeleteButton kind="checklistItems" id={item.id} onDeleted={onClose} />
    </FormSheet>
  );
};

export const ChecklistCard = ({items, onAdd}) => {
  const allowed = useAccount().canChange('work');
  const {mayChange} = useAuthors();
  const [editing, setEditing] = useState(false);
  const [opened, setOpened] = useState(null);
  const done = items.filter(item => item.done).length;
  return (
    <TitledCard
      title="Checklist"
      right={
        <Text
          variant="label"
          color={done === items.length ? 'success' : 'muted'}>
          {`${done} of ${items.length} done`}
        </Text>
      }>
      <ProgressBar
        value={done / items.length}
        label="Items done"
        color="success"
      />
      <Stack gap={0}>
        {inListOrder(items).map(item => (
          <Row key={item.id}>
            <Stack grow>
              <ChecklistRow item={item} />
            </Stack>
            {editing && mayChange(item) && (
              <IconButton
                icon={Pencil}
                label={`Edit ${item.text}`}
                onPress={() => setOpened(item)}
              />
            )}
          </Row>
        ))}
      </Stack>
      {allowed && (
        <Row spread wrap style={AT_FOOT}>
          <Button
            variant="link"
            icon={Plus}
            label="Add items"
            onPress={onAdd}
          />
          {items.some(mayChange) && (
            <Button
              variant="link"
              label={editing ? 'Finish editing' : 'Edit items'}
              onPress={() => setEditing(!editing)}
            />
          )}
        </Row>
      )}
      {opened && <ItemSheet opened={opened} onClose={() => setOpened(null)} />}
    </TitledCard>
  );
};

const AT_FOOT = {marginHorizontal: -10, marginVertical: -8};
