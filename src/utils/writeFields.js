// The fields of a step that users see, from its kind's declaration.
import {KINDS} from '~domain/records/kinds';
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

// The fields that say whose a record is and when it starts, if it is one person's stretch of time.
export const placingFieldsOf = kind => {
  const {dated, written} = KINDS[kind];
  const person = Object.keys(written.create).find(
    name => written.create[name].kind === 'members',
  );
  return dated.endField && person ? [person, dated.startField] : [];
};
