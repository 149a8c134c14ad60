// Lets an invoice be sent as a deposit, and reopens jobs that were marked settled with part of
// the quote still to invoice, or with money on a void invoice. The rule is written out here,
// so that a later one cannot change what this does.
import Big from 'big.js';

const firstSentAt = (invoice, invoices) => {
  const rest = invoices.filter(other => other !== invoice);
  const corrected = rest.find(({id}) => id === invoice.correctsInvoiceId);
  return corrected ? firstSentAt(corrected, rest) : invoice.sentAt;
};

// Each row is one of the job's invoices, with the job's own columns.
const hasOnlyDeposits = rows => {
  const [{quotedAmount, completedAt}] = rows;
  const paid = rows.filter(({status}) => status === 'paid');
  return (
    paid
      .reduce((sum, row) => sum.plus(row.subtotal), Big(0))
      .lt(quotedAmount) &&
    !paid.some(row => firstSentAt(row, rows) >= completedAt)
  );
};

const reopenPartBilled = async (db, businessId) => {
  const rows = await db
    .selectFrom('jobs')
    .innerJoin('invoices', join =>
      join
        .onRef('invoices.businessId', '=', 'jobs.businessId')
        .onRef('invoices.jobId', '=', 'jobs.id'),
    )
    .select([
      'jobId',
      'quotedAmount',
      'completedAt',
      'invoices.id',
      'invoices.status',
      'subtotal',
      'sentAt',
      'correctsInvoiceId',
    ])
    .where('jobs.businessId', '=', businessId)
    .where('jobs.status', '=', 'completed')
    .where('settled', '=', 1)
    .where('noInvoiceNeeded', '=', 0)
    .execute();
  const byJob = new Map();
  for (const row of rows) {
    byJob.set(row.jobId, [...(byJob.get(row.jobId) ?? []), row]);
  }
  for (const [id, own] of byJob) {
    if (hasOnlyDeposits(own)) {
      await db
        .updateTable('jobs')
        .set({settled: 0})
        .where('businessId', '=', businessId)
        .where('id', '=', id)
        .execute();
    }
  }
};

export const jobsWithMoneyLeft = async db => {
  await db.schema
    .alterTable('invoices')
    .addColumn('isDeposit', 'integer', column => column.notNull().defaultTo(0))
    .execute();
  for (const {id} of await db.selectFrom('business').select('id').execute()) {
    await reopenPartBilled(db, id);
  }
  await db
    .updateTable('jobs')
    .set({settled: 0})
    .where(({eb, refTuple, selectFrom}) =>
      eb(
        refTuple('businessId', 'id'),
        'in',
        selectFrom('payments')
          .select(['businessId', 'jobId'])
          .where('flagged', '=', 1),
      ),
    )
    .execute();
};
