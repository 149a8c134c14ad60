// One kind's records. A table never changes, so React can compare by identity.
import {KIND_NAMES} from '~domain/records/kinds';
import {FIRST_SCHEMA, withLaterFields} from '~domain/records/versions';

const NONE = Object.freeze([]);
// Each edit copies a table's changes, so past this many they go into a new base.
const MOST_CHANGES = 50;

const areSame = (group, other) =>
  group.length === other?.length &&
  group.every((record, at) => record === other[at]);

// A group that has not changed stays the `earlier` one, so that its readers do not render again.
const indexOf = (records, field, earlier) => {
  const index = new Map();
  records.forEach(record => {
    const group = index.get(record[field]);
    if (group) {
      group.push(record);
    } else {
      index.set(record[field], [record]);
    }
  });
  earlier?.forEach((group, value) => {
    if (areSame(group, index.get(value))) {
      index.set(value, group);
    }
  });
  return index;
};

// Records that many tables share, so that an edit need not copy them.
const baseOf = byId => ({byId, list: null});

const listOf = (base, changes) => {
  base.list ??= [...base.byId.values()];
  const list = changes.size ? base.list.slice() : base.list;
  changes.forEach((record, id) => {
    const before = base.byId.get(id);
    const at = before ? list.indexOf(before) : list.length;
    list.splice(at, 1, ...(record ? [record] : []));
  });
  return list;
};

const folded = (base, changes) => {
  const byId = new Map(base.byId);
  changes.forEach((record, id) =>
    record ? byId.set(id, record) : byId.delete(id),
  );
  return baseOf(byId);
};

class Table {
  indexes = new Map();
  list = null;

  // `changes` has, by id, what differs from `base`: null for a record that is gone.
  // `earlier` holds the indexes of the tables that this one was made from.
  constructor(base, changes = new Map(), earlier = new Map()) {
    this.base = base;
    this.changes = changes;
    this.earlier = earlier;
  }

  get(id) {
    return this.changes.has(id)
      ? (this.changes.get(id) ?? undefined)
      : this.base.byId.get(id);
  }

  get all() {
    this.list ??= listOf(this.base, this.changes);
    return this.list;
  }

  // The records whose `field` is `value`. The index is built when first used.
  by(field, value) {
    if (!this.indexes.has(field)) {
      const index = indexOf(this.all, field, this.earlier.get(field));
      this.indexes.set(field, index);
      this.earlier.delete(field);
    }
    return this.indexes.get(field).get(value) ?? NONE;
  }

  // `entries` are `[id, record]`, with null for a record that is gone.
  with(entries) {
    const changes = new Map([...this.changes, ...entries]);
    const earlier = new Map([...this.earlier, ...this.indexes]);
    return changes.size > MOST_CHANGES
      ? new Table(folded(this.base, changes), new Map(), earlier)
      : new Table(this.base, changes, earlier);
  }
}

// What a start opens. It makes no pair for each record, as edits would.
export const tableOf = lists => {
  const byId = new Map();
  lists.forEach(list => list.forEach(record => byId.set(record.id, record)));
  return new Table(baseOf(byId));
};

export const EMPTY_TABLES = Object.fromEntries(
  KIND_NAMES.map(kind => [kind, tableOf([])]),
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
