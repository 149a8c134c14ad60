// A call to make, because a visit was moved. See schedule/calls.js.
// `visitId` is no link, so that a call is never refused for a visit that someone has deleted.
// It is only ever looked up among the business's own visits.
import {idField} from '../../schemas/fields.js';
import {defineKind} from '../defineKind.js';
import {flag, instant, text} from '../fieldTypes.js';

export default defineKind({
  noun: 'call to make',
  plural: 'calls to make',
  since: 20,
  fields: {
    visitId: text({
      label: false,
      schema: idField(),
      required: 'Give the visit.',
    }),
    wasAt: instant({label: 'Was at', required: 'Give its earlier start.'}),
    done: flag({label: 'Done'}),
  },
});
