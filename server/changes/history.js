// Older records, each with its whole job, for a device that asks for them.
import {LIMITS} from '../../domain/limits.js';
import {Refusal} from '../../domain/refusals.js';
import {listInTime} from '../records/listInTime.js';
import {RecordSet} from './recordSet.js';

// A job cannot be split here, so it gets more room than a page of the feed.
const ROOM = 4 * LIMITS.answerBytes;

// Null when they do not fit.
const changesFor = async (server, member, kind, records) => {
  const recordSet = new RecordSet(server, member, ROOM);
  const rest = await recordSet.addInOrder({
    rows: records.map(({id}) => [kind, id]),
    wholeJobs: records.map(({id, jobId}) => (kind === 'jobs' ? id : jobId)),
  });
  return rest ? null : (await recordSet.forMember()).changes;
};

// `list(limit)` gives `{records, nextCursor}`. A page that is too large is asked for again, shorter.
const pageThatFits = async (server, member, kind, list, limit) => {
  const {records, nextCursor = null} = await list(limit);
  const changes = await changesFor(server, member, kind, records);
  if (changes) {
    return {changes, nextCursor};
  }
  if (records.length === 1) {
    throw new Refusal(
      'too_much_work',
      'This job is too large to fetch at once.',
    );
  }
  return pageThatFits(
    server,
    member,
    kind,
    list,
    Math.ceil(records.length / 4),
  );
};

export const historyOfOne = (server, member, kind, record) =>
  pageThatFits(server, member, kind, () => ({records: [record]}));

export const historyPage = (server, member, kind, query) =>
  pageThatFits(server, member, kind, async limit => {
    const input = {...query, ...(limit && {limit})};
    const {json, nextCursor} = await listInTime(server, member, kind, input);
    return {records: JSON.parse(json), nextCursor};
  });
