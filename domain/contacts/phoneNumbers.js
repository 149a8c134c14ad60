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

export const toE164 = (typed, country, field) => {
  const parsed = parsePhoneNumberFromString(typed, country);
  if (!parsed?.isPossible()) {
    throw fieldRefusal(
      field,
      'Enter one full phone number, with its area code. Start a foreign number with +.',
    );
  }
  if (parsed.ext) {
    throw fieldRefusal(field, 'Put the extension in the notes.');
  }
  return parsed.number;
};

export const formatPhone = (number, country) => {
  const parsed = parsePhoneNumberFromString(number, country);
  if (!parsed) {
    return number;
  }
  return parsed.getPossibleCountries().includes(country)
    ? parsed.formatNational()
    : parsed.formatInternational();
};
