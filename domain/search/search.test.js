import assert from 'node:assert/strict';
import {test} from 'node:test';
import {lookalikesOf, searchCustomers, sortedByName} from './customerSearch.js';
import {matchesQuery, readQuery, searchTextOf} from './search.js';

const CUSTOMERS = [
  {name: "Siobhan O'Neil", address: '64 Ferry St'},
  {name: 'Mei-Ling Chen', phoneE164: '+442079460958'},
  {name: 'Dana Ruiz', phoneE164: '+15185550110'},
  {name: 'Ольга Ким', phoneE164: '+79161234567'},
  {name: 'Οδυσσέας'},
];

const namesOf = customers => customers.map(({name}) => name);
const found = query => namesOf(searchCustomers(CUSTOMERS, query));

test('a customer is found however their name or number is punctuated', () => {
  const queries = {
    "Siobhan O'Neil": ['oneil', 'O’Neil', 'o neil', 'ferry st.', "'"],
    'Mei-Ling Chen': ['meiling', '020 7946 0958', '011 44 20 7946 0958', '-'],
    'Dana Ruiz': [
      'Ruiz, Dana',
      'dana 555-0110',
      '1-518-555-0110',
      '\u202a+1 (518) 555\u20110110\u202c',
    ],
    'Ольга Ким': ['8 (916) 123-45-67'],
    Οδυσσέας: ['ΟΔΥΣ'],
  };
  for (const [name, typed] of Object.entries(queries)) {
    typed.forEach(query => assert.deepEqual(found(query), [name], query));
  }
  assert.deepEqual(found('(212) 555-0110'), []);
});

test('a customer stays in the list at every keystroke of their number', () => {
  const typed = '(518) 555-0110';
  for (let length = 2; length <= typed.length; length += 1) {
    assert.ok(found(typed.slice(0, length)).includes('Dana Ruiz'), `${length}`);
  }
});

test('what was searched for before never changes an answer', () => {
  const queries = [
    "o'neil ferry st.",
    'Ruiz, Dana',
    'mei-ling',
    '011 44 20 7946 0958',
    '8 (916) 123-45-67',
    '1-518-555-0110',
  ].flatMap(typed => [...typed].map((_, at) => typed.slice(0, at + 1)));
  for (const earlier of queries) {
    for (const query of queries) {
      found(earlier);
      const afresh = namesOf(searchCustomers([...CUSTOMERS], query));
      assert.deepEqual(found(query), afresh, `${earlier}, then ${query}`);
    }
  }
});

test('names sort without case or accents, a shorter one first, and namesakes keep their order', () => {
  const names = [
    'Zoe',
    'ann lee',
    'Émile',
    'Ann',
    'Anna',
    'ANN',
    'Ann 2',
    'Ed',
  ];
  assert.deepEqual(namesOf(sortedByName(names.map(name => ({name})))), [
    'Ann',
    'ANN',
    'Ann 2',
    'ann lee',
    'Anna',
    'Ed',
    'Émile',
    'Zoe',
  ]);
});

test('a zero that starts a few digits is a digit, or a dialling prefix at the start of a number', () => {
  const customers = [
    {name: 'Dana', phoneE164: '+12125550142'},
    {name: 'Eli', phoneE164: '+12125551429'},
    {name: 'Mei', phoneE164: '+442079460958'},
    {name: 'Luc', phoneE164: '+33612314256'},
  ];
  const among = query => namesOf(searchCustomers(customers, query));
  assert.deepEqual(among('0142'), ['Dana']);
  assert.deepEqual(among('0012'), []);
  assert.deepEqual(among('0111'), []);
  for (const [typed, shortest] of [
    ['020 7946 0958', 3],
    ['0044 20 7946 0958', 6],
    ['011 44 20 7946 0958', 6],
  ]) {
    for (let length = shortest; length <= typed.length; length += 1) {
      const query = typed.slice(0, length);
      assert.deepEqual(among(query), ['Mei'], query);
    }
  }
});

test('a lookalike has the whole local number or the whole name', () => {
  const like = (name, phone) => namesOf(lookalikesOf(CUSTOMERS, {name, phone}));
  assert.deepEqual(like('', '555 0110'), ['Dana Ruiz']);
  assert.deepEqual(like(' dana  RUIZ', ''), ['Dana Ruiz']);
  assert.deepEqual(like('Dana', '0110'), []);
});

test('an invoice is found by its number, with or without the zeros', () => {
  const finds = (query, number) =>
    matchesQuery(readQuery(query), searchTextOf('invoices', {number}));
  for (const query of ['INV-0012', 'inv-12', 'inv12', 'inv0012', '#12', '12']) {
    assert.ok(finds(query, 'INV-0012'), query);
    assert.ok(!finds(query, 'INV-0021'), query);
  }
});
