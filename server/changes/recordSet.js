// Records gathered for one device, each once, cut to the member's role.
import {JOB_PARTS} from '../../domain/records/kinds.js';
import {
  mayRead,
  maySee,
  present,
  reachOver,
} from '../../domain/records/permissions.js';
import {recordsAmong} from '../db/records.js';
import {jobsBehind} from '../records/visibility.js';

export class Parcel {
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

  // A job goes with its customer and all that hangs under it.
  async addWholeJobs(jobIds) {
    const jobs = await this.addAmong('jobs', 'id', jobIds);
    await this.addAmong(
      'customers',
      'id',
      jobs.map(job => job.customerId),
    );
    for (const kind of JOB_PARTS) {
      await this.addAmong(kind, 'jobId', jobIds);
    }
  }

  // `changes` is what the member may see, by kind. `hidden` is the rest.
  async wrap() {
    const {db, member, now} = this;
    const pairs = [...this.pairs.values()];
    const reach = reachOver(member, await jobsBehind(db, member, pairs));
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
