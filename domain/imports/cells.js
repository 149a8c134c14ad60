// Reads what a cell holds: text, yes or no, an amount or a date.
// How an amount or a date is spelt is decided for the whole file, and asked where the file does not say.
import Big from 'big.js';
import moment from 'moment';
import {addDays, formatDay} from '../calendar/calendar.js';
import {unmarkText} from '../exports/plainText.js';
import {LIMITS} from '../limits.js';
import {readTypedDecimal} from '../money/typedNumbers.js';
import {fieldRefusal} from '../refusals.js';

// Some exports write ="07601" to keep a leading zero.
const AS_FORMULA = /^="((?:[^"]|"")*)"$/;
const UNSEEN = /\p{Cc}\[[\d;]*m|(?![\n\t])\p{Cc}|[\u200b\ufeff]/gu;

export const tidyText = text =>
  unmarkText(text.trim())
    .replace(AS_FORMULA, (formula, inner) =>
      text.trim() === formula ? inner.replaceAll('""', '"') : formula,
    )
    .replace(/\r\n?/g, '\n')
    .replace(UNSEEN, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .normalize('NFC')
    .trim();

export const oneLine = text => text.replace(/\s+/g, ' ');

const SCIENTIFIC = /^(-?\d(?:[.,](\d+))?)E([+-]\d\d?)$/i;
const unfolded = text => Big(text.replace(',', '.')).toFixed();

// A phone number, a postal code or an invoice's number that a spreadsheet has taken for an amount.
// One that it has rounded, such as 2.02555E+09, stays as it is.
export const plainDigits = text => {
  const [, mantissa, decimals = '', power] = SCIENTIFIC.exec(text) ?? [];
  if (mantissa) {
    return decimals.length >= Number(power) ? unfolded(text) : text;
  }
  return /^(?:\d+|\d{1,3}(?:,\d{3})+)(?:\.00?)?$/.test(text)
    ? text.replace(/,|\.0+$/g, '')
    : text;
};

const YES = /^(?:y|yes|true|t|1|x|✓|✔|on|tax|taxable|ja|oui|s[ií]|wahr|vrai)$/i;
const NO =
  /^(?:n|no|false|f|0|off|non|none|non-?taxable|not taxed|exempt|nein|falsch|faux)$/i;

// Null for anything else.
export const yesOrNoIn = text =>
  YES.test(text) || (NO.test(text) ? false : null);

const valuesIn = (rows, fields) =>
  rows
    .filter(row => !row.whyNoRecord)
    .flatMap(row =>
      fields.flatMap(row.all).map(value => ({...value, row: row.number})),
    );

// `read(value)` gives a reading for each answer. A value that only one answer can read speaks for the whole file.
const settle = (values, {input, given, read, spokenFor, ask}) => {
  const said = new Set(values.map(spokenFor).filter(Boolean));
  const answer = given ?? (said.size === 1 ? [...said][0] : null);
  return value => {
    const readings = read(value);
    const possible = [...new Set(Object.values(readings).filter(Boolean))];
    if (possible.length > 1 && !answer) {
      const {row} = values.find(({text}) => text === value.text);
      throw fieldRefusal(
        input,
        `“${value.text}” in row ${row} can be read two ways. ${ask(readings)}`,
      );
    }
    return possible.length > 1 ? readings[answer] : (possible[0] ?? null);
  };
};

const MARKS = {'.': 'point', ',': 'comma'};
const DECIMALS =
  /([.,])(?:\d{1,2}|\d{4,})\D*$|(?:^\D*0|[.,]\d{3})([.,])\d{3}\D*$/;

const decimalMarkIn = ({cell, text}) => {
  const [, mark, afterGroups] = (cell === text && DECIMALS.exec(text)) || [];
  const isRepeated = text.split(afterGroups).length > 2;
  return MARKS[mark ?? (isRepeated ? null : afterGroups)];
};

// Accountants write a credit in brackets, and nothing as a dash.
const signed = text =>
  text.replace(/^\((.*)\)$/, '-$1').replace(/^[$€£]?\s*[-–]$/, '0');

// Gives `value => decimal or null`. With two `places`, three digits after a mark can only be thousands.
export const amountReader = (rows, fields, {decimalMark, places}) =>
  settle(valuesIn(rows, fields), {
    input: 'decimalMark',
    given: decimalMark,
    spokenFor: decimalMarkIn,
    read: ({cell, text}) => {
      if (cell !== text || SCIENTIFIC.test(text)) {
        return {point: unfolded(text)};
      }
      const isGrouped = places === 2 || /^[$£]\d+,\d{3}$/.test(text);
      return {
        point: readTypedDecimal(signed(text), isGrouped ? [] : '.'),
        comma: readTypedDecimal(signed(text), isGrouped ? [] : ','),
      };
    },
    ask: ({point, comma}) =>
      `It is ${point} if a point marks decimals, and ${comma} if a comma does.`,
  });

const TIME = /(?:[\s,]+(?:at )?|(?<=\d)T)\d{1,2}:\d\d.*$/i;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/i;
const ONE_WAY = ['YYYY M D', 'YYYYMMDD'].concat(
  ...['MMM', 'MMMM'].map(month => [
    `${month} D YYYY`,
    `D ${month} YYYY`,
    `YYYY ${month} D`,
    `${month} D YY`,
    `D ${month} YY`,
  ]),
);
// A spreadsheet counts days from here, and shows the count when a cell loses its format.
const DAY_ZERO = '1899-12-30';

const dayIn = (text, formats) => {
  const date = moment.utc(text, formats, 'en', true);
  const year = date.year();
  return year >= LIMITS.firstYear && year <= LIMITS.lastYear
    ? date.format('YYYY-MM-DD')
    : null;
};

const readingsOfDate = text => {
  if (/^[3-6]\d{4}(?:\.\d+)?$/.test(text)) {
    return {any: addDays(DAY_ZERO, Math.floor(text))};
  }
  const words = text
    .slice(0, LIMITS.name)
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(?:st|nd|rd|th)\b(?: of)?/i, '')
    .replace(/\bsept\b/i, 'Sep')
    .match(/[a-z]+|\d+/gi)
    ?.join(' ')
    .replace(/\b0(?=\d )|(?<=^\d{4} \w+ )0(?=\d$)/g, '');
  return /^\d\d? \d\d? \d+$/.test(words)
    ? {
        mdy: dayIn(words, ['M D YYYY', 'M D YY']),
        dmy: dayIn(words, ['D M YYYY', 'D M YY']),
      }
    : {any: words && dayIn(words, ONE_WAY)};
};

// Gives `value => day or null`.
export const dateReader = (rows, fields, {dateOrder}) => {
  const known = new Map();
  const read = ({text}) =>
    known.get(text) ?? known.set(text, readingsOfDate(text)).get(text);
  return settle(valuesIn(rows, fields), {
    input: 'dateOrder',
    given: dateOrder,
    read,
    spokenFor: value => {
      const {mdy, dmy} = read(value);
      return !mdy !== !dmy && (mdy ? 'mdy' : 'dmy');
    },
    ask: ({mdy, dmy}) =>
      `It is ${formatDay(mdy)} if the month is first, and ${formatDay(dmy)} if the day is.`,
  });
};
