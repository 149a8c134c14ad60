// Where a time zone is, and the zones that a business can choose from.
import moment from 'moment-timezone';

// The database lists a shared zone's countries in alphabetical order, which
// would put Phoenix in Canada and Auckland in Antarctica.
const HOMES_OF_SHARED_ZONES = {
  'Africa/Abidjan': 'CI',
  'Africa/Johannesburg': 'ZA',
  'Africa/Lagos': 'NG',
  'Africa/Maputo': 'MZ',
  'Africa/Nairobi': 'KE',
  'America/Panama': 'PA',
  'America/Phoenix': 'US',
  'America/Puerto_Rico': 'PR',
  'America/Toronto': 'CA',
  'Asia/Bangkok': 'TH',
  'Asia/Kuching': 'MY',
  'Asia/Qatar': 'QA',
  'Asia/Riyadh': 'SA',
  'Asia/Singapore': 'SG',
  'Asia/Tokyo': 'JP',
  'Asia/Yangon': 'MM',
  'Europe/Belgrade': 'RS',
  'Europe/Helsinki': 'FI',
  'Pacific/Guadalcanal': 'SB',
  'Pacific/Auckland': 'NZ',
  'Pacific/Port_Moresby': 'PG',
};

// Devices still report these older names, which have no country.
const PRESENT_NAMES = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Buenos_Aires': 'America/Argentina/Buenos_Aires',
  'America/Catamarca': 'America/Argentina/Catamarca',
  'America/Coral_Harbour': 'America/Atikokan',
  'America/Cordoba': 'America/Argentina/Cordoba',
  'America/Godthab': 'America/Nuuk',
  'America/Indianapolis': 'America/Indiana/Indianapolis',
  'America/Jujuy': 'America/Argentina/Jujuy',
  'America/Louisville': 'America/Kentucky/Louisville',
  'America/Mendoza': 'America/Argentina/Mendoza',
  'America/Montreal': 'America/Toronto',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
  'Europe/Kiev': 'Europe/Kyiv',
  'Pacific/Enderbury': 'Pacific/Kanton',
  'Pacific/Ponape': 'Pacific/Pohnpei',
  'Pacific/Truk': 'Pacific/Chuuk',
};

// North Americans know a zone by these, and not by its city.
export const EVERYDAY_ZONE_NAMES = {
  'America/New_York': 'Eastern Time',
  'America/Chicago': 'Central Time',
  'America/Denver': 'Mountain Time',
  'America/Phoenix': 'Arizona Time',
  'America/Los_Angeles': 'Pacific Time',
  'America/Anchorage': 'Alaska Time',
  'Pacific/Honolulu': 'Hawaii Time',
  'America/St_Johns': 'Newfoundland Time',
  'America/Halifax': 'Atlantic Time',
  'America/Toronto': 'Eastern Time',
  'America/Winnipeg': 'Central Time',
  'America/Edmonton': 'Mountain Time',
  'America/Vancouver': 'Pacific Time',
};

export const countryOfZone = name => {
  const zone = PRESENT_NAMES[name] ?? name;
  return HOMES_OF_SHARED_ZONES[zone] ?? moment.tz.zone(zone).countries()[0];
};

// `current` comes first, then the rest of its country, then the world.
export const zonesAround = current => {
  const home = countryOfZone(current);
  const world = moment.tz
    .countries()
    .flatMap(code => moment.tz.zonesForCountry(code));
  const all = [...Object.keys(EVERYDAY_ZONE_NAMES), ...world.sort(), 'UTC'];
  const nearby = home ? moment.tz.zonesForCountry(home) : [];
  return [
    ...new Set([current, ...all.filter(zone => nearby.includes(zone)), ...all]),
  ];
};
