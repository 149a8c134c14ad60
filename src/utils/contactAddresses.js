// tel:, sms: and mailto: addresses from what people typed.

// A comma makes the dialler pause before an extension. "(0)" is not dialled after a country code.
export const phoneAddress = phone =>
  `tel:${phone
    .replace(/^(\s*\+\d+\s*)\(0\)/, '$1')
    .replace(/(ext\w*|x|#)\W*(?=\d)/i, ',')
    .replace(/[^\d+,]/g, '')}`;

// A text cannot go to an extension. iOS reads its words after "&", and Android after "?".
export const textAddress = (phone, words, separator = '?&') =>
  phoneAddress(phone).replace('tel:', 'sms:').replace(/,.*/, '') +
  (words ? `${separator}body=${encodeURIComponent(words)}` : '');

export const mailAddress = email =>
  `mailto:${email
    .split(',')
    .map(address => encodeURIComponent(address.trim()).replace('%40', '@'))
    .join(',')}`;
