// A list that the office saved, to put on any job. A job gets a copy of its items.
import {defineKind} from '../defineKind.js';
import {longText, text} from '../fieldTypes.js';

export default defineKind({
  noun: 'saved list',
  since: 12,
  fields: {
    name: text({label: 'Name', required: 'Name the list.'}),
    // One on each line.
    items: longText({label: 'Items', required: 'Add at least one item.'}),
  },
});
