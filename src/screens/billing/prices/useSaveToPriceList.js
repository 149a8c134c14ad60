// Gives `saveToPriceList(line)`. An item of the same name takes the line's price.
import {showToast} from '~components/kit';
import {itemNamed, itemOfLine} from '~domain/billing/priceList';
import {useReadTables} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {createStep, deleteStep, editStep, ifUnchanged} from '~utils/steps';

export const useSaveToPriceList = () => {
  const readTables = useReadTables();
  const save = useSave();
  return async line => {
    const {name, ...item} = itemOfLine(line);
    const known = itemNamed(readTables().priceItems.all, name);
    const step = known
      ? editStep('priceItems', known.id, known, item)
      : createStep('priceItems', {name, ...item});
    if (!step) {
      showToast('It is in the price list already');
      return;
    }
    await save(step);
    const {unitPrice, description, taxable} = known ?? {};
    const undo = known
      ? ifUnchanged(
          editStep('priceItems', known.id, item, {
            unitPrice,
            description,
            taxable,
          }),
        )
      : deleteStep('priceItems', step.id);
    showToast(known ? 'Price list updated' : 'Saved to the price list', {
      action: {label: 'Undo', onPress: () => save(undo)},
    });
  };
};
