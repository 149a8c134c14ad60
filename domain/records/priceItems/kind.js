// Something that the business sells, at its usual price.
import {LIMITS} from '../../limits.js';
import {defineKind} from '../defineKind.js';
import {flag, longText, price, text} from '../fieldTypes.js';
import {everyRow} from '../rowRules.js';

export default defineKind({
  noun: 'price item',
  since: 3,
  ability: 'billing',
  fields: {
    name: text({label: 'Name', required: 'Name the item.', search: true}),
    unitPrice: price({label: 'Price', required: 'Enter a price.'}),
    description: longText({
      label: 'Description',
      max: LIMITS.lineDescription,
      default: '',
      search: true,
    }),
    taxable: flag({label: 'Taxable', default: true}),
  },
  // For naming the parts that they used.
  technician: {rows: everyRow, fields: ['id', 'name']},
});
