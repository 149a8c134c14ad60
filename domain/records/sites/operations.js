// Adding and correcting sites, and what a job takes from its own.
import {toE164} from '../../contacts/phoneNumbers.js';
import {isOpenJob} from '../../jobs/jobStatus.js';
import {fieldRefusal} from '../../refusals.js';
import {demandWholePin} from '../sharedRules.js';

const PLACE = [['address'], ['latitude', 'longitude']];

// The site's address and pin, for a job whose own write does not give them.
export function* placeFromSite(books, {siteId, customerId}, given) {
  const site = yield* books.need('sites', siteId);
  if (site.customerId !== customerId) {
    throw fieldRefusal(
      'siteId',
      `${site.address} is another customer's site. Choose one of this customer's.`,
    );
  }
  const names = PLACE.filter(part => part.every(name => !(name in given)));
  return Object.fromEntries(names.flat().map(name => [name, site[name]]));
}

const withPhoneRead = ({business}, body) =>
  body.contactPhone
    ? {
        ...body,
        contactPhone: toE164(
          body.contactPhone,
          business.country,
          'contactPhone',
        ),
      }
    : body;

function* create(books, id, body) {
  demandWholePin(books.add('sites', {id, ...withPhoneRead(books, body)}));
}

// Open jobs follow a correction, unless they were given an address or a pin of their own.
function* moveOpenJobs(books, before, site) {
  for (const job of yield* books.where('jobs', {siteId: site.id})) {
    const names = PLACE.filter(part =>
      part.every(name => job[name] === before[name]),
    ).flat();
    if (isOpenJob(job)) {
      books.change(
        'jobs',
        job.id,
        Object.fromEntries(names.map(name => [name, site[name]])),
      );
    }
  }
}

function* update(books, id, body) {
  const before = yield* books.need('sites', id);
  const site = books.edit('sites', id, withPhoneRead(books, body));
  demandWholePin(site);
  if (PLACE.flat().some(name => site[name] !== before[name])) {
    yield* moveOpenJobs(books, before, site);
  }
}

export default {create: {run: create}, update: {run: update}};
