// Stores a write's changes.
import {byKind, KINDS} from '../../domain/records/kinds.js';
import {giveWay} from '../workers/giveWay.js';
import {preparedInsert} from './prepared.js';
import {columnsOf, inBatches, ownerColumn, toRow} from './records.js';

const INSERTS = byKind(kind => preparedInsert(kind, columnsOf(kind)));

const editedColumns = ({kind, before, after}) =>
  toRow(
    kind,
    after,
    Object.keys(KINDS[kind].fields).filter(
      field => after[field] !== before[field],
    ),
  );

// Records that are deleted together, or get the same values, share a statement.
export const statementsFor = async changes => {
  const groups = new Map();
  for (const change of changes) {
    await giveWay();
    const {kind, id, before, after} = change;
    const row = after && (before ? editedColumns(change) : toRow(kind, after));
    const key = kind + (before ? JSON.stringify(row) : id);
    if (!groups.has(key)) {
      groups.set(key, {kind, row, isNew: !before, ids: []});
    }
    groups.get(key).ids.push(id);
  }
  return [...groups.values()];
};

export const storeChanges = async (tx, businessId, statements) => {
  for (const {kind, row, isNew, ids} of statements) {
    await giveWay();
    if (isNew) {
      await INSERTS[kind](tx, row);
    } else if (!row || Object.keys(row).length) {
      const statement = row
        ? tx.updateTable(kind).set(row)
        : tx.deleteFrom(kind);
      await inBatches(ids, some =>
        statement
          .where(ownerColumn(kind), '=', businessId)
          .where('id', 'in', some)
          .execute(),
      );
    }
  }
};
