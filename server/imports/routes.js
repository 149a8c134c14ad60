// Previewing, making, listing and undoing imports.
import {randomUUID} from 'node:crypto';
import {MINUTE_MS} from '../../domain/calendar/calendar.js';
import {
  IMPORT_KINDS,
  IMPORT_LIMITS,
  QUESTIONS,
  TOO_LARGE,
} from '../../domain/imports/importKinds.js';
import {LIMITS} from '../../domain/limits.js';
import {fieldRefusal, Refusal} from '../../domain/refusals.js';
import {
  field,
  isObject,
  parseWith,
  recordOf,
  textField,
  UUID_PATTERN,
} from '../../domain/schemas/fields.js';
import {acceptUploads, demandMayUpload, receiveFile} from '../files/receive.js';
import {withTemporaryFile} from '../files/store.js';
import {demandKnownFields} from '../records/knownFields.js';
import {workerTask} from '../workers/pool.js';
import {takingTurns} from '../workers/turns.js';
import {importById, listImports, whileBusy} from './history.js';
import {savePlan} from './save.js';
import {undoImport} from './undo.js';

const COLUMNS_BYTES = 128 * 1024;
// The connection is silent until the end. An upload's has as long.
const UNDO_MS = 5 * MINUTE_MS;

const planImport = workerTask(new URL('planTask.js', import.meta.url), {
  seconds: 90,
});

// A second tap waits for the first, and then finds nothing to add.
const inTurn = takingTurns({mostWaiting: 3});

const oneOf = names =>
  field(
    {type: 'string', enum: Object.keys(names)},
    {
      read: value => value.toLowerCase(),
      fault: value =>
        !Object.hasOwn(names, value) &&
        `Choose one of: ${Object.keys(names).join(', ')}.`,
    },
  );

// An answer's own list of columns may be sent back too.
const readColumns = value => {
  try {
    const given = typeof value === 'string' ? JSON.parse(value) : value;
    return Array.isArray(given)
      ? Object.fromEntries(given.map(column => [column.name, column.field]))
      : given;
  } catch {
    return value;
  }
};

const formSchema = recordOf({
  kind: oneOf(IMPORT_KINDS).required('Say what the file holds.'),
  fileName: textField(LIMITS.address),
  columns: field(
    {type: 'string'},
    {
      read: readColumns,
      fault: value =>
        !(
          isObject(value) &&
          Object.values(value).every(
            to => to === null || typeof to === 'string',
          )
        ) &&
        'Give JSON that matches columns to fields, like {"Tel": "phone", "Fax": null}.',
    },
  ),
  ...Object.fromEntries(
    Object.entries(QUESTIONS).map(([name, answers]) => [name, oneOf(answers)]),
  ),
});

// Gives `work` the file's place on disk and the form's fields. Its result is the answer, as JSON.
const withUpload = async (server, request, reply, work) => {
  await demandMayUpload(server, request.caller);
  const answer = await withTemporaryFile(server, async file => {
    const form = {};
    const onPart = ({fieldname, filename, value}) => {
      if (value !== undefined) {
        form[fieldname] = value;
      } else if (filename) {
        form.fileName ??= filename;
      }
    };
    await receiveFile(request, reply, file, {onPart}).catch(error => {
      throw error.code === 'too_large'
        ? fieldRefusal('file', TOO_LARGE, 'too_large')
        : error;
    });
    demandKnownFields({schema: formSchema}, form);
    const {fileName, ...given} = parseWith(formSchema, form);
    const chosen = Object.entries(given).filter(([, value]) => value);
    const input = {
      ...Object.fromEntries(chosen),
      file,
      importId: randomUUID(),
      now: server.clock.now(),
    };
    return work(input, fileName ?? '');
  });
  return reply.type('application/json').send(answer);
};

export const importRoutes = async (app, server) => {
  await acceptUploads(app, {
    fileSize: IMPORT_LIMITS.fileBytes,
    fieldSize: COLUMNS_BYTES,
  });
  const route = summary => ({config: {summary, ability: 'billing'}});
  const FORM =
    'multipart, with kind and file, and optionally fileName, columns, dateOrder, decimalMark and encoding';

  app.post(
    '/imports/preview',
    route(`Say what an import would do: ${FORM}`),
    (request, reply) =>
      withUpload(server, request, reply, async input => {
        const {businessId} = request.caller.member;
        return (
          await planImport(server, businessId, {...input, isPreview: true})
        ).answer;
      }),
  );

  app.post(
    '/imports',
    route(`Import customers, price items or unpaid invoices: ${FORM}`),
    (request, reply) =>
      withUpload(server, request, reply, (input, fileName) => {
        const {caller} = request;
        const {businessId} = caller.member;
        const row = {id: input.importId, kind: input.kind, fileName};
        return inTurn(businessId, () =>
          whileBusy(server, caller, row, async tools => {
            const plan = await planImport(server, businessId, input);
            await savePlan(plan, tools);
            reply.code(201);
            return plan.answer;
          }),
        );
      }),
  );

  app.get(
    '/imports',
    route('List the latest imports, with how far each has got'),
    async ({caller}) => ({
      items: await listImports(server, caller.member.businessId),
    }),
  );

  app.delete(
    '/imports/:id',
    route('Undo an import, apart from the records that have been used since'),
    async ({caller, params, raw}) => {
      raw.setTimeout(UNDO_MS);
      const {businessId} = caller.member;
      const id = params.id.toLowerCase();
      const row =
        UUID_PATTERN.test(id) && (await importById(server.db, businessId, id));
      if (!row) {
        throw new Refusal('not_found', 'That import was not found.');
      }
      return inTurn(businessId, () =>
        whileBusy(server, caller, row, tools => undoImport(server, row, tools)),
      );
    },
  );
};
