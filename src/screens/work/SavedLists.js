// The saved checklists, as a card of Settings.
import {useState} from 'react';
import {FormSheet, ListRow, Text, TextField, TitledCard} from '~components/kit';
import {itemsIn} from '~domain/jobs/checklist';
import {sortedByName} from '~domain/search/customerSearch';
import {useAccount} from '~hooks/useAccount';
import {useRecord, useTable} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {countOf} from '~utils/countOf';
import {createStep, editStep} from '~utils/steps';
import {ItemsField} from './AddItemsSheet';
import {savedListSchema} from './checklistForm';
import {DeleteButton} from './DeleteButton';

const KIND = 'checklistTemplates';
const BLANK = {name: '', items: ''};

const ListSheet = ({opened, onClose}) => {
  const save = useSave();
  const {id, name, items} = useRecord(KIND, opened.id) ?? opened;
  return (
    <FormSheet
      title={id ? 'Edit saved list' : 'New saved list'}
      initialValues={BLANK}
      stored={id && {name, items}}
      schema={savedListSchema}
      onClose={onClose}
      onSubmit={async (values, {initialValues}) => {
        await save(
          id
            ? editStep(KIND, id, initialValues, values)
            : createStep(KIND, values),
        );
        onClose();
      }}>
      <TextField name="name" label="Name of the list" autoFocus={!id} />
      <ItemsField />
      {!!id && (
        <DeleteButton
          kind={KIND}
          id={id}
          message="Jobs that have its items keep them."
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
};

export const SavedLists = () => {
  const editable = useAccount().canChange('runJobs');
  const lists = sortedByName(useTable(KIND).all);
  const [opened, setOpened] = useState(null);
  return (
    <TitledCard
      title="Saved checklists"
      link={editable && {label: 'New list', onPress: () => setOpened(BLANK)}}>
      {lists.map(list => (
        <ListRow
          key={list.id}
          title={list.name}
          subtitle={countOf(itemsIn(list.items).length, 'item')}
          onPress={editable && (() => setOpened(list))}
        />
      ))}
      {!lists.length && (
        <Text variant="small" color="muted">
          Save the steps of a job that you do often, and put them on any job.
        </Text>
      )}
      {opened && <ListSheet opened={opened} onClose={() => setOpened(null)} />}
    </TitledCard>
  );
};
