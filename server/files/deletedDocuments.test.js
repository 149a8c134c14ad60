import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {newJob, newMember, newOwner} from '../../testing/api.js';
import {startTestServer} from '../../testing/server.js';
import {checksumOf, sendFile} from '../../testing/uploads.js';

const BYTES = Buffer.from('A picture');

let site;
before(async () => {
  site = await startTestServer();
});
after(() => site.stop());

test('only its creator is told how a deleted document stood, and no more than they could read', async () => {
  const owner = await newOwner(site);
  const technician = await newMember(site, owner, 'technician');
  const job = await newJob(owner, {assigneeIds: [technician.member.id]});
  const add = fields =>
    technician.post('/documents', {
      jobId: job.id,
      checksum: checksumOf(BYTES),
      ...fields,
    });
  const hidden = await add({kind: 'photo'});
  const receipt = await add({kind: 'receipt'});
  await owner.patch(`/documents/${hidden.id}`, {officeOnly: true});
  await owner.patch(`/documents/${receipt.id}`, {caption: 'Fittings'});
  await owner.post('/expenses', {
    jobId: job.id,
    documentId: receipt.id,
    amount: '45',
    date: '2027-03-09',
    category: 'fuel',
  });
  await owner.delete(`/jobs/${job.id}`);

  const toldTo = async (client, {id}) => {
    const {status, body} = await sendFile(client, id, BYTES);
    assert.equal(status, 404);
    return body.lastState;
  };
  const {document, expense, wentWithJob} = await toldTo(technician, receipt);
  assert.deepEqual(
    [document.caption, expense, wentWithJob],
    ['Fittings', null, true],
  );
  assert.equal((await toldTo(technician, hidden)).document, null);
  assert.equal(await toldTo(owner, receipt), undefined);
  assert.equal(await toldTo(await newOwner(site), receipt), undefined);
});
