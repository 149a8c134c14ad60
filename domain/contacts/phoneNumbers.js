// Phone numbers are typed freely and stored in E.164.
import {
  isSupportedCountry,
  isValidPhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import {countryOfZone} from '../calendar/zones.js';
import {fieldRefusal} from '../refusals.js';

// A number with no country code is placed by the business's time zone. It then stays in
// that `country`, unless it is a real number only in the zone's.
export const countryOfBusiness = ({phone, timeZone, country}) => {
  const homes = [country, countryOfZone(timeZone)].filter(
    each => each && isSupportedCountry(each),
  );
  const home =
    homes.find(each => isValidPhoneNumber(phone, each)) ?? homes[0] ?? 'US';
  const parsed = parsePhoneNumberFromString(phone, home);
  return parsed?.country ?? parsed?.getPossibleCountries()[0] ?? home;
};

export const readPhone = (typed, country, field) => {
  const parsed = parsePhoneNumberFromString(typed, country);
  if (!parsed?.isPossible()) {
    throw fieldRefusal(
      field,
      'Enter one full phone number, with its area code. Start a foreign number with +.',
    );
  }
  return {number: parsed.number, extension: parsed.ext};
};

const withExtension = (number, extension) =>
  extension ? `${number} ext. ${extension}` : number;

// An extension follows the number, in a form that every function here reads.
export const toE164 = (typed, country, field) => {
  const {number, extension} = readPhone(typed, country, field);
  return withExtension(number, extension);
};

export const isSamePhone = (one, other, {country}) => {
  const [left, right] = [one, other].map(
    typed =>
      typeof typed === 'string' && parsePhoneNumberFromString(typed, country),
  );
  return !!left && !!right && left.isEqual(right);
};

// A customer's number, to show or to dial. Null when they have none.
export const phoneOf = ({phoneE164, phoneExtension}) =>
  withExtension(phoneE164, phoneExtension);

export const formatPhone = (number, country) => {
  const parsed = parsePhoneNumberFromString(number, country);
  if (!parsed) {
    return number;
  }
  return parsed.getPossibleCountries().includes(country)
    ? parsed.formatNational()
    : parsed.formatInternational();
};
