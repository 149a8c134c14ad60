// The rules for items that are typed one to a line, and the steps that add them.
import {itemsIn, itemsToAdd} from '~domain/jobs/checklist';
import {schemaOf} from '~domain/records/operations';
import {field, recordOf} from '~domain/schemas/fields';
import {createStep} from '~utils/steps';

const MOST_ITEMS = 200;
const {maxLength} = schemaOf('checklistItems.create').fields.text.meta();

const faultIn = typed => {
  const items = itemsIn(typed);
  return items.length > MOST_ITEMS
    ? `Add at most ${MOST_ITEMS} items at a time.`
    : items.some(item => item.length > maxLength) &&
        `Keep each line to ${maxLength} characters.`;
};

const items = field({type: 'string'}, {fault: faultIn}).required(
  'Add at least one item.',
);

export const savedListSchema = schemaOf('checklistTemplates.create').shape({
  items,
});

export const addItemsSchema = ({keepsList}) =>
  keepsList ? savedListSchema : recordOf({items});

export const stepsToAddItems = (jobId, present, values) => {
  const texts = itemsIn(values.items);
  return [
    ...itemsToAdd(present, texts).map(item =>
      createStep('checklistItems', {jobId, ...item}),
    ),
    values.keepsList
      ? createStep('checklistTemplates', {
          name: values.name,
          items: texts.join('\n'),
        })
      : null,
  ];
};
