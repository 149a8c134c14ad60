// Reads a job's pin as people type or paste it. Nothing is looked up or guessed.
import {field, recordOf} from '../schemas/fields.js';

const DECIMAL = '(-?\\d+(?:\\.\\d+)?)';

// A map link's own pin comes before the middle of its view. "geo:0,0" means none.
const IN_LINKS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&](?:q|query|ll|coordinate)=${DECIMAL}(?:,|%2C)\\+?${DECIMAL}`,
  `(?:^geo:(?!0,0\\?)|/@)${DECIMAL},${DECIMAL}`,
].map(pattern => new RegExp(pattern, 'i'));

// Each angle captures its sign, degrees, minutes, seconds and compass letter.
const pairPattern = (mark, between) => {
  const number = `(\\d+(?:${mark}\\d+)?)`;
  const angle = letters =>
    `([-+]?)${number}(?: ?°(?: ?${number} ?'(?: ?${number} ?")?)?)?(?: ?([${letters}]))?`;
  return new RegExp(`^${angle('NS')}${between}${angle('EW')}$`, 'i');
};

// With decimal commas a bare comma cannot also part the two.
const PAIRS = [
  pairPattern('\\.', '(?: ?[,;/] ?| )'),
  pairPattern(',', '(?: ?[;/] ?|,? )'),
];

const degreesOf = ([sign, ...rest]) => {
  const [whole, minutes, seconds] = rest
    .slice(0, 3)
    .map((part = '0') => Number(part.replace(',', '.')));
  const size = whole + minutes / 60 + seconds / 3600;
  const negative = sign === '-' || /[SW]/i.test(rest[3] ?? '');
  return minutes < 60 && seconds < 60 ? size * (negative ? -1 : 1) : NaN;
};

const firstMatch = (patterns, text) =>
  patterns.map(pattern => pattern.exec(text)).find(Boolean);

const anglesIn = text => {
  const inLink = firstMatch(IN_LINKS, text);
  if (inLink) {
    return inLink.slice(1).map(Number);
  }
  const pair = firstMatch(PAIRS, text);
  // "40,7" is far more likely half a pin than a pin at 40 and 7.
  return pair && !/^[-+]?\d+,\d+$/.test(text)
    ? [degreesOf(pair.slice(1, 6)), degreesOf(pair.slice(6))]
    : [];
};

// Six decimals place a pin within a hand's width.
const rounded = degrees => Number(degrees.toFixed(6)) + 0;

// Gives `{latitude, longitude}`, or null.
export const readPin = typed => {
  const text = typed
    .replace(/[−–]/g, '-')
    .replace(/º/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/[()]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  const [latitude, longitude] = anglesIn(text);
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180
    ? {latitude: rounded(latitude), longitude: rounded(longitude)}
    : null;
};

export const pinOf = ({latitude, longitude}) =>
  latitude === null ? null : {latitude, longitude};

export const formatPin = ({latitude, longitude}) =>
  `${rounded(latitude)}, ${rounded(longitude)}`;

export const pinSchema = recordOf({
  coordinates: field(
    {type: 'string'},
    {
      fault: text =>
        !!text.trim() &&
        !readPin(text) &&
        'Enter the latitude (-90 to 90), then the longitude (-180 to 180), like 40.7128, -74.006.',
    },
  ),
});
