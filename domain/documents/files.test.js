import assert from 'node:assert/strict';
import {test} from 'node:test';
import {distinctNames, safeFileName} from './fileNames.js';
import {fileNameOf, kindAndTitleOf, retitled} from './files.js';

test('only a picture becomes a photo, and every file leaves with the extension that opens it', () => {
  for (const [name, mimeType, kind, leavesAs = name] of [
    ['Roof.HEIC', 'image/jpeg', 'photo', 'Roof.jpg'],
    ['Roof.heic', 'image/heic', 'photo'],
    ['Roof.avif', 'image/avif', 'photo'],
    ['Wall v1.2', 'image/png', 'photo', 'Wall v1.2.png'],
    ['Plan.dwg', 'image/vnd.dwg', 'file'],
    ['Logo.svg', 'image/svg+xml', 'file'],
    ['Fax.tif', 'image/tiff', 'file'],
  ]) {
    const document = {mimeType, ...kindAndTitleOf({mimeType}, name)};
    assert.deepEqual([document.kind, fileNameOf(document)], [kind, leavesAs]);
  }
});

test('a renamed file keeps an extension that its type cannot give back', () => {
  const sheet = {kind: 'file', title: 'q.xlsx', mimeType: 'application/zip'};
  assert.equal(retitled(sheet, ' Quote '), 'Quote.xlsx');
  assert.equal(retitled(sheet, 'Quote.XLSX'), 'Quote.XLSX');
  assert.equal(retitled(sheet, ''), 'File.xlsx');
  const permit = {kind: 'file', title: 'p.pdf', mimeType: 'application/pdf'};
  assert.equal(retitled(permit, 'Permit'), 'Permit');
});

test('files that leave together have different names, however long', () => {
  assert.deepEqual(distinctNames(['A.jpg', 'a.jpg', 'A.jpg', 'A']), [
    'A.jpg',
    'a (2).jpg',
    'A (3).jpg',
    'A',
  ]);
  const long = safeFileName(`${'x'.repeat(99)}.pdf`);
  assert.equal(new Set(distinctNames([long, long]).map(safeFileName)).size, 2);
});
