// A write that brings a field which would be dropped is refused, so that nothing is
// acknowledged that was not stored whole.
import {KINDS, readOnlyFieldsOf, byKind} from '../../domain/records/kinds.js';
import {Refusal} from '../../domain/refusals.js';
import {keysIn} from '../../domain/schemas/bodyKeys.js';

const MOST_NAMED = 10;
const LONGEST_NAME = 100;

const READ_ONLY = byKind(readOnlyFieldsOf);
// What an edit or a delete says of the values that its author saw.
const BASIS = ['basedOn', 'ifUnchanged'];
const IGNORED_BY = {
  update: byKind(kind => [...READ_ONLY[kind], ...BASIS]),
  // A delete stores nothing, so it may bring the whole record.
  delete: byKind(kind => [...KINDS[kind].publicFields, ...BASIS]),
};

export const demandKnownFields = ({kind, verb, schema}, body) => {
  // A batch has no kind.
  const ignored = (IGNORED_BY[verb] ?? READ_ONLY)[kind];
  const unknown = [];
  for (const {path, key, keySchema, parent} of keysIn(schema, body)) {
    const readOnly = parent === schema ? ignored : parent.meta()?.readOnly;
    if (
      !keySchema &&
      !readOnly?.includes(key) &&
      unknown.push(path.slice(0, LONGEST_NAME)) === MOST_NAMED
    ) {
      break;
    }
  }
  if (unknown.length) {
    throw new Refusal(
      'invalid',
      `This call takes no field named ${unknown.join(' or ')}, so nothing was saved.`,
      {
        fields: Object.fromEntries(
          unknown.map(path => [path, 'There is no such field.']),
        ),
      },
    );
  }
};
