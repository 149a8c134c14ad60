// A logo that the business uses or once used. Its picture never changes, so that what was sent can name it.
import {field} from '../../schemas/fields.js';
import {defineKind} from '../defineKind.js';
import {flag, text} from '../fieldTypes.js';

// Every office device holds every logo. This is a file of about 110 kB.
export const LOGO_LENGTH = 150000;

const PNG = 'iVBORw0KGg';
const JPEG = '/9j/';

export const logoUriOf = ({data}) =>
  `data:image/${data.startsWith(PNG) ? 'png' : 'jpeg'};base64,${data}`;

const isPicture = data =>
  [PNG, JPEG].some(start => data.startsWith(start)) &&
  data.length % 4 === 0 &&
  !/[^A-Za-z0-9+/]/.test(data.replace(/[=]{1,2}$/, ''));

const dataSchema = field(
  {type: 'string', description: 'A PNG or JPEG file, in base64'},
  {
    read: data => data.replace(/^data:[^,]*,|\s/g, ''),
    fault: data => {
      if (typeof data === 'string' && data.length > LOGO_LENGTH) {
        return 'Use a picture of at most 110 kB.';
      }
      return (
        !(typeof data === 'string' && isPicture(data)) &&
        'Give a PNG or JPEG picture, in base64.'
      );
    },
  },
);

export default defineKind({
  noun: 'logo',
  since: 16,
  ability: 'manageBusiness',
  fields: {
    name: text({label: 'Name', default: ''}),
    data: text({
      label: false,
      only: 'create',
      schema: dataSchema,
      required: 'Choose a picture.',
    }),
  },
  readOnly: {wasUsed: flag()},
});
