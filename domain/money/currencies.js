// The currency to offer in a country. It is only a first guess, which the user can change.
const COUNTRIES = {
  EUR: 'AD AT BE BG CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MQ MT NL PT RE SI SK SM VA XK',
  GBP: 'GB GG IM JE',
  CHF: 'CH LI',
  DKK: 'DK FO GL',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XAF: 'CF CG CM GA GQ TD',
  XCD: 'AG DM GD KN LC VC',
};

// Most codes are the country's two letters and one more.
const NATIONAL =
  `AED ALL AMD ARS AUD AZN BAM BBD BDT BHD BOB BRL BSD BWP BYN BZD CAD CLP CNY
  COP CRC CZK DOP DZD EGP ETB FJD GEL GHS GTQ HKD HNL HUF IDR ILS INR IQD ISK
  JMD JOD JPY KES KRW KWD KZT LKR MAD MDL MKD MUR MXN MYR NAD NGN NIO NOK NPR
  NZD OMR PEN PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SEK SGD THB TND TRY TTD
  TWD TZS UAH UGX UYU UZS VND ZAR ZMW`.split(/\s+/);

export const CURRENCY_CODES = ['USD', ...Object.keys(COUNTRIES), ...NATIONAL];

export const currencyOfCountry = country =>
  Object.keys(COUNTRIES).find(code =>
    COUNTRIES[code].split(' ').includes(country),
  ) ??
  NATIONAL.find(code => code.slice(0, 2) === country) ??
  'USD';
