// How an invite's latest email went.
export const inviteDelivery = db =>
  db.schema.alterTable('invites').addColumn('delivery', 'text').execute();
