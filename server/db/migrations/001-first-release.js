// The tables of the first release.
//
// A column is `name` (text) or `name:type`; `!` makes it NOT NULL. Instants and
// days are ISO text, flags are 0 or 1, and lists and objects are JSON text.
import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';

const RECORD = 'id! createdAt! updatedAt! stamps';

const record = (columns, indexes) => ({
  columns: `businessId! ${RECORD} ${columns}`,
  key: 'businessId id',
  indexes: ['createdAt id', ...indexes].map(index => `businessId ${index}`),
});

const TABLES = {
  installation: {columns: 'id:integer! generation!', key: 'id'},
  users: {
    columns: `id! email! name passwordHash! confirmedAt businessId memberId
      decoyHash deletionRequestedAt createdAt!`,
    key: 'id',
    unique: ['email'],
  },
  sessions: {
    columns: `refreshHash! accessHash! userId! family! parentHash
      accessExpiresAt! expiresAt!`,
    key: 'refreshHash',
    unique: ['accessHash'],
    indexes: ['userId family'],
  },
  tickets: {
    columns: 'hash! userId! purpose! expiresAt!',
    key: 'hash',
    indexes: ['userId'],
  },
  throttles: {columns: 'key! count:integer! endsAt!', key: 'key'},
  mails: {
    columns:
      'id! businessId type! recipient! details! attempts:integer! dueAt! createdAt!',
    key: 'id',
    indexes: ['dueAt'],
  },
  removals: {columns: 'storageKey! businessId! documentId!', key: 'storageKey'},
  writes: {
    columns: `businessId! counter:bigint! memberId! key request! results!
      touched! at!`,
    key: 'businessId counter',
    unique: ['businessId memberId key'],
  },
  business: {
    columns: `${RECORD} counter:bigint! name! phone! address! country! timeZone!
      taxNumber! taxRatePct:decimal! paymentInstructions!
      paymentTermsDays:integer! laborCostPerHour:decimal! laborRates! currency!
      currencyLocked:integer! nextInvoiceNumber:integer!
      restoredAt numberingUnconfirmed:integer!
      invoiceNumberLocked:integer! trialEndsAt! plan! planPeriod
      subscriptionState! graceStartedAt`,
    key: 'id',
  },
  purchases: {
    columns: 'id! businessId! replaced:integer!',
    key: 'id',
    indexes: ['businessId'],
  },
  members: record('userId name! email! role! status! invitedAt', []),
  invites: {
    ...record(
      'memberId! email! role! invitedBy tokenHash! expiresAt! acceptedAt',
      [],
    ),
    indexes: ['businessId createdAt id', 'email'],
    unique: ['tokenHash'],
  },
  customers: record(
    `name! phoneE164 email address notes! archived:integer! searchText!
      technicianText!`,
    [],
  ),
  jobs: record(
    `customerId! title! description! address! latitude:real longitude:real
      status! quotedAmount:decimal! assigneeIds! formerAssignees completedAt
      noInvoiceNeeded:integer! settled:integer! touchedOn! searchText!`,
    ['customerId', 'status createdAt id', 'settled touchedOn'],
  ),
  visits: record('jobId! assigneeId! startAt! endAt! notes! seriesId repeat', [
    'jobId',
    'endAt',
  ]),
  timeEntries: record(
    `memberId! jobId startAt! endAt note! laborRate:decimal! flagged:integer!
      reviewed:integer!`,
    ['jobId endAt', 'memberId endAt', 'endAt', 'flagged endAt'],
  ),
  documents: record(
    `jobId customerId kind! title! body caption label officeOnly:integer!
      checksum storageKey mimeType! sizeBytes:integer! uploadState! createdBy! searchText!`,
    ['jobId createdAt', 'customerId'],
  ),
  expenses: record(
    'jobId documentId amount:decimal! category! date! note! createdBy!',
    ['jobId date', 'documentId', 'date'],
  ),
  invoices: {
    ...record(
      `jobId customerId! number status! issueDate dueDate! dueDateChosen:integer!
        currency! lines! taxRatePct:decimal! subtotal:decimal! tax:decimal!
        total:decimal! balance:decimal! notes! sentAt frozen delivery log!
        correctsInvoiceId searchText!`,
      ['jobId', 'customerId', 'status createdAt id', 'issueDate'],
    ),
    unique: ['businessId number'],
  },
  payments: record(
    `invoiceId! jobId amount:decimal! date! method! reference recordedBy!
      flagged:integer!`,
    ['invoiceId', 'jobId', 'date'],
  ),
};

const words = text => text.trim().split(/\s+/);

export const firstRelease = async (db, {isPostgres}) => {
  const types = {
    text: isPostgres ? sql`text collate "C"` : 'text',
    // SQLite would turn a numeric column into a binary float.
    decimal: isPostgres ? 'numeric' : 'text',
    integer: 'integer',
    bigint: 'bigint',
    real: 'double precision',
  };
  for (const [name, table] of Object.entries(TABLES)) {
    let create = db.schema.createTable(name);
    for (const column of words(table.columns)) {
      const [, field, type = 'text', required] = column.match(
        /^(\w+)(?::(\w+))?(!)?$/,
      );
      create = create.addColumn(field, types[type], definition =>
        required ? definition.notNull() : definition,
      );
    }
    await create
      .addPrimaryKeyConstraint(`${name}_key`, words(table.key))
      .execute();
    const indexOn = columns =>
      db.schema
        .createIndex([name, ...words(columns)].join('_'))
        .on(name)
        .columns(words(columns));
    for (const columns of table.indexes ?? []) {
      await indexOn(columns).execute();
    }
    for (const columns of table.unique ?? []) {
      await indexOn(columns).unique().execute();
    }
  }
  await db
    .insertInto('installation')
    .values({id: 1, generation: randomUUID()})
    .execute();
};
