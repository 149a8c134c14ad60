// The steps that a write is made of. See domain/records/operations.js.
import {v4 as newId} from 'uuid';

export const createStep = (kind, {id = newId(), ...body}) => ({
  op: `${kind}.create`,
  id,
  body,
});

export const updateStep = (kind, id, body) => ({
  op: `${kind}.update`,
  id,
  body,
});

// Only the fields that the user changed since the form opened, so that what
// someone else changed meanwhile still stands. Null when there are none.
export const editStep = (kind, id, opened, values) => {
  const changed = Object.entries(values).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(opened[field]),
  );
  return changed.length
    ? updateStep(kind, id, Object.fromEntries(changed))
    : null;
};

export const deleteStep = (kind, id, body) => ({
  op: `${kind}.delete`,
  id,
  body,
});

export const actionStep = (op, id, body) => ({op, id, body});

// For a guess or an Undo: the step gives way to any change that this device has not seen.
export const ifUnchanged = step => step && {...step, ifUnchanged: true};
