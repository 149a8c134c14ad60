// Finds the customer that a row means, among a business's own and those that the file has added.
import {addressesIn} from '../contacts/emailLists.js';
import {placeKeyOf} from '../jobs/places.js';
import {fold} from '../search/search.js';

// Past this many namesakes, only a phone, an email or an address tells them apart.
const NAMESAKES = 20;

// "Lee, Ana" and "Ms. Ana Lee" are one name.
export const nameKeyOf = name =>
  fold(name)
    .replace(/^(?:mr|mrs|ms|miss|dr)\.? /, '')
    .replace(/^([^,]+),([^,]+)$/, (all, last, first) =>
      /^\W*(?:inc|llc|ltd|jr|sr)\b/.test(first) ? all : `${first} ${last}`,
    )
    .replace(/[\s.,]+/g, ' ')
    .trim();

const contactsOf = ({phoneE164, email}) =>
  [phoneE164, ...addressesIn(email)].filter(Boolean);

const siteKeyOf = ({customerId, address}) => customerId + placeKeyOf(address);

const differ = (one, other) => !!one && !!other && one !== other;

// "12 Oak St, Troy" may be "12 Oak St, Troy, NY 12180".
const areApart = (one, other) => {
  const [a, b] = [one, other].map(placeKeyOf);
  return !!one && !!other && !a.startsWith(b) && !b.startsWith(a);
};

export class Directory {
  byKey = new Map();
  // Customer's id and place, for each site.
  sites = new Set();

  constructor({customers, sites = []}) {
    for (const customer of customers) {
      this.enter(customer);
      // Two people of one file may share a phone, so only these are known by it alone.
      contactsOf(customer).forEach(contact => this.file(contact, customer));
    }
    sites.forEach(site => this.enterSite(site));
  }

  file(key, customer) {
    (this.byKey.get(key) ?? this.byKey.set(key, []).get(key)).push(customer);
  }

  under(key) {
    return this.byKey.get(key)?.slice(0, NAMESAKES) ?? [];
  }

  enter(customer) {
    this.file(`${nameKeyOf(customer.name)}\n`, customer);
    this.enterDetails(customer);
  }

  enterDetails(customer) {
    const name = nameKeyOf(customer.name);
    const places = customer.address ? [placeKeyOf(customer.address)] : [];
    for (const detail of [...contactsOf(customer), ...places]) {
      this.file(`${name}\n${detail}`, customer);
    }
  }

  hasSite(site) {
    return this.sites.has(siteKeyOf(site));
  }

  // False if the customer has a site there already.
  enterSite(site) {
    return !this.hasSite(site) && !!this.sites.add(siteKeyOf(site));
  }

  named(name) {
    return this.under(`${nameKeyOf(name)}\n`);
  }

  // Gives `{customer, by}`, or nothing.
  find(person) {
    const name = nameKeyOf(person.name);
    const contacts = contactsOf(person);
    const byContact = prefix =>
      contacts.flatMap(contact =>
        this.under(prefix + contact).map(customer => ({
          customer,
          by: contact === person.phoneE164 ? 'phone' : 'email',
        })),
      )[0];
    const byName = () => {
      const customer = [
        ...(person.address
          ? this.under(`${name}\n${placeKeyOf(person.address)}`)
          : []),
        ...this.named(person.name),
      ].find(
        other =>
          !differ(other.phoneE164, person.phoneE164) &&
          !differ(other.email, person.email) &&
          !areApart(other.address, person.address),
      );
      return customer && {customer, by: 'name'};
    };
    return byContact(`${name}\n`) ?? byName() ?? byContact('');
  }
}
