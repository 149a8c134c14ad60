// Adds, changes or deletes an item of the price list.
import Trash from 'lucide-react-native/icons/trash';
import {
  Button,
  confirmAction,
  DecimalField,
  FormSheet,
  showToast,
  SwitchField,
  TextField,
} from '~components/kit';
import {GoneBanner} from '~components/records/GoneBanner';
import {itemNamed} from '~domain/billing/priceList';
import {schemaOf} from '~domain/records/operations';
import {useLastKnown} from '~hooks/useLastKnown';
import {useMoney} from '~hooks/useMoney';
import {useRecord, useTable} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {createStep, deleteStep, editStep} from '~utils/steps';

const valuesOf = ({
  name,
  unitPrice = '',
  description = '',
  taxable = true,
}) => ({name, unitPrice, description, taxable});

// `item` is a stored one, or `{name}` to start a new one from.
export const PriceItemSheet = ({item, onClose}) => {
  const {id} = item;
  const save = useSave();
  const money = useMoney();
  const {all} = useTable('priceItems');
  const record = useRecord('priceItems', id);
  const stored = useLastKnown(id, record);

  const submit = async (values, {initialValues}) => {
    await save(
      record
        ? editStep('priceItems', id, initialValues, values)
        : createStep('priceItems', values),
    );
    onClose();
  };

  const remove = async () => {
    const agreed = await confirmAction({
      title: `Delete ${record.name}?`,
      message: 'Quotes and invoices that have it stay as they are.',
      action: 'Delete',
      danger: true,
    });
    if (agreed) {
      await save(deleteStep('priceItems', id));
      onClose();
      showToast('Item deleted');
    }
  };

  const twinNote = name => {
    const twin = itemNamed(all, name);
    return (
      twin &&
      twin.id !== id &&
      `This is in the list already, at ${money(twin.unitPrice, {places: 4})}.`
    );
  };

  return (
    <FormSheet
      title={id ? 'Edit item' : 'New item'}
      initialValues={valuesOf(item)}
      stored={stored ? valuesOf(stored) : undefined}
      schema={schemaOf('priceItems.create')}
      onSubmit={submit}
      onClose={onClose}>
      {({values, saving}) => (
        <>
          {!!id && !record && <GoneBanner noun="item" />}
          <TextField
            name="name"
            label="Name"
            autoFocus={!id}
            hint={!saving && twinNote(values.name)}
          />
          <DecimalField name="unitPrice" label="Price" places={2} />
          <TextField
            multiline
            name="description"
            label="Description"
            hint="The customer sees it, under the name."
          />
          <SwitchField name="taxable" label="Taxed" />
          {record && (
            <Button
              variant="dangerOutline"
              icon={Trash}
              label="Delete item"
              onPress={remove}
            />
          )}
        </>
      )}
    </FormSheet>
  );
};
