// Takes back what an import added, apart from the records that have been used since.
import {setTimeout as sleep} from 'node:timers/promises';
import {idEndingOf} from '../../domain/imports/plan.js';
import {KINDS, LINKS_TO} from '../../domain/records/kinds.js';
import {recordsAmong, selectRecords} from '../db/records.js';
import {customersFilledBy, emptyDetailsAgain} from './filledDetails.js';

const RECORDS_A_PART = 100;

// A customer's invoices go first, and their sites go or stay with them.
const KINDS_IN_ORDER = {
  customers: ['customers', 'sites'],
  'price-items': ['priceItems'],
  invoices: ['invoices', 'customers'],
};

const EDITED = 'It has been edited.';

const ownUseOf = ({stamps, delivery, log, status = 'sent'}) =>
  (stamps && EDITED) ||
  (delivery && 'It has been emailed.') ||
  ((status !== 'sent' || log?.length > 0) &&
    'It has been paid, voided or written off.');

// Gives `{whyKept, parts}` by id. `parts` are the import's own records that would go with it.
const usesOf = async (tx, businessId, kind, records, isOurs) => {
  const uses = new Map(
    records.map(record => [record.id, {whyKept: ownUseOf(record), parts: []}]),
  );
  for (const link of LINKS_TO[kind]) {
    const others = await recordsAmong(
      tx,
      businessId,
      link.kind,
      link.field,
      uses.keys(),
      ['id', 'stamps', link.field],
    );
    const goWith = others.filter(
      ({id}) => link.onDelete === 'remove' && isOurs(id),
    );
    const theirUses = goWith.length
      ? await usesOf(tx, businessId, link.kind, goWith, isOurs)
      : new Map();
    for (const other of others) {
      const use = uses.get(other[link.field]);
      if (theirUses.has(other.id) && !theirUses.get(other.id).whyKept) {
        use.parts.push([link.kind, other.id]);
      } else {
        use.whyKept ||= `It has ${KINDS[link.kind].plural}.`;
      }
    }
  }
  return uses;
};

// Gives `{removed, kept}`, where `kept` lists `{kind, id, name, reason}`.
export const undoImport = async ({db, clock}, row, {note, commitPart}) => {
  const {businessId} = row;
  const ending = idEndingOf(row.id);
  const isOurs = id => id.endsWith(ending);
  const outcome = {removed: 0, kept: []};

  const undoPart = async (kind, ids, {books, tx, run}) => {
    const records = (
      await recordsAmong(tx, businessId, kind, 'id', ids)
    ).filter(({customerId}) => kind !== 'sites' || !isOurs(customerId));
    const uses = await usesOf(tx, businessId, kind, records, isOurs);
    for (const {id, name, number, address} of records) {
      const {whyKept: reason, parts} = uses.get(id);
      if (reason) {
        outcome.kept.push({kind, id, name: name ?? number ?? address, reason});
      } else {
        for (const each of [...parts, [kind, id]]) {
          await run(books.find(...each));
          books.remove(...each);
          outcome.removed += 1;
        }
      }
    }
  };

  const emptyPart = async (ids, {books, run}) => {
    for (const id of ids) {
      await run(books.find('customers', id));
      const customer = books.peek('customers', id);
      if (customer && !emptyDetailsAgain(books, row.id, customer)) {
        outcome.kept.push({
          kind: 'customers',
          id,
          name: customer.name,
          reason: EDITED,
        });
      }
    }
  };

  const inParts = async (query, undo) => {
    const found = await query.execute();
    for (let start = 0; start < found.length; start += RECORDS_A_PART) {
      const ids = found.slice(start, start + RECORDS_A_PART).map(({id}) => id);
      const startedAt = performance.now();
      await commitPart(context => undo(ids, context));
      // A part reads inside its transaction, so other businesses get as long again.
      await sleep(performance.now() - startedAt);
      await note();
    }
  };

  for (const kind of KINDS_IN_ORDER[row.kind]) {
    // Last first: the currency's lock looks at the first few for money, and reads them all if those have gone.
    await inParts(
      selectRecords(db, businessId, kind, ['id'])
        .where('id', 'like', `%${ending}`)
        .orderBy('id', 'desc'),
      (ids, context) => undoPart(kind, ids, context),
    );
  }
  await inParts(customersFilledBy(db, businessId, row.id), emptyPart);
  await note({undoneAt: clock.now()});
  return outcome;
};
