// One kind's records. A table never changes, so React can compare by identity.
import {KIND_NAMES} from '~domain/kinds';

const NONE = Object.freeze([]);

export class Table {
  indexes = new Map();
  list = null;

  constructor(rows = new Map()) {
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
      const index = new Map();
      for (const record of this.rows.values()) {
        const group = index.get(record[field]);
        if (group) {
          group.push(record);
        } else {
          index.set(record[field], [record]);
        }
      }
      this.indexes.set(field, index);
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
    return new Table(rows);
  }
}

export const EMPTY_TABLES = Object.fromEntries(
  KIND_NAMES.map(kind => [kind, new Table()]),
);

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
export const editsOf = ({changes = {}, removed = {}}) =>
  Object.fromEntries(
    KIND_NAMES.map(kind => [
      kind,
      [
        ...(changes[kind] ?? []).map(record => [record.id, record]),
        ...(removed[kind] ?? []).map(id => [id, null]),
      ],
    ]).filter(([, entries]) => entries.length),
  );
