// What documents and expenses take.
import {LIMITS} from '../limits.js';
import {
  amountField,
  choiceField,
  dayField,
  field,
  flagField,
  idField,
  integerField,
  plainText,
  recordOf,
  textField,
} from './fields.js';

export const DOCUMENT_KINDS = ['photo', 'receipt', 'file', 'note'];

export const EXPENSE_CATEGORY_NAMES = {
  materials: 'Materials',
  equipment: 'Equipment',
  subcontract: 'Subcontract',
  fuel: 'Fuel',
  other: 'Other',
};

const spending = {
  amount: amountField({
    min: `-${LIMITS.amount}`,
    zero: 'Enter an amount other than 0. A return is a minus amount.',
  }).required('Enter the amount.'),
  category: choiceField(Object.keys(EXPENSE_CATEGORY_NAMES)).required(
    'Choose a category.',
  ),
  note: plainText(),
};

export const expenseSchema = recordOf({
  ...spending,
  date: dayField().required('Choose the date.'),
  jobId: idField(),
  documentId: idField(),
});

export const PHOTO_LABEL_NAMES = {before: 'Before', after: 'After'};

const description = recordOf({
  jobId: idField(),
  customerId: idField(),
  title: plainText(255),
  body: textField(LIMITS.longText),
  caption: textField(LIMITS.address),
  label: choiceField(Object.keys(PHOTO_LABEL_NAMES)),
  officeOnly: flagField(),
});

// Only the arrival of its bytes makes a document `uploaded`.
export const documentEditSchema = description.shape({
  uploadState: choiceField(['pending', 'failed']),
});

export const documentSchema = description.shape({
  kind: choiceField(DOCUMENT_KINDS).required('Choose a kind of document.'),
  mimeType: textField(),
  sizeBytes: integerField(0, LIMITS.fileBytes),
  checksum: field(
    {type: 'string', description: "The file's SHA-256, in hex"},
    {
      read: value => value.toLowerCase(),
      fault: value =>
        !(typeof value === 'string' && /^[0-9a-f]{64}$/.test(value)) &&
        'Give a SHA-256 in hex.',
    },
  ),
  expense: recordOf({...spending, id: idField(), date: dayField()}),
});
