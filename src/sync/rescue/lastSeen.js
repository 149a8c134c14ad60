// A new record as its author last saw it: its create, with their later edits, moves and
// deletes folded in. Left in the queue, those would undo a fix when they followed it.
import isSame from 'fast-deep-equal';
import {OPERATIONS} from '~domain/records/operations';
import {idsMadeBy} from '../queue';
import {isEdit, needing, verbOf, withSteps} from './queueEdits';
import {
  expenseAlone,
  expenseIdOf,
  withExpenseEdit,
  withoutExpense,
} from './receipts';

const isAbout = (create, {id}) =>
  !!create && (id === create.id || id === expenseIdOf(create));

// A value stays an edit if a rule acts on its change, or it names a record that must come later.
// It is lost if the server took a later one.
const divide = ({op, body}, laterIds, isOvertaken) => {
  const {fields} = OPERATIONS[op.replace('.update', '.create')];
  const parts = {};
  for (const [name, value] of Object.entries(body)) {
    const fits = fields[name] && !fields[name].byRule && !laterIds.has(value);
    const part = !fits ? 'left' : isOvertaken(name) ? 'lost' : 'taken';
    parts[part] = {...parts[part], [name]: value};
  }
  return parts;
};

const afterEdit = (create, {id}, values) =>
  id === create.id
    ? {...create, body: {...create.body, ...values}}
    : withExpenseEdit(create, values);

// Money that was spent stays spent when its receipt goes.
const afterDelete = (create, {id}, write) =>
  id === create.id ? expenseAlone(create, write) : withoutExpense(create);

// A step that was split from its write sits at the end of the queue.
const inOrderMade = writes =>
  [...writes].sort((left, right) => Date.parse(left.at) - Date.parse(right.at));

const fold = (write, create, later, {takesDeletes, editedAt}) => {
  const laterIds = new Set(
    needing(later, idsMadeBy({steps: [create]})).flatMap(idsMadeBy),
  );
  let step = create;
  // Edits that come after another verb, such as send, keep their place after it.
  let isOpen = true;
  const overtaken = [];
  const leftOf = (each, from) => {
    if (!isOpen || !isAbout(step, each)) {
      return [each];
    }
    if (verbOf(each) === 'update') {
      const isOvertaken = name => editedAt?.[each.id]?.[name] > from.at;
      const {taken, left, lost} = divide(each, laterIds, isOvertaken);
      if (lost && !isSame(afterEdit(step, each, lost), step)) {
        overtaken.push({...from, steps: [{...each, body: lost}]});
      }
      if (!taken && !lost) {
        return [each];
      }
      step = afterEdit(step, each, {...taken});
      return left ? [{...each, body: left}] : [];
    }
    if (verbOf(each) === 'delete' && takesDeletes) {
      step = afterDelete(step, each, write);
      return [];
    }
    isOpen = false;
    return [each];
  };
  const isRelated = ({steps}) => steps.some(each => isAbout(create, each));
  const changed = new Map();
  for (const each of inOrderMade(later.filter(isRelated))) {
    const steps = each.steps.flatMap(other => leftOf(other, each));
    if (each.steps.some((other, index) => other !== steps[index])) {
      changed.set(each, withSteps(each, steps));
    }
  }
  return {step, changed, overtaken};
};

// `create` is a step of `write`, and `later` are the writes after it. Gives that `step` as
// last seen, or nothing if it was deleted, the writes that it `tookIn`, and the `rest`.
// Edits from before an upload's `editedAt` are left out, and given as `overtaken` writes.
export const lastSeen = (write, create, later, editedAt) => {
  const ids = idsMadeBy({steps: [create]});
  // What was recorded on it meanwhile, such as hours, may outlive its delete.
  const takesDeletes = needing(later, ids).every(({steps}) =>
    steps.every(isEdit),
  );
  const {step, changed, overtaken} = fold(write, create, later, {
    takesDeletes,
    editedAt,
  });
  // What is left of a deleted record's edits goes with it.
  const isMoot = ({id}) => ids.includes(id) && !isAbout(step, {id});
  const rest = later
    .flatMap(each => changed.get(each) ?? [each])
    .flatMap(each =>
      each.steps.some(isMoot)
        ? withSteps(
            each,
            each.steps.filter(other => !isMoot(other)),
          )
        : [each],
    );
  return {step, rest, overtaken, tookIn: [...changed.keys()]};
};

// A refused edit, with the values that its author has since typed over it.
export const withLaterValues = (edit, later) =>
  inOrderMade(later)
    .flatMap(({steps}) => steps)
    .filter(({op, id}) => op === edit.op && id === edit.id)
    .reduce((step, {body, basedOn}) => {
      const sawIt = name => !basedOn || isSame(basedOn[name], step.body[name]);
      const typed = Object.fromEntries(
        Object.entries(body).filter(
          ([name, value]) =>
            name in step.body && sawIt(name) && !isSame(value, step.body[name]),
        ),
      );
      return Object.keys(typed).length
        ? {
            ...step,
            body: {...step.body, ...typed},
            basedOn: {...step.basedOn, ...typed},
          }
        : step;
    }, edit);
