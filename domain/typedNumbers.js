// Reads numbers as people type them: `1,250.00`, `$80`, `123,00`, ` 1 250,5 `.

const CURRENCY_MARK = /[$€£¥₹₩₪₫₱₴₺₽¢]|zł|Kč|\bkr\b\.?|%/gi;
const CURRENCY_CODE = /^[A-Z]{3}(?=[\s\d-])|([\s\d])[A-Z]{3}$/;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED =
  /^([1-9]\d{0,2})([.,\s'’])((?:\d{2,3}\2)*\d{3})(?:([.,])(\d*))?$/;
const EITHER_WAY = /^[1-9]\d{0,2}([.,])\d{3}$/;

const splitDigits = (text, decimalMark) => {
  const mark = text.match(EITHER_WAY)?.[1];
  if (mark && !decimalMark) {
    return null;
  }
  if (mark && mark !== decimalMark) {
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
// it follows `decimalMark`, and is unreadable without one.
export const readTypedDecimal = (typed, decimalMark) => {
  const bare = String(typed)
    .trim()
    .replace(CURRENCY_CODE, '$1')
    .replace(CURRENCY_MARK, '')
    .trim();
  const unsigned = bare.replace(/^[-−–+]\s*/, '');
  const digits = splitDigits(unsigned, decimalMark);
  if (!digits) {
    return null;
  }
  const whole = digits[0].replace(/^0+/, '') || '0';
  const sign = /^[-−–]/.test(bare) ? '-' : '';
  return `${sign}${whole}${digits[1] ? `.${digits[1]}` : ''}`;
};
