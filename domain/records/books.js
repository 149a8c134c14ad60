// One write's view of a business's records.
//
// A rule is a generator that reads through `yield* books.find(...)`. The device
// answers from memory and the server from SQL, so the same rule serves both.
// Changes gather here, and are stored only if the rule ends without refusing.
import {Refusal} from '../refusals.js';
import {withEditor} from './editors.js';
import {KINDS} from './kinds.js';
import {isOffice, jobsDeciding, maySee, reachOver} from './permissions.js';

// A criterion is a value to equal, `{from}` for a lower bound, or `{names}` for an id
// anywhere in a JSON field. No index serves the last, so keep it for rare cases.
const isMet = (value, wanted) => {
  if (wanted?.names) {
    return JSON.stringify(value).includes(wanted.names);
  }
  return wanted?.from ? value >= wanted.from : value === wanted;
};

export const meets = (record, criteria) =>
  Object.entries(criteria).every(([field, wanted]) =>
    isMet(record[field], wanted),
  );

// A technician gets the same words for a record that is gone and one that is hidden.
export const notFound = (kind, member) => {
  const orHidden =
    kind === 'jobs'
      ? ', or you may no longer be on it'
      : ', or you may no longer have access to it';
  return new Refusal(
    'not_found',
    `That ${KINDS[kind].noun} was not found. It may have been deleted${member && !isOffice(member) ? orHidden : ''}.`,
    {missing: kind},
  );
};

const slot = (kind, id) => `${kind}/${id}`;

export class Books {
  stored = new Map();
  changed = new Map();
  // Work for the server to do in the same transaction, such as mail.
  effects = [];
  // True during an edit that gives way to any other, earlier or later.
  givesWay = false;

  // `onServer` is true on the server. `at` is when the user made the write.
  constructor({business, member, now, onServer = false}) {
    this.businessId = business.id;
    this.member = member;
    this.now = now;
    this.at = now;
    this.onServer = onServer;
    this.know('business', business.id, business);
  }

  get business() {
    return this.peek('business', this.businessId);
  }

  peek(kind, id) {
    const key = slot(kind, id);
    return this.changed.has(key)
      ? this.changed.get(key).after
      : this.stored.get(key);
  }

  // What is stored under this id, or null, so that no read is spent on it.
  know(kind, id, record) {
    this.stored.set(slot(kind, id), record);
  }

  *find(kind, id) {
    if (this.peek(kind, id) === undefined) {
      const [record] = yield {kind, criteria: {id}};
      this.know(kind, id, record ?? null);
    }
    return this.peek(kind, id);
  }

  // With `aFew`, some of those that meet the criteria may be left out.
  *where(kind, criteria, {aFew} = {}) {
    const ids = new Set();
    for (const record of yield {kind, criteria, aFew}) {
      this.know(kind, record.id, record);
      ids.add(record.id);
    }
    for (const change of this.changed.values()) {
      if (change.kind === kind) {
        ids.add(change.id);
      }
    }
    return [...ids]
      .map(id => this.peek(kind, id))
      .filter(record => record && meets(record, criteria));
  }

  *isVisible(kind, record, member = this.member) {
    const jobs = [];
    for (const [field, value] of jobsDeciding(member, kind, record)) {
      jobs.push(
        field === 'id'
          ? yield* this.find('jobs', value)
          : yield* this.where('jobs', {[field]: value}),
      );
    }
    const reach = reachOver(member, jobs.flat().filter(Boolean));
    return maySee(member, kind, record, reach);
  }

  // A record that this member may not see is the same as one that is missing.
  *need(kind, id) {
    const record = yield* this.find(kind, id);
    if (!record || !(yield* this.isVisible(kind, record))) {
      throw notFound(kind, this.member);
    }
    return record;
  }

  add(kind, fields) {
    return this.set(kind, fields.id, {
      ...KINDS[kind].blank,
      businessId: this.businessId,
      createdAt: this.at,
      updatedAt: this.at,
      ...fields,
    });
  }

  // For what a rule works out. A user's own edit goes through `edit`.
  change(kind, id, fields) {
    const record = this.peek(kind, id);
    return Object.keys(fields).every(field => record[field] === fields[field])
      ? record
      : this.set(kind, id, {...record, ...fields});
  }

  // A time in the future comes from a clock that has since stepped back, and counts for nothing.
  isLater(time) {
    return time > this.at && time <= this.now;
  }

  // Whether someone edited the field after this write was made.
  isOvertaken(record, field) {
    return this.isLater(record.stamps?.[field]);
  }

  // A user's own edit. It notes when, and who, for edits.js to weigh the next one against.
  edit(kind, id, fields) {
    const record = this.peek(kind, id);
    const stamps = {...record.stamps};
    const names = Object.keys(fields);
    for (const field of names) {
      const keepsTime = this.givesWay || this.isLater(stamps[field]);
      stamps[field] = keepsTime ? (stamps[field] ?? '') : this.at;
    }
    if (this.onServer) {
      stamps.editors = withEditor(kind, record, names, this.member.id);
    }
    const updatedAt = this.isLater(record.updatedAt)
      ? record.updatedAt
      : this.at;
    return names.length
      ? this.change(kind, id, {...fields, stamps, updatedAt})
      : record;
  }

  remove(kind, id) {
    this.set(kind, id, null);
  }

  set(kind, id, after) {
    const key = slot(kind, id);
    const before = this.stored.get(key) ?? null;
    this.changed.set(key, {kind, id, before, after});
    return after;
  }

  get changes() {
    return [...this.changed.values()].filter(
      change => change.before || change.after,
    );
  }
}
