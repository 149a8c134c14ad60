// The fonts that a device fetches to make its own PDFs.
import {LETTERS_AT_ONCE} from '../../domain/pdf/faces.js';
import {parseWith, recordOf, textField} from '../../domain/schemas/fields.js';
import {businessById} from '../db/records.js';
import {workerTask} from '../workers/pool.js';

const lookUp = workerTask(new URL('fontTask.js', import.meta.url));

// A letter may take two of a string's units.
const lettersQuery = recordOf({letters: textField(2 * LETTERS_AT_ONCE)});
const fileQuery = recordOf({name: textField().required('Name a font.')});

export const fontRoutes = (app, server) => {
  app.get(
    '/fonts',
    {
      config: {
        summary: 'List the fonts that print some letters',
        query: lettersQuery,
      },
    },
    async ({caller: {member}, query}) => {
      const letters = [...(parseWith(lettersQuery, query).letters ?? '')];
      const {country} = await businessById(server.db, member.businessId);
      return lookUp(server, member.businessId, {letters, country});
    },
  );
  app.get(
    '/fonts/file',
    {config: {summary: 'Get a font, in base64', query: fileQuery}},
    ({caller: {member}, query}) =>
      lookUp(server, member.businessId, parseWith(fileQuery, query)),
  );
};
