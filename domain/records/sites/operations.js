// Adding and correcting sites, and what a job takes from its own.
import {toE164} from '../../contacts/phoneNumbers.js';
import {isWithin} from '../../jobs/places.js';
import {fieldRefusal} from '../../refusals.js';
import {demandWholePin} from '../sharedRules.js';

// The address and pin that a job takes from the site it joins, unless its own write gives them.
// One that was already there keeps its address, and its pin if the site has none.
export function* placeFromSite(books, {siteId, customerId, address}, given) {
  const site = yield* books.need('sites', siteId);
  if (site.customerId !== customerId) {
    throw fieldRefusal(
      'siteId',
      `${site.address} is another customer's site. Choose one of this customer's.`,
    );
  }
  const {latitude, longitude} = site;
  const stays = !('address' in given) && isWithin(address, site);
  const takesPin = !('latitude' in given) && !(stays && latitude === null);
  return {
    ...(!stays && !given.address && {address: site.address}),
    ...(takesPin && {latitude, longitude}),
  };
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

function* update(books, id, body) {
  yield* books.need('sites', id);
  demandWholePin(books.edit('sites', id, withPhoneRead(books, body)));
}

export default {create: {run: create}, update: {run: update}};
