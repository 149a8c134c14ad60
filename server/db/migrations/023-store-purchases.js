// What each purchase gives and until when. Those already stored came from the local store.
export const storePurchases = async db => {
  for (const [table, ...column] of [
    ['business', 'planTerm', 'text'],
    ['purchases', 'store', 'text', each => each.notNull().defaultTo('local')],
    ['purchases', 'plan', 'text'],
    ['purchases', 'period', 'text'],
    ['purchases', 'state', 'text'],
    ['purchases', 'paidUntil', 'text'],
    ['purchases', 'renews', 'integer', each => each.notNull().defaultTo(0)],
    ['purchases', 'isTest', 'integer', each => each.notNull().defaultTo(0)],
    ['purchases', 'heardAt', 'text'],
    ['purchases', 'askAt', 'text'],
  ]) {
    await db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();
  }
  await db.schema
    .createIndex('purchases_askAt')
    .on('purchases')
    .column('askAt')
    .execute();
  const ofBusiness = column =>
    db
      .selectFrom('business')
      .select(column)
      .whereRef('business.id', '=', 'purchases.businessId');
  await db
    .updateTable('purchases')
    .set({
      plan: ofBusiness('business.plan'),
      period: ofBusiness('planPeriod'),
      state: ofBusiness('subscriptionState'),
      paidUntil: ofBusiness('graceStartedAt'),
    })
    .where('replaced', '=', 0)
    .execute();
};
