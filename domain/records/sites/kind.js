// One of a customer's addresses, with what the crew needs to get in.
import {isSamePhone} from '../../contacts/phoneNumbers.js';
import {LIMITS} from '../../limits.js';
import {defineKind} from '../defineKind.js';
import {degrees, link, longText, text} from '../fieldTypes.js';
import {linkedFromMyJob} from '../rowRules.js';

export default defineKind({
  noun: 'site',
  since: 12,
  fields: {
    customerId: link('customers', {
      label: 'Customer',
      required: 'Choose a customer.',
      only: 'create',
      onDelete: 'remove',
      filter: true,
    }),
    address: text({
      label: 'Address',
      max: LIMITS.address,
      required: 'Enter the address.',
      search: true,
    }),
    contactName: text({label: 'Contact', default: '', search: true}),
    contactPhone: text({
      label: 'Contact’s phone',
      keys: 'phone',
      max: 40,
      isSameAs: isSamePhone,
    }),
    crewNotes: longText({label: 'Notes for the crew', default: ''}),
    latitude: degrees(90, {label: 'Latitude'}),
    longitude: degrees(180, {label: 'Longitude'}),
  },
  together: [{names: ['latitude', 'longitude']}],
  technician: {
    rows: linkedFromMyJob('siteId'),
    fields: [
      'id',
      'businessId',
      'customerId',
      'address',
      'contactName',
      'contactPhone',
      'crewNotes',
      'latitude',
      'longitude',
    ],
  },
  namedBy: ['address'],
  describe: ({address}) => ['site', address && `at ${address}`],
});
