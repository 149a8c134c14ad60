// Records a part that was used, or corrects one. A name from the price list links it to that item.
import {useMemo} from 'react';
import {BilledNotice} from '~components/billing/BilledNotice';
import {
  Card,
  DecimalField,
  FormSheet,
  ListRow,
  TextField,
  useForm,
} from '~components/kit';
import {itemNamed} from '~domain/billing/priceList';
import {schemaOf} from '~domain/records/operations';
import {sortedByName} from '~domain/search/customerSearch';
import {matchesQuery, readQuery, searchableText} from '~domain/search/search';
import {useRecord, useTable} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {createStep, editStep, updateStep} from '~utils/steps';
import {DeleteButton} from './DeleteButton';

const SUGGESTIONS = 4;

const NameField = ({items, autoFocus}) => {
  const {values, setFieldValue} = useForm();
  const choices = useMemo(
    () =>
      sortedByName(items).map(item => ({
        ...item,
        text: searchableText([item.name]),
      })),
    [items],
  );
  const listed = itemNamed(items, values.name);
  const readings = readQuery(values.name);
  const found = choices
    .filter(({text}) => !listed && matchesQuery(readings, text))
    .slice(0, SUGGESTIONS);
  return (
    <>
      <TextField
        name="name"
        label="Part"
        placeholder={items.length ? 'Find it, or type any name' : undefined}
        hint={listed && 'On the price list'}
        autoFocus={autoFocus}
      />
      {found.length > 0 && (
        <Card
          label="From the price list"
          fill="tile"
          gap={0}
          padding={0}
          style={INSET}>
          {found.map(({id, name}) => (
            <ListRow
              key={id}
              title={name}
              chevron={false}
              onPress={() => setFieldValue('name', name)}
            />
          ))}
        </Card>
      )}
    </>
  );
};

// `opened` is the part, or `{jobId}` for a new one.
export const PartSheet = ({opened, onClose}) => {
  const save = useSave();
  const items = useTable('priceItems').all;
  const {id, jobId, name, quantity} = useRecord('parts', opened.id) ?? opened;

  const stepFor = (values, before) => {
    const priceItemId = itemNamed(items, values.name)?.id ?? null;
    if (!id) {
      return createStep('parts', {jobId, ...values, priceItemId});
    }
    const edit = editStep('parts', id, before, values);
    return edit?.body.name
      ? updateStep('parts', id, {...edit.body, priceItemId})
      : edit;
  };

  return (
    <FormSheet
      title={id ? 'Edit part' : 'Add a part'}
      initialValues={{name: '', quantity: '1'}}
      stored={id && {name, quantity}}
      schema={schemaOf('parts.create').pick(['name', 'quantity'])}
      submitLabel={id ? 'Save' : 'Add'}
      onClose={onClose}
      onSubmit={async (values, {initialValues}) => {
        await save(stepFor(values, initialValues));
        onClose();
      }}>
      <BilledNotice kind="parts" id={id} />
      <NameField items={items} autoFocus={!id} />
      <DecimalField name="quantity" label="Quantity" />
      {!!id && <DeleteButton kind="parts" id={id} onDeleted={onClose} />}
    </FormSheet>
  );
};

const INSET = {paddingHorizontal: 12};
