import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {newMember, newOwner} from '../../testing/api.js';
import {startTestServer} from '../../testing/server.js';

let site;
before(async () => {
  site = await startTestServer();
});
after(() => site.stop());

test("a technician knows of the office's receipt on their expense, and can neither get it nor replace it", async () => {
  const owner = await newOwner(site);
  const technician = await newMember(site, owner, 'technician');
  const receiptBy = async member =>
    (await member.post('/documents', {kind: 'receipt'})).id;
  const {id} = await technician.post('/expenses', {
    amount: '12',
    date: '2027-01-04',
    category: 'fuel',
    documentId: await receiptBy(technician),
  });
  const path = `/expenses/${id}`;
  const own = await receiptBy(technician);
  await technician.patch(path, {documentId: own});

  const offices = await receiptBy(owner);
  await owner.patch(path, {documentId: offices});
  for (const documentId of [own, null]) {
    await assert.rejects(technician.patch(path, {documentId}), {
      status: 403,
      message: /office has already added a receipt/,
    });
  }
  await assert.rejects(technician.get(`/documents/${offices}`), {status: 404});
  const corrected = await technician.patch(path, {amount: '13'});
  assert.deepEqual(
    [corrected.amount, corrected.documentId],
    ['13.00', offices],
  );
  assert.equal((await owner.patch(path, {documentId: own})).documentId, own);
});
