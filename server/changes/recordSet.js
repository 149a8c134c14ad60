// Records gathered for one device, each once, cut to the member's role and to the size of a page.
import {sql} from 'kysely';
import {LIMITS} from '../../domain/limits.js';
import {
  JOB_PARTS,
  KIND_NAMES,
  LINKED_FROM_JOBS,
} from '../../domain/records/kinds.js';
import {mayRead, maySee, present} from '../../domain/records/permissions.js';
import {inBatches, recordsSized, selectRecords} from '../db/records.js';
import {leadingWithin, rowsPast, sizeColumns, totalBytes} from '../db/sizes.js';
import {reachFor} from '../records/visibility.js';
import {giveWay} from '../workers/giveWay.js';

// What does not fit one page is sent in this order, so that nothing comes before its job.
export const KIND_ORDER = [
  ...KIND_NAMES.filter(kind => kind !== 'jobs' && !JOB_PARTS.includes(kind)),
  'jobs',
  ...JOB_PARTS,
];

// A mark is a place in that order: `{kind, id}`.
const FIRST_MARK = {kind: KIND_ORDER[0], id: ''};

export const isAfter = ({kind, id}, mark = FIRST_MARK) =>
  kind === mark.kind
    ? id > mark.id
    : KIND_ORDER.indexOf(kind) > KIND_ORDER.indexOf(mark.kind);

// So few are read unweighed, which spares the usual page a query.
const FEW = 3;

const byId = (left, right) => (left.id < right.id ? -1 : 1);

export class RecordSet {
  pairs = new Map();

  constructor({db, clock}, member, room = LIMITS.answerBytes) {
    this.db = db;
    this.member = member;
    this.now = clock.now();
    this.room = room;
  }

  // `query` selects `sizeColumns`. Gives those after `afterId` in order: more than fit, or all.
  // With `narrowed`, the database goes by an index rather than walk every id.
  sizesAfter(query, afterId, {narrowed}) {
    const id = narrowed ? sql`id || ''` : 'id';
    return query
      .where(id, '>', afterId)
      .orderBy(id)
      .limit(rowsPast(Math.max(this.room, 0)) + 1 + this.pairs.size)
      .execute();
  }

  // Adds those of `sizes` that fit. If some are left, gives the id to go on after.
  async addLeading(kind, sizes, afterId) {
    const {db, member, pairs} = this;
    const fresh = sizes.filter(({id}) => !pairs.has(`${kind}/${id}`));
    const taken = leadingWithin(fresh, this.room);
    for (const record of await recordsSized(
      db,
      member.businessId,
      kind,
      taken,
    )) {
      pairs.set(`${kind}/${record.id}`, [kind, record]);
    }
    this.room -= totalBytes(taken);
    return taken.length < fresh.length ? (taken.at(-1)?.id ?? afterId) : null;
  }

  async sizesOf(kind, {ids, jobIds}, afterId) {
    const all = selectRecords(
      this.db,
      this.member.businessId,
      kind,
      sizeColumns(kind),
    );
    const among = (field, values) =>
      inBatches(values, some =>
        this.sizesAfter(all.where(field, 'in', some), afterId, {
          narrowed: true,
        }),
      );
    const left = [...new Set(ids)].filter(id => id > afterId);
    const sizes = [
      ...(left.length > FEW
        ? await among('id', left)
        : left.map(id => ({id, bytes: 0}))),
      ...(await among('jobId', jobIds)),
    ];
    return [...new Map(sizes.map(size => [size.id, size])).values()].sort(byId);
  }

  async linksOf(jobIds) {
    const fields = LINKED_FROM_JOBS.map(({jobField}) => jobField);
    const jobs = await inBatches(jobIds, some =>
      selectRecords(this.db, this.member.businessId, 'jobs', fields)
        .where('id', 'in', some)
        .execute(),
    );
    return LINKED_FROM_JOBS.flatMap(({kind, jobField}) =>
      jobs.map(job => [kind, job[jobField]]),
    );
  }

  // Adds `rows`, each `[kind, id]`, and `wholeJobs` with what they link to and all that hangs
  // under them, from the mark `from`. If some are left, gives the mark to go on from.
  async addInOrder({rows = [], wholeJobs}, from = FIRST_MARK) {
    const jobIds = wholeJobs.filter(Boolean);
    const idsOf = {jobs: [...jobIds]};
    for (const [kind, id] of [...rows, ...(await this.linksOf(jobIds))]) {
      (idsOf[kind] ??= []).push(id);
    }
    for (const kind of KIND_ORDER.slice(KIND_ORDER.indexOf(from.kind))) {
      const wanted = {
        ids: idsOf[kind] ?? [],
        jobIds: JOB_PARTS.includes(kind) ? jobIds : [],
      };
      if (
        mayRead(this.member, kind) &&
        wanted.ids.length + wanted.jobIds.length
      ) {
        const afterId = kind === from.kind ? from.id : '';
        const id = await this.addLeading(
          kind,
          await this.sizesOf(kind, wanted, afterId),
          afterId,
        );
        if (id !== null) {
          return {kind, id};
        }
      }
    }
    return null;
  }

  // `changes` is what the member may see, by kind. `hidden` is the rest.
  async forMember(member = this.member) {
    const {db, now} = this;
    const pairs = [...this.pairs.values()];
    const reach = await reachFor(db, member, pairs);
    const changes = {};
    const hidden = [];
    for (const [kind, record] of pairs) {
      if (maySee(member, kind, record, reach)) {
        (changes[kind] ??= []).push(present(member, kind, record, now));
      } else {
        hidden.push([kind, record]);
      }
    }
    await giveWay();
    return {changes, hidden};
  }
}
