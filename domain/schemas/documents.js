// What documents and expenses take.
import {LIMITS} from '../limits.js';
import {
  amountField,
  choiceField,
  dayField,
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

export const documentEditSchema = recordOf({
  jobId: idField(),
  customerId: idField(),
  title: plainText(255),
  body: textField(LIMITS.longText),
  officeOnly: flagField(),
});

export const documentSchema = documentEditSchema.shape({
  kind: choiceField(DOCUMENT_KINDS).required('Choose a kind of document.'),
  mimeType: textField(),
  sizeBytes: integerField(0, LIMITS.fileBytes),
  expense: recordOf({...spending, id: idField(), date: dayField()}),
});
