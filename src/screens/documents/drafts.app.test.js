// Forms and pages whose app is killed, or whose record goes, while they are open.
import {act, screen} from '@testing-library/react-native';
import {openScreen} from '~routes/navigation';
import {newJob, newMember, newOwner} from '../../../testing/api';
import {
  closeApp,
  fill,
  openApp,
  openAppAs,
  phoneRig,
  press,
  see,
  signInAs,
  upToDate,
} from '../../../testing/jest/phoneApp';
import {waitFor} from '../../../testing/waitFor';

// The expenses here are dated in this month, since a change to an earlier one asks first.
const rig = phoneRig({startAt: '2027-01-12T17:00:00.000Z'});
let owner, technician, job;

beforeEach(async () => {
  owner = await newOwner(rig.site);
  technician = await newMember(rig.site, owner, 'technician');
  job = await newJob(owner, {assigneeIds: [technician.member.id]});
});

const open = (name, params) => act(async () => openScreen(name, params));
const restart = async between => {
  await closeApp();
  await between?.();
  openApp();
};
const onlyOne = async path => {
  const items = await waitFor(async () => {
    const found = (await owner.get(path)).items;
    return found.length > 0 && found;
  });
  expect(items).toHaveLength(1);
  return items[0];
};
const switchTo = async user => {
  await open('Settings');
  await press('Sign out');
  await signInAs(user);
};
const onDisk = async () => {
  const {storage} = require('~native/storage');
  return JSON.stringify(await storage.getMany(await storage.getAllKeys()));
};
const newNote = (author, body) =>
  author.post('/documents', {kind: 'note', jobId: job.id, body});

test('an unsaved note outlives a kill, for its author alone, until it is saved', async () => {
  await openAppAs(technician);
  await open('DocumentForm', {jobId: job.id});
  await fill('Note', 'Gate code 4417');
  await restart();
  await see('Finish your note?');
  await press('Later');

  await switchTo(owner);
  await upToDate();
  await open('DocumentForm', {jobId: job.id});
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
  expect(screen.queryByText('Finish your note?')).toBeNull();
  await press('Cancel');

  await switchTo(technician);
  await press('Finish it');
  await screen.findByDisplayValue('Gate code 4417');
  await press('Save');
  expect((await onlyOne('/documents')).body).toBe('Gate code 4417');
  await restart();
  await upToDate();
  await open('DocumentForm', {jobId: job.id});
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
});

test("a kept correction leaves the office's changes standing, and asks about the field that both changed", async () => {
  const spent = {amount: '450', date: '2027-01-04', category: 'fuel'};
  const {id} = await technician.post('/expenses', {...spent, jobId: job.id});
  await openAppAs(technician);
  await open('ExpenseForm', {id});
  await fill('Amount', '45');
  await restart(() =>
    owner.patch(`/expenses/${id}`, {amount: '54', note: 'Shell'}),
  );
  await press('Finish it');
  await screen.findByDisplayValue('Shell');
  // The question outlives a second kill.
  await restart();
  await press('Finish it');
  await press('Save expense');
  await see(/^Theirs: 54.00\sYours: 45/);
  await press('Keep mine');
  await waitFor(async () => (await onlyOne('/expenses')).amount === '45.00');
  expect((await onlyOne('/expenses')).note).toBe('Shell');
});

test("a discarded expense stays discarded, and the office's receipt cannot be replaced", async () => {
  const receipt = await owner.post('/documents', {kind: 'receipt'});
  const spent = {amount: '12', date: '2027-01-04', category: 'fuel'};
  const {id} = await technician.post('/expenses', {...spent, jobId: job.id});
  await owner.patch(`/expenses/${id}`, {documentId: receipt.id});
  await openAppAs(technician);
  await open('Job', {id: job.id, tab: 'costs'});
  await see(/Receipt with the office/);
  await open('ExpenseForm', {id});
  await see('The office has added a receipt.');
  expect(screen.queryByRole('button', {name: 'Add receipt'})).toBeNull();
  await fill('Amount', '13');
  await restart();
  await press('Finish it');
  await press('Cancel');
  await press('Discard');
  await upToDate();
  await restart();
  await upToDate();
  await open('ExpenseForm', {id});
  await screen.findByDisplayValue('12.00');
});

test('a document that is deleted or made office-only does not stay open', async () => {
  const [hidden, deleted] = [
    await newNote(owner, 'Margin is thin'),
    await newNote(owner, 'Wrong job'),
  ];
  await openAppAs(technician);
  for (const [{id, body}, takeAway] of [
    [hidden, path => owner.patch(path, {officeOnly: true})],
    [deleted, path => owner.delete(path)],
  ]) {
    await open('Document', {id});
    await screen.findByRole('button', {name: 'Share'});
    await takeAway(`/documents/${id}`);
    await see('This document is not here');
    expect(screen.queryAllByText(body)).toEqual([]);
    expect(screen.queryByRole('button', {name: 'Share'})).toBeNull();
    await press('Back');
  }
});

test('what is typed outlives its note, in the open form and after a kill', async () => {
  const [first, second] = [
    await newNote(owner, 'Valve'),
    await newNote(owner, 'Pump'),
  ];
  await openAppAs(owner);
  await open('DocumentForm', {id: first.id});
  await fill('Note', 'Valve is seized');
  await restart(() => owner.delete(`/documents/${first.id}`));
  await press('Finish it');
  await see('You had not saved this');
  await see('Valve is seized');
  await press('Discard');
  await press('Back');

  await open('DocumentForm', {id: second.id});
  await fill('Note', 'Pump leaks');
  await owner.delete(`/documents/${second.id}`);
  await see(/^This note was deleted/);
  await press('Save as new');
  expect(await onlyOne('/documents')).toMatchObject({
    body: 'Pump leaks',
    jobId: job.id,
  });
});

test('a technician can share, and cannot add again, a note that was hidden while they edited it', async () => {
  const {id} = await newNote(technician, 'Bad payer');
  await openAppAs(technician);
  await open('DocumentForm', {id});
  await fill('Note', 'Bad payer, twice');
  await owner.patch(`/documents/${id}`, {officeOnly: true});
  await see(/^This note was deleted or hidden from you/);
  expect(screen.queryByRole('button', {name: /^Save/})).toBeNull();
  await owner.delete(`/jobs/${job.id}`);
  await newJob(owner, {title: 'Gutter', assigneeIds: [technician.member.id]});
  await waitFor(async () => (await onDisk()).includes('Gutter'));
  await screen.findByRole('button', {name: 'Share a copy'});
  await screen.findByDisplayValue('Bad payer, twice');
});

test('a manager who becomes a technician loses the draft of an office-only note, and keeps their own', async () => {
  const manager = await newMember(rig.site, owner, 'manager');
  await owner.patch(`/jobs/${job.id}`, {assigneeIds: [manager.member.id]});
  const {id} = await newNote(owner, 'Margin 2,000');
  await owner.patch(`/documents/${id}`, {officeOnly: true});
  await openAppAs(manager);
  await open('DocumentForm', {jobId: job.id});
  await fill('Note', 'Gate code 4417');
  await restart();
  await press('Later');
  await open('DocumentForm', {id});
  await fill('Note', 'Margin 2,000, agreed');
  await owner.patch(`/members/${manager.member.id}`, {role: 'technician'});
  await waitFor(() => !screen.queryByDisplayValue(/Margin/));
  await restart();
  await press('Finish it');
  await screen.findByDisplayValue('Gate code 4417');
  await open('DocumentForm', {id});
  await see('This document is not here');
  expect(screen.queryAllByText(/Margin/)).toEqual([]);
  await waitFor(async () => !(await onDisk()).includes('agreed'));
});

describe('a form whose job is deleted while it is open', () => {
  const SPENT = {amount: '40', date: '2027-01-04', category: 'fuel'};
  const newExpense = () =>
    technician.post('/expenses', {...SPENT, jobId: job.id});
  const NOTE = ['DocumentForm', 'Note', '/documents', {body: '44'}];
  const EXPENSE = ['ExpenseForm', 'Amount', '/expenses', {amount: '44.00'}];

  test.each([
    ['a new note', NOTE, () => {}],
    ['an edited note', NOTE, () => newNote(technician, 'Valve')],
    ['an edited expense', EXPENSE, newExpense],
  ])('saves %s on another job', async (_what, form, make) => {
    const [name, label, path, stored] = form;
    const other = await newJob(owner, {
      title: 'Drain camera',
      assigneeIds: [technician.member.id],
    });
    const record = await make();
    await openAppAs(technician);
    await open(name, record ? {id: record.id} : {jobId: job.id});
    await fill(label, '44');
    await owner.delete(`/jobs/${job.id}`);
    await see(/^Its job has gone/);
    await press(/^Job/);
    await press(/Drain camera/, 'radio');
    await press(/^Save/);
    expect(await onlyOne(path)).toMatchObject({...stored, jobId: other.id});
  });
});

test('a draft that another tab has saved is corrected, and not booked twice', async () => {
  await openAppAs(technician);
  await open('ExpenseForm', {jobId: job.id});
  await fill('Amount', '45');
  await closeApp();
  const stored = await waitFor(async () =>
    /recordId\W+([\w-]{36})/.exec(await onDisk()),
  );
  openApp();
  await press('Finish it');
  await technician.post('/expenses', {
    id: stored[1],
    jobId: job.id,
    amount: '45',
    date: '2027-01-04',
    category: 'fuel',
  });
  await see(/^This has been saved in another tab/);
  await fill('Amount', '54');
  await press('Save expense');
  await waitFor(async () => (await onlyOne('/expenses')).amount === '54.00');
});
