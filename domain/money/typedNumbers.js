// Reads numbers as people type them: `1,250.00`, `$80`, `123,00`, ` 1 250,5 `.
import {CURRENCY_CODES} from './currencies.js';

const UNIT = [
  ...CURRENCY_CODES,
  '(?:US|CA?|AU?|NZ|HK|MX|R|S)?\\$',
  '[€£¥₹₩₪₫₱₴₺₽%]|zł|Kč|(?:kr|Rs|Fr)\\.?',
].join('|');
// Only at the ends, or 12€50 would be read as 1250.
const UNIT_BEFORE = new RegExp(`^([-−–+]?)\\s*(?:${UNIT})`, 'i');
const UNIT_AFTER = new RegExp(`(?:${UNIT})$`, 'i');
// As in 80,- for a round sum.
const NO_CENTS = /[.,][-–]$/;
// Arabic, Persian, Devanagari, Bengali and full-width keypads type their own digits.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];
const MARKS = {'٫': '.', '٬': ' ', '．': '.', '，': ','};
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED =
  /^([1-9]\d{0,2})([.,\s'’])((?:\d{2,3}\2)*\d{3})(?:([.,])(\d*))?$/;
const EITHER_WAY = /^[1-9]\d{0,2}([.,])\d{3}$/;

const inAscii = text =>
  text.replace(/[^ -~]/g, letter => {
    const code = letter.charCodeAt(0);
    const zero = ZEROS.find(first => code >= first && code < first + 10);
    return zero ? code - zero : (MARKS[letter] ?? letter);
  });

const splitDigits = (text, decimalMarks) => {
  const mark = text.match(EITHER_WAY)?.[1];
  if (mark && !decimalMarks) {
    return null;
  }
  if (mark && !decimalMarks.includes(mark)) {
    return [text.replace(mark, '')];
  }
  const plain = text.match(PLAIN);
  if (plain) {
    return plain[1] || plain[2] ? [plain[1], plain[2]] : null;
  }
  const [, head, groupMark, groups, pointMark, fraction] =
    text.match(GROUPED) ?? [];
  return head && groupMark !== pointMark
    ? [head + groups.replace(/\D/g, ''), fraction]
    : null;
};

// Gives a canonical decimal (`1250.5`), or null. `1,250` can be read two ways:
// it has decimals if its mark is among `decimalMarks`, and is unreadable without them.
export const readTypedDecimal = (typed, decimalMarks) => {
  const bare = inAscii(String(typed))
    .trim()
    .replace(UNIT_BEFORE, '$1')
    .replace(UNIT_AFTER, '')
    .trim()
    .replace(NO_CENTS, '');
  const unsigned = bare.replace(/^[-−–+]\s*/, '');
  const digits = splitDigits(unsigned, decimalMarks);
  if (!digits) {
    return null;
  }
  const whole = digits[0].replace(/^0+/, '') || '0';
  const sign = /^[-−–]/.test(bare) ? '-' : '';
  return `${sign}${whole}${digits[1] ? `.${digits[1]}` : ''}`;
};
