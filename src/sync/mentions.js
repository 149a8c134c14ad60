// What a write needs to be put into words later, when the records that it is
// about have been deleted, or the cache has been cleared.
import {KINDS} from '~domain/records/kinds';
import {OPERATIONS} from '~domain/records/operations';
import {namingFieldsOf} from '~domain/records/wording';
import {placingFieldsOf} from '~utils/writeFields';

export const mentionsOf = (steps, overlay) => {
  const records = {};
  const noteLinks = (kind, values) => {
    for (const [field, value] of Object.entries(values)) {
      const linked = KINDS[kind].fields[field]?.kind;
      if (linked && value) {
        [value].flat().forEach(id => note(linked, id));
      }
    }
  };
  const note = (kind, id) => {
    const record =
      !records[id] && (overlay.get(kind, id) ?? overlay.base[kind].get(id));
    if (record) {
      records[id] = namingFieldsOf(kind, record);
      // As it was before this write, which is where its author knows it from.
      const before = overlay.base[kind].get(id) ?? record;
      placingFieldsOf(kind).forEach(name => (records[id][name] = before[name]));
      noteLinks(kind, records[id]);
    }
  };
  for (const {op, id, body} of steps) {
    const {kind} = OPERATIONS[op];
    note(kind, id);
    noteLinks(kind, body);
  }
  const {currency, timeZone} = overlay.get('business', overlay.businessId);
  return {records, currency, timeZone};
};
