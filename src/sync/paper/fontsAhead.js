// Fetches the fonts that the business's text needs, so that its PDFs can be made with no signal.
import {isEveryday, printable, UNUSUAL} from '~domain/pdf/faces';
import {createPacer} from '~utils/pacer';
import {fetchedFontsOf} from './fetchedFonts';

const QUIET_MS = 3000;
const AFTER_FAILURE_MS = 60000;

// The text that a paper can show. A kind that is printed gets a line here.
const PRINTED = {
  business: ['name', 'address', 'taxNumber', 'paymentInstructions'],
  members: ['name'],
  customers: ['name', 'address', 'email'],
  sites: ['contactName'],
  jobs: ['title', 'address'],
  invoices: ['lines', 'notes', 'frozen'],
  quotes: ['lines', 'notes', 'frozen', 'answer'],
  payments: ['reference'],
  documents: ['title', 'caption', 'body', 'signedBy'],
  checklistItems: ['text'],
  wrapUps: ['note'],
};

// Gives the function that stops it.
export const startFontsAhead = (device, {quietMs = QUIET_MS} = {}) => {
  const {fetchFor} = fetchedFontsOf(device);
  // Tables and records are replaced when they change, so each is read once.
  const read = new WeakSet();
  const wanted = new Set();
  let timer;
  let isStopped = false;

  const gatherFrom = async (table, fields, pause) => {
    for (const record of table.all.filter(each => !read.has(each))) {
      const text = JSON.stringify(fields.map(field => record[field]));
      if (!isEveryday(text)) {
        printable(text)
          .match(UNUSUAL)
          ?.forEach(letter => wanted.add(letter));
      }
      read.add(record);
      await pause();
    }
    read.add(table);
  };

  const look = async () => {
    const {tables} = device.view.get();
    const pause = createPacer();
    for (const [kind, fields] of Object.entries(PRINTED)) {
      if (!read.has(tables[kind])) {
        await gatherFrom(tables[kind], fields, pause);
      }
    }
    if (wanted.size && !isStopped) {
      // In order of code, so that the request spells no name.
      await fetchFor([...wanted].sort());
      wanted.clear();
    }
  };

  let seen;
  const lookAfter = ms => {
    if (timer || isStopped) {
      return;
    }
    timer = setTimeout(async () => {
      seen = device.view.get().tables;
      const hasFailed = await look().then(
        () => false,
        () => true,
      );
      timer = null;
      if (hasFailed || seen !== device.view.get().tables) {
        lookAfter(hasFailed ? AFTER_FAILURE_MS : quietMs);
      }
    }, ms);
  };

  lookAfter(quietMs);
  const unsubscribe = device.view.subscribe(() => lookAfter(quietMs));
  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
};
