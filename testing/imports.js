// Files to import, and sending them as a client from api.js.
import {strToU8, zipSync} from 'fflate';
import {formWith} from './uploads.js';

export const importForm = (kind, content, fields = {}) => {
  const form = formWith(content);
  for (const [name, value] of Object.entries({kind, ...fields})) {
    form.append(
      name,
      typeof value === 'string' ? value : JSON.stringify(value),
    );
  }
  return form;
};

export const importFile = (client, ...file) =>
  client.post('/imports', importForm(...file));

const FIRST_NAMES = 'Ana Ben Zoë Omar Mei José Ida Raj'.split(' ');

export const customerRows = count => [
  ['Name', 'Phone', 'Email', 'Address', 'Service address', 'Notes'],
  ...Array.from({length: count}, (_, at) => [
    `${FIRST_NAMES[at % FIRST_NAMES.length]} Moss ${at + 1}`,
    `(518) ${5550000 + at}`,
    `moss${at + 1}@example.test`,
    `${at + 1} Alder Ct`,
    at % 4 ? '' : `${at + 1} Shore Dr`,
    'Side gate. Call first.',
  ]),
];

// For cells that need no quotes.
export const csvOf = rows => rows.map(cells => cells.join(',')).join('\r\n');

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const LINKS = `${SCHEMAS}/officeDocument/2006/relationships`;
const UNIX_DAY = 25569;

const cellXml = (value, place) => {
  if (value instanceof Date) {
    return `<c r="${place}" s="1"><v>${value / 864e5 + UNIX_DAY}</v></c>`;
  }
  return typeof value === 'number'
    ? `<c r="${place}"><v>${value}</v></c>`
    : `<c r="${place}" t="inlineStr"><is><t>${value}</t></is></c>`;
};

const sheetXml = rows =>
  `<worksheet ${MAIN}><sheetData>${rows
    .map(
      (cells, row) =>
        `<row r="${row + 1}">${cells.map((value, at) => cellXml(value, String.fromCharCode(65 + at) + (row + 1))).join('')}</row>`,
    )
    .join('')}</sheetData></worksheet>`;

// `sheets` is rows by name. A cell is text with no markup, a number or a Date.
export const workbookOf = sheets => {
  const each = write =>
    Object.keys(sheets).map((name, at) => write(at + 1, name));
  const parts = [
    [
      '[Content_Types].xml',
      `<Types xmlns="${SCHEMAS}/package/2006/content-types"/>`,
    ],
    [
      'xl/workbook.xml',
      `<workbook ${MAIN} xmlns:r="${LINKS}"><sheets>${each((id, name) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`).join('')}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${each(id => `<Relationship Id="rId${id}" Type="${LINKS}/worksheet" Target="worksheets/sheet${id}.xml"/>`).join('')}<Relationship Id="rId0" Type="${LINKS}/styles" Target="styles.xml"/></Relationships>`,
    ],
    [
      'xl/styles.xml',
      `<styleSheet ${MAIN}><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
    ],
    ...each((id, name) => [
      `xl/worksheets/sheet${id}.xml`,
      sheetXml(sheets[name]),
    ]),
  ];
  return Buffer.from(
    zipSync(
      Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(xml)])),
    ),
  );
};
