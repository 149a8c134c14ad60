// One kind's records. A table never changes, so React can compare by identity.
import {KIND_NAMES} from '~domain/records/kinds';
import {FIRST_SCHEMA, withLaterFields} from '~domain/records/versions';

const NONE = Object.freeze([]);

const areSame = (group, other) =>
  group.length === other?.length &&
  group.every((record, at) => record === other[at]);

// A group that has not changed stays the `earlier` one, so that its readers do not render again.
const indexOf = (records, field, earlier) => {
  const index = new Map();
  for (const record of records) {
    const group = index.get(record[field]);
    if (group) {
      group.push(record);
    } else {
      index.set(record[field], [record]);
    }
  }
  earlier?.forEach((group, value) => {
    if (areSame(group, index.get(value))) {
      index.set(value, group);
    }
  });
  return index;
};

class Table {
  indexes = new Map();
  list = null;

  // `earlier` holds the indexes of the tables that this one was made from.
  constructor(rows = new Map(), earlier = new Map()) {
    this.earlier = earlier;
    this.rows = rows;
  }

  get(id) {
    return this.rows.get(id);
  }

  get all() {
    this.list ??= [...this.rows.values()];
    return this.list;
  }

  // The records whose `field` is `value`. The index is built when first used.
  by(field, value) {
    if (!this.indexes.has(field)) {
      const index = indexOf(this.rows.values(), field, this.earlier.get(field));
      this.indexes.set(field, index);
      this.earlier.delete(field);
    }
    return this.indexes.get(field).get(value) ?? NONE;
  }

  // `entries` are `[id, record]`, with null for a record that is gone.
  with(entries) {
    const rows = new Map(this.rows);
    for (const [id, record] of entries) {
      if (record) {
        rows.set(id, record);
      } else {
        rows.delete(id);
      }
    }
    return new Table(rows, new Map([...this.earlier, ...this.indexes]));
  }
}

export const EMPTY_TABLES = Object.fromEntries(
  KIND_NAMES.map(kind => [kind, new Table()]),
);

// What a start opens. It makes no pair for each record, as edits would.
export const tableOf = lists => {
  const rows = new Map();
  lists.forEach(list => list.forEach(record => rows.set(record.id, record)));
  return new Table(rows);
};

// `edits` maps a kind to its entries. Other tables stay the same objects.
export const editTables = (tables, edits) => ({
  ...tables,
  ...Object.fromEntries(
    Object.entries(edits).map(([kind, entries]) => [
      kind,
      tables[kind].with(entries),
    ]),
  ),
});

// A page from the server, as edits. A newer server's unknown kinds are left out.
export const editsOf = ({changes = {}, removed = {}, schema = FIRST_SCHEMA}) =>
  Object.fromEntries(
    KIND_NAMES.map(kind => [
      kind,
      [
        ...withLaterFields(kind, changes[kind] ?? [], schema).map(record => [
          record.id,
          record,
        ]),
        ...(removed[kind] ?? []).map(id => [id, null]),
      ],
    ]).filter(([, entries]) => entries.length),
  );
