// Which field a column's heading means, in a plain spreadsheet and in the exports of
// Jobber, Housecall Pro, QuickBooks, Google Contacts and Outlook.
import {fold} from '../search/search.js';
import {siteField} from './importKinds.js';

// "Main Phone #s" is `main phone`, and "InvoiceNumber" is `invoice number`.
const wordsOf = heading =>
  fold(heading.replace(/([a-z]{2})([A-Z][a-z])/g, '$1 $2'))
    .replace(/^\s*#\s*$/, 'number')
    .replace(/\(.*?\)|#s\b|'s\b/g, ' ')
    .replace(/([a-z])(\d)/g, '$1 $2')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .replace(/\be mail/, 'email')
    .trim();

const whole = pattern => new RegExp(`^(?:${pattern.replace(/\n\s*/g, '')})$`);

const patternsOf = sources =>
  Object.entries(sources).map(([field, source]) => [field, whole(source)]);

const WHOSE = '(?:(?:customer|client|contact) )?';
const LINE = '(?:main|primary|home|work|business|office|other|alt|alternate)';
const NUMBER = '(?: (?:numbers?|no|num))?';

const CONTACT = {
  phone: `${WHOSE}(?:(?:${LINE} )?(?:(?:mobile|cell) ?)?(?:phones?|tel|telephone|telefono?|mobile|cell|ph)${NUMBER}
    |(?:${LINE}|contact) (?:number|no))(?: \\d)?(?: value)?`,
  email: `${WHOSE}(?:(?:${LINE}|additional|cc) )?(?:emails?|mail|correo|courriel)(?: \\d)?(?: address(?:es)?| value)?(?: \\d)?`,
};

const NAME = `${WHOSE}(?:(?:full|display) )?names?|customers?|clients?|cliente|kunde|nom|nombre|bill to`;
const NOTES = `${WHOSE}(?:notes?|comments?|remarks?|memo)`;

const PATTERNS = {
  customers: patternsOf({
    name: NAME,
    firstName: `${WHOSE}(?:first|given|middle|additional) ?name|first|forename`,
    lastName: `${WHOSE}(?:last|family) ?name|last|surname`,
    company: '(?:company|business|organi[sz]ation)(?: 1)?(?: name)?',
    isCompany: 'is (?:a )?company',
    ...CONTACT,
    notes: NOTES,
    paymentTermsDays: '(?:payment )?terms(?: in)?(?: days)?',
    taxExempt: 'tax exempt',
    noReminders: 'no reminders',
    archived: 'archived|inactive',
  }),
  'price-items': patternsOf({
    name: '(?:(?:item|product|service|part|material|task|product (?:or )?service)s?)(?:(?: full)? name)?|name|title',
    description:
      '(?:(?:sales|item|product|service) )?(?:description|details|desc)',
    unitPrice:
      '(?:(?:unit|sales?|selling|sell|retail|list) )?(?:price|rate)(?: rate| each)?|amount|charge',
    taxable: '(?:is )?taxable|taxed|tax',
  }),
  invoices: patternsOf({
    number: `(?:invoice|inv|doc|document)${NUMBER}|number|num|no`,
    name: NAME,
    ...CONTACT,
    issueDate:
      '(?:(?:invoice|issued?|transaction) )?date(?: issued)?|issued(?: on)?',
    dueDate: '(?:payment )?due(?: date| on| by)?|date due',
    total: '(?:(?:invoice|original|total|grand) )?(?:total|amount)',
    paid: '(?:invoice )?(?:amount |total )?(?:paid|received)(?: amount| so far)?|payments',
    balance: `(?:(?:open|outstanding|remaining|invoice) )?balance(?: due| owing| owed)?
      |(?:invoice )?(?:amount|total) (?:due|owed|owing|outstanding)|due amount|outstanding|owed|owing`,
    status: '(?:invoice |payment )?status',
    type: '(?:transaction )?type',
    currency: 'currency(?: code)?',
    title: 'subject|job(?: title| name)?|description|title',
  }),
};

const ADDRESS_PARTS = patternsOf({
  address: `(?:(?:street|full) )?add?ress?e?(?: line)?(?: [123])?|street(?: line)?(?: [123])?|line [123]
    |formatted|extended address|po box|apt|unit|suite|direccion`,
  city: 'city|town|suburb|town city|city town',
  state:
    'state|st|province|region|county|(?:state|province) (?:province|region|state)',
  postcode: '(?:zip|postal|post|zip postal) ?(?:code)?',
  country: 'country(?: region)?',
});

const SITE_DETAILS = patternsOf({
  contact: 'contact(?: name)?',
  phone: '(?:contact )?phone',
  notes: '(?:crew )?notes|property name',
  latitude: 'latitude',
  longitude: 'longitude',
  billing: '(?:is )?billing',
});

// QuickBooks Desktop gives an address as the lines of an envelope.
export const NUMBERED_LINE = /^(bill|ship) to \d$/i;

const OWN_ADDRESS =
  /^(?:(?:customer|client|billing|bill to|bill|mailing|postal) )?(?:address )?(.+)$/;
const SITE_ADDRESS =
  /^((?:site|address|property) \d+|service|shipping|ship to|job site|site|property|job|home|business|work|other) (?:address )?(.+)$/;

// Another program's own bookkeeping, which would only clutter the notes.
const NOISE =
  whole(`(?:j |customer |client )?id|(?:created|updated|modified)(?: date| at| on)?|title|name prefix
  |customer type|.* (?:label|type)|email(?: \\d)? display name|file as|labels|group membership|photo|initials|gender
  |priority|private|sensitivity|receives .*|.* notifications?(?: enabled)?|text message enabled.*|attachments|(?:open )?balance(?: total)?|mr ms`);

const firstMatch = (patterns, words) =>
  patterns.find(([, pattern]) => pattern.test(words))?.[0];

// Gives `{field}`, or `{site, part}`, where `site` tells one of a row's addresses from another.
const meaningOf = (kind, words) => {
  const field = firstMatch(PATTERNS[kind], words);
  if (field || kind === 'price-items' || !words) {
    return field && {field};
  }
  if (kind === 'customers' && words === 'crew notes') {
    return {field: siteField(1, 'notes')};
  }
  const [, whose] = NUMBERED_LINE.exec(words) ?? [];
  if (whose === 'bill') {
    return {field: 'address'};
  }
  if (whose && kind === 'customers') {
    return {site: 'ship to', part: 'address'};
  }
  const own =
    firstMatch(ADDRESS_PARTS, words) ??
    firstMatch(ADDRESS_PARTS, OWN_ADDRESS.exec(words)[1]);
  if (own) {
    return {field: own};
  }
  const [, site, rest] =
    (kind === 'customers' && SITE_ADDRESS.exec(words)) || [];
  const part = site && firstMatch([...ADDRESS_PARTS, ...SITE_DETAILS], rest);
  return part && {site, part};
};

const LONGEST_HEADING = 60;

const meaningsOf = (kind, headings) =>
  headings.map(
    heading =>
      heading.length <= LONGEST_HEADING && meaningOf(kind, wordsOf(heading)),
  );

// How much a row looks like the header.
export const headerScore = (kind, cells) =>
  new Set(
    meaningsOf(kind, cells)
      .filter(Boolean)
      .map(({field, part}) => field ?? part),
  ).size;

// Street 2 follows Street 1, wherever their columns are.
export const numberEnding = heading =>
  Number(/\d{1,3}$/.exec(heading)?.[0] ?? 0);

// Of two columns that give one of these, the second would be passed over.
const SINGLE = [
  'number',
  'issueDate',
  'dueDate',
  'total',
  'paid',
  'balance',
  'unitPrice',
];

const PAID_ON = whole('date paid|paid (?:date|on)|payment date');

// A field for each heading, or null. Only a customer's notes are private, so only they take unknown columns.
export const fieldsFor = (kind, headings) => {
  const meanings = meaningsOf(kind, headings);
  const sites = [
    ...new Set(meanings.flatMap(meaning => meaning?.site ?? [])),
  ].sort((a, b) => numberEnding(a) - numberEnding(b));
  const fields = meanings.map((meaning, index) => {
    if (!meaning) {
      const isKept =
        kind === 'customers' && !NOISE.test(wordsOf(headings[index]));
      return isKept ? 'notes' : null;
    }
    const {field, site, part} = meaning;
    return field ?? siteField(sites.indexOf(site) + 1, part);
  });
  // Where no column says how much was paid, the day of payment says that it all was.
  const paidOn = headings.findIndex(heading => PAID_ON.test(wordsOf(heading)));
  if (kind === 'invoices' && paidOn >= 0 && !fields.includes('paid')) {
    fields[paidOn] = 'paid';
  }
  return fields.map((field, index) =>
    SINGLE.includes(field) && fields.indexOf(field) < index ? null : field,
  );
};

const NOTES_HEADING = whole(NOTES);

export const isNotesHeading = heading => NOTES_HEADING.test(wordsOf(heading));
