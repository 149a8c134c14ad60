// Applies queued writes to tables, by the same rules that the server will use.
import {Books, meets} from '~domain/records/books';
import {updateDerivedFields} from '~domain/records/derivedFields';
import {OPERATIONS, runStep} from '~domain/records/operations';
import {demandWritable} from '~domain/records/permissions';
import {Refusal} from '~domain/refusals';
import {editTables} from './table';

// The criterion that leaves the fewest records, so that a long queue is quick to apply.
const narrowest = (table, criteria) =>
  Object.entries(criteria)
    .filter(([, value]) => !value?.from && !value?.names)
    .map(([field, value]) => ({
      stored: table.by(field, value),
      mayMeet: record => record?.[field] === value,
    }))
    .sort((left, right) => left.stored.length - right.stored.length)[0] ?? {
    stored: table.all,
    mayMeet: Boolean,
  };

export class Overlay {
  edits = {};

  constructor(tables, memberId) {
    this.base = tables;
    this.memberId = memberId;
    this.businessId = tables.business.all[0].id;
  }

  get(kind, id) {
    return this.edits[kind]?.has(id)
      ? this.edits[kind].get(id)
      : this.base[kind].get(id);
  }

  read({kind, criteria}) {
    if (criteria.id) {
      return [this.get(kind, criteria.id)].filter(Boolean);
    }
    const edited = this.edits[kind] ?? new Map();
    const {stored, mayMeet} = narrowest(this.base[kind], criteria);
    return [
      ...stored.filter(({id}) => !edited.has(id)),
      ...[...edited.values()].filter(mayMeet),
    ].filter(record => record && meets(record, criteria));
  }

  run(rule) {
    let step = rule.next();
    while (!step.done) {
      step = rule.next(this.read(step.value));
    }
  }

  // Throws the Refusal that the server would give.
  applyStep(step, at) {
    const books = new Books({
      business: this.get('business', this.businessId),
      member: this.get('members', this.memberId),
      now: at,
    });
    // A role may have narrowed since, and with it the fields that a rule needs.
    demandWritable(books.member, OPERATIONS[step.op], step.body);
    this.run(runStep(books, step));
    this.run(updateDerivedFields(books));
    for (const {kind, id, after} of books.changes) {
      (this.edits[kind] ??= new Map()).set(id, after);
    }
  }

  // For a queued write, and it never throws. A refused step is passed over, since it
  // may already have had its effect. Gives the index of a step that cannot be run, or -1.
  applyQueued({at, steps}) {
    return steps.findIndex(step => {
      try {
        this.applyStep(step, at);
        return false;
      } catch (error) {
        return !(error instanceof Refusal);
      }
    });
  }

  get tables() {
    return editTables(this.base, this.edits);
  }
}
