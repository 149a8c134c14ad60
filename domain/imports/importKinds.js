// What can be imported, what a column can be matched to, and what a file may leave to be asked.

export const IMPORT_LIMITS = {
  rows: 50000,
  columns: 500,
  fileBytes: 20 * 1024 * 1024,
  unpackedBytes: 100 * 1024 * 1024,
};

export const TOO_LARGE = `A file may be ${IMPORT_LIMITS.fileBytes / 1024 / 1024} MB at most. Split it, and import each part.`;

const CONTACT = {phone: 'Phone', email: 'Email'};

const ADDRESS = {
  address: 'Address',
  city: 'City',
  state: 'State or region',
  postcode: 'Postal code',
  country: 'Country',
};

export const SITE_PARTS = {
  ...ADDRESS,
  contact: 'Contact',
  phone: 'Phone',
  notes: 'Notes for the crew',
  latitude: 'Latitude',
  longitude: 'Longitude',
  billing: 'Is the billing address',
};

// A file needs a column for one field of each list in `needs`.
export const IMPORT_KINDS = {
  customers: {
    label: 'Customers',
    noun: 'customer',
    hasSites: true,
    needs: [['name', 'firstName', 'lastName', 'company']],
    fields: {
      name: 'Name',
      firstName: 'First name',
      lastName: 'Last name',
      company: 'Company',
      isCompany: 'Is a company',
      ...CONTACT,
      ...ADDRESS,
      notes: 'Notes',
      paymentTermsDays: 'Payment terms',
      taxExempt: 'Tax exempt',
      noReminders: 'No reminders',
      archived: 'Archived',
    },
  },
  'price-items': {
    label: 'Prices',
    noun: 'price',
    needs: [['name', 'description'], ['unitPrice']],
    fields: {
      name: 'Name',
      description: 'Description',
      unitPrice: 'Price',
      taxable: 'Taxable',
    },
  },
  invoices: {
    label: 'Unpaid invoices',
    noun: 'invoice',
    needs: [['number'], ['name'], ['balance', 'total']],
    fields: {
      number: 'Invoice number',
      name: 'Customer',
      ...CONTACT,
      ...ADDRESS,
      issueDate: 'Date',
      dueDate: 'Due date',
      total: 'Total',
      paid: 'Paid so far',
      balance: 'Balance',
      status: 'Status',
      type: 'Transaction type',
      currency: 'Currency',
      title: 'What it was for',
      notes: 'Notes on the invoice',
    },
  },
};

export const siteField = (site, part) => `site${site}.${part}`;

// The number of the site that a field such as `site2.city` belongs to, or 0.
export const siteOfField = field =>
  Number(/^site([1-9]\d{0,2})\./.exec(field)?.[1] ?? 0);

// Gives a falsy value for a field that the kind does not have.
export const labelOfField = (kind, field) => {
  const {fields, hasSites} = IMPORT_KINDS[kind];
  const site = hasSites && siteOfField(field);
  const [labels, key] = site
    ? [SITE_PARTS, field.slice(siteField(site, '').length)]
    : [fields, field];
  return (
    Object.hasOwn(labels, key) &&
    (site ? `Site ${site}: ${labels[key].toLowerCase()}` : labels[key])
  );
};

// By the input that answers it: each answer, with its name on screen.
export const QUESTIONS = {
  dateOrder: {mdy: 'Month first', dmy: 'Day first'},
  decimalMark: {point: 'A point marks decimals', comma: 'A comma does'},
  encoding: {
    'windows-1252': 'English or Western European',
    macintosh: 'The same, from an older Mac',
    'windows-1250': 'Central European',
    'windows-1251': 'Cyrillic',
    'windows-1253': 'Greek',
    'windows-1254': 'Turkish',
    'windows-1255': 'Hebrew',
    'windows-1256': 'Arabic',
    'windows-1257': 'Baltic',
    gb18030: 'Simplified Chinese',
    big5: 'Traditional Chinese',
    shift_jis: 'Japanese',
    'euc-kr': 'Korean',
  },
};
