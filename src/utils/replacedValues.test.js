import {KINDS, kindsWhere} from '~domain/records/kinds';
import {editTables, EMPTY_TABLES} from '~sync/table';
import {isReadable, noticeWords} from './replacedValues';

const tablesWith = records =>
  editTables(
    EMPTY_TABLES,
    Object.fromEntries(
      Object.entries({
        business: [{id: 'us', name: 'Pipes', currency: 'USD', timeZone: 'UTC'}],
        members: [{id: 'mia', name: 'Mia Park'}],
        ...records,
      }).map(([kind, all]) => [
        kind,
        new Map(all.map(each => [each.id, each])),
      ]),
    ),
  );

const noticeOf = (recordKind, lost, people) => ({
  recordKind,
  recordId: 'it',
  createdAt: '2027-03-09T14:00:00.000Z',
  lost,
  memberId: 'me',
  loserId: 'me',
  winnerId: 'mia',
  ...people,
});

test('a notice names the record, the other person and both values', () => {
  const tables = tablesWith({
    jobs: [{id: 'it', title: 'Leak', quotedAmount: '600.00'}],
  });
  const lost = {quotedAmount: '500.00'};
  expect(noticeWords(noticeOf('jobs', lost), tables)).toMatchObject({
    title: 'Leak',
    story: 'Mia Park changed this too, and theirs stands.',
    fields: [{label: 'Quote', lost: '$500.00', now: '$600.00'}],
    mayPutBack: true,
  });
  const won = noticeOf('jobs', lost, {loserId: 'mia', winnerId: 'me'});
  expect(noticeWords(won, tables).story).toBe(
    'Mia Park had changed this too, and yours stands.',
  );
  expect(
    noticeWords(noticeOf('jobs', {quotedAmount: '600.00'}), tables).mayPutBack,
  ).toBe(false);
});

test.each(kindsWhere(({verbs}) => verbs.includes('create')))(
  'the lost values of %s can still be read once the record has gone',
  kind => {
    const sample = require(`../../domain/records/${kind}/sample`);
    const lost = Object.fromEntries(
      Object.entries({...sample.default, ...sample.edit}).filter(
        ([name]) => KINDS[kind].written.update[name]?.label,
      ),
    );
    const {title, fields, mayPutBack} = noticeWords(
      noticeOf(kind, lost),
      tablesWith({}),
    );
    expect(title).toMatch(/^[A-Z]/);
    expect([fields.length, mayPutBack]).toEqual([
      Object.keys(lost).length,
      false,
    ]);
  },
);

test('an untitled note and a replaced receipt still have words', () => {
  const tables = tablesWith({
    documents: [{id: 'it', kind: 'note', title: '', body: 'New'}],
    expenses: [{id: 'it', amount: '5.00', documentId: 'theirs'}],
  });
  expect(noticeWords(noticeOf('documents', {body: 'Old'}), tables).title).toBe(
    'Note',
  );
  expect(
    noticeWords(noticeOf('expenses', {documentId: 'mine'}), tables).fields,
  ).toMatchObject([{label: 'Attached document'}]);
});

test('a notice from a newer release is left for the app that knows its record', () => {
  const notices = [
    noticeOf('jobs', {title: 'Leak'}),
    noticeOf('business', {
      laborCostPerHour: '50.00',
      laborRateFrom: '2027-02-01',
    }),
    noticeOf('jobs', {notYetAField: 1}),
    noticeOf('notYetAKind', {title: 'Leak'}),
  ];
  expect(notices.map(isReadable)).toEqual([true, true, false, false]);
});
