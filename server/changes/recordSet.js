// Records gathered for one device, each once, cut to the member's role.
import {JOB_PARTS, LINKED_FROM_JOBS} from '../../domain/records/kinds.js';
import {mayRead, maySee, present} from '../../domain/records/permissions.js';
import {recordsAmong} from '../db/records.js';
import {reachFor} from '../records/visibility.js';

export class RecordSet {
  pairs = new Map();

  constructor({db, clock}, member) {
    this.db = db;
    this.member = member;
    this.now = clock.now();
  }

  add(kind, records) {
    for (const record of records) {
      this.pairs.set(`${kind}/${record.id}`, [kind, record]);
    }
    return records;
  }

  async addAmong(kind, field, values) {
    const {db, member} = this;
    return mayRead(member, kind)
      ? this.add(
          kind,
          await recordsAmong(db, member.businessId, kind, field, values),
        )
      : [];
  }

  // A job goes with what it links to, such as its customer, and all that hangs under it.
  async addWholeJobs(jobIds) {
    const jobs = await this.addAmong('jobs', 'id', jobIds);
    for (const {kind, jobField} of LINKED_FROM_JOBS) {
      await this.addAmong(
        kind,
        'id',
        jobs.map(job => job[jobField]),
      );
    }
    for (const kind of JOB_PARTS) {
      await this.addAmong(kind, 'jobId', jobIds);
    }
  }

  // `changes` is what the member may see, by kind. `hidden` is the rest.
  async forMember() {
    const {db, member, now} = this;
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
    return {changes, hidden};
  }
}
