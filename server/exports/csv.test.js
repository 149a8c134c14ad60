import assert from 'node:assert/strict';
import {test} from 'node:test';
import {EXPORTS} from '../../domain/exports/catalogue.js';
import {csvOf} from './csv.js';

const lineIn = (name, row) =>
  csvOf([row], {isStart: false, forProgram: EXPORTS[name].forProgram}).trim();

test('an accounting file keeps its values, and still starts no formula', () => {
  const values = ['007', '202701100001', '3/4', '1e5', '-12.50'];
  for (const name of ['quickbooks', 'xero']) {
    assert.equal(lineIn(name, values), values.join(','));
    assert.equal(
      lineIn(name, ['=1+1', ' @A1', '-1+A1', '+A1']),
      "'=1+1,' @A1,'-1+A1,'+A1",
    );
  }
  assert.equal(lineIn('invoices', ['007']), "'007");
});
