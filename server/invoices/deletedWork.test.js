import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {newJob, newOwner} from '../../testing/api.js';
import {startTestServer} from '../../testing/server.js';

let site;
before(async () => {
  site = await startTestServer();
});
after(() => site.stop());

// Each gives the first invoice, which ends up on the `other` job.
const WAYS_TO_ANOTHER_JOB = {
  'the work was moved': async ({owner, url, bill, other}) => {
    await owner.patch(url, {jobId: other.id});
    return bill(other);
  },
  'the draft was moved': async ({owner, bill, job, other}) =>
    owner.patch(`/invoices/${(await bill(job)).id}`, {jobId: other.id}),
};

for (const [way, billElsewhere] of Object.entries(WAYS_TO_ANOTHER_JOB)) {
  test(`deleted work that another job's invoice bills is not billed again: ${way}`, async () => {
    const owner = await newOwner(site);
    const [job, other] = [await newJob(owner), await newJob(owner)];
    const {id} = await owner.post('/expenses', {
      jobId: job.id,
      amount: 40,
      category: 'materials',
      date: '2025-03-10',
    });
    const url = `/expenses/${id}`;
    const work = {kind: 'expenses', ids: [id]};
    const lines = [{description: 'Pipe', qty: 1, unitPrice: 48, work}];
    const bill = ({id: jobId}) => owner.post('/invoices', {jobId, lines});
    const first = await billElsewhere({owner, url, bill, job, other});
    await owner.delete(url);
    await assert.rejects(bill(job), /“Pipe” is already on another draft/);

    await owner.patch(`/invoices/${first.id}`, {lines});
    await owner.post(`/invoices/${first.id}/send`);
    await assert.rejects(bill(job), /already on INV-0001/);
    await owner.post(`/invoices/${first.id}/void`);
    assert.deepEqual((await bill(job)).lines[0].work, work);
  });
}
