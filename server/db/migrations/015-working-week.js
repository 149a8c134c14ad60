// The business's working week, and time off.
import {sql} from 'kysely';

const WEEK_UNTIL_NOW = {
  weekStartsOn: 'monday',
  workDays: '["monday","tuesday","wednesday","thursday","friday"]',
  workStartsAt: '08:00',
  workEndsAt: '17:00',
};

export const workingWeek = async (db, {isPostgres}) => {
  const text = isPostgres ? sql`text collate "C"` : 'text';
  const required = column => column.notNull();
  for (const [name, usual] of Object.entries(WEEK_UNTIL_NOW)) {
    await db.schema
      .alterTable('business')
      .addColumn(name, text, column => column.notNull().defaultTo(usual))
      .execute();
  }
  await db.schema
    .createTable('timeOff')
    .addColumn('businessId', text, required)
    .addColumn('id', text, required)
    .addColumn('createdAt', text, required)
    .addColumn('updatedAt', text, required)
    .addColumn('stamps', text)
    .addColumn('memberId', text)
    .addColumn('firstDay', text, required)
    .addColumn('lastDay', text, required)
    .addColumn('fromTime', text)
    .addColumn('toTime', text)
    .addColumn('note', text, required)
    .addPrimaryKeyConstraint('timeOff_key', ['businessId', 'id'])
    .execute();
  await db.schema
    .createIndex('timeOff_businessId_createdAt_id')
    .on('timeOff')
    .columns(['businessId', 'createdAt', 'id'])
    .execute();
};
