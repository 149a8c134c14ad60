// Search that ignores case, accents and how a phone number is written.

const UNACCENTED = {ł: 'l', ø: 'o', đ: 'd', ß: 'ss', æ: 'ae', ı: 'i'};

// A phone's keyboard curls quotation marks as they are typed.
export const fold = text =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[łøđßæı]/g, letter => UNACCENTED[letter]);

const SEARCHED = {
  customers: customer => [
    customer.name,
    customer.phoneE164,
    customer.email,
    customer.address,
  ],
  jobs: job => [job.title, job.address],
  documents: document => [document.title, document.caption, document.body],
  invoices: invoice => [
    invoice.number,
    invoice.frozen?.customer.name,
    invoice.frozen?.job.title,
  ],
};

export const isSearchable = kind => kind in SEARCHED;

const folded = new WeakMap();

export const searchTextOf = (kind, record) => {
  if (!folded.has(record)) {
    folded.set(record, fold(SEARCHED[kind](record).filter(Boolean).join('\n')));
  }
  return folded.get(record);
};

// A text matches when it holds every word of any one reading of the query.
export const readQuery = query => {
  const words = fold(query).split(/\s+/).filter(Boolean);
  // Leading zeros are dialling prefixes, which a stored number lacks.
  const digits = query.replace(/\(0\)|\D/g, '').replace(/^0+/, '');
  const looksLikePhone = /^[\d\s()+./-]+$/.test(query) && digits.length >= 3;
  return looksLikePhone ? [words, [digits]] : [words];
};

export const matchesQuery = (readings, text) =>
  readings.some(words => words.every(word => text.includes(word)));
