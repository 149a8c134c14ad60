// The places where a customer has work done: their sites, and addresses that are not sites yet.
import {fold} from '../search/search.js';

// "12 Alder Ct." and "12 alder ct" are one place.
export const placeKeyOf = address =>
  `${fold(address ?? '')
    .replace(/[\s.,;#]+/g, ' ')
    .trim()} `;

export const isSamePlace = (one, other) =>
  placeKeyOf(one) === placeKeyOf(other);

// A job's address may add to its site's, as with a unit's number.
export const isWithin = (address, site) =>
  placeKeyOf(address).startsWith(placeKeyOf(site.address));

export const siteAt = (sites, address) =>
  sites
    .filter(site => isWithin(address, site))
    .sort((a, b) => b.address.length - a.address.length)[0];

// A job from before its site was added has only the address.
export const isAtSite = (job, site) =>
  job.siteId ? job.siteId === site.id : isSamePlace(job.address, site.address);

// Each is `{address, site?}`. Sites come first, then the customer's own address, then the latest jobs'.
export const placesOf = (customer, sites, jobs) => {
  const places = [...sites]
    .sort((a, b) => a.address.localeCompare(b.address, 'en', {numeric: true}))
    .map(site => ({address: site.address, site}));
  const seen = new Set(
    ['', ...sites.map(site => site.address)].map(placeKeyOf),
  );
  const loose = jobs
    .filter(job => !job.siteId)
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  for (const {address} of [customer, ...loose]) {
    if (!seen.has(placeKeyOf(address))) {
      seen.add(placeKeyOf(address));
      places.push({address});
    }
  }
  return places;
};
