// Puts items on a job's checklist: typed, or from a saved list.
import {useState} from 'react';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {
  Chip,
  Field,
  FormSheet,
  Row,
  SwitchField,
  TextField,
  useForm,
} from '~components/kit';
import {sortedByName} from '~domain/search/customerSearch';
import {useAccount} from '~hooks/useAccount';
import {useRelated, useTable} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {addItemsSchema, stepsToAddItems} from './checklistForm';

export const ItemsField = props => (
  <TextField
    multiline
    name="items"
    label="Items"
    hint="One on each line."
    style={ROOMY}
    {...props}
  />
);

const ItemFields = () => {
  const {can} = useAccount();
  const {values, setFieldValue} = useForm();
  const lists = sortedByName(useTable('checklistTemplates').all);
  const [used, setUsed] = useState([]);
  const unused = lists.filter(({id}) => !used.includes(id));
  const take = ({id, items}) => {
    setUsed([...used, id]);
    setFieldValue('items', `${values.items.trim()}\n${items}`.trim());
  };
  return (
    <>
      {unused.length > 0 && (
        <Field label="From a saved list">
          <Row wrap style={CHIP_GAPS}>
            {unused.map(list => (
              <Chip
                key={list.id}
                icon={ListChecks}
                label={list.name}
                onPress={() => take(list)}
              />
            ))}
          </Row>
        </Field>
      )}
      <ItemsField autoFocus={!lists.length} />
      {can('runJobs') && (
        <SwitchField name="keepsList" label="Save as a list for other jobs" />
      )}
      {values.keepsList && <TextField name="name" label="Name of the list" />}
    </>
  );
};

export const AddItemsSheet = ({job, onClose}) => {
  const save = useSave();
  const present = useRelated('checklistItems', 'jobId', job.id);
  return (
    <FormSheet
      title="Add to the checklist"
      subtitle={job.title}
      initialValues={{items: '', keepsList: false, name: ''}}
      schema={addItemsSchema}
      submitLabel="Add"
      onClose={onClose}
      onSubmit={async values => {
        await save(stepsToAddItems(job.id, present, values));
        onClose();
      }}>
      <ItemFields />
    </FormSheet>
  );
};

const ROOMY = {minHeight: 140};
const CHIP_GAPS = {rowGap: 0};
