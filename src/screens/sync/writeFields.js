// The fields of a step that users see, from its kind's declaration.
import {OPERATIONS} from '~domain/records/operations';

const labelled = (fields, prefix = '') =>
  Object.entries(fields).flatMap(([name, field]) => {
    if (field.fields) {
      return labelled(field.fields, `${prefix}${name}.`);
    }
    return field.label ? [[prefix + name, field]] : [];
  });

// By path, such as `title` or `expense.amount`, in the order to show them.
export const shownFieldsOf = op =>
  Object.fromEntries(labelled(OPERATIONS[op].fields));
