// How a business's country writes an invoice: its name for tax, its dates and its money.
import {formatDay} from '../calendar/calendar.js';
import {formatMoney} from '../money/money.js';

// Sending freezes this, so that a later release never rewords what a customer already has.
export const WORDING_EDITION = 2;

const among = countries => {
  const all = new Set(countries.split(/\s+/));
  return country => all.has(country);
};

const hasGst = among('AU NZ SG IN JE PG MV');
const hasVat = among(
  `AE AL AM AT AZ BA BB BD BE BG BH BS BW BY CH CN CY CZ DE DK EE ES ET FI FJ FR
  GB GE GH GR HR HU ID IE IL IM IS IT KE KR KZ LI LK LT LU LV MC MD ME MK MT MU
  NA NG NL NO NP OM PH PL PT RO RS RW SA SE SI SK TH TR TT TZ UA UG VN ZA ZM ZW`,
);
const saysTaxInvoice = among('AE AU BH FJ IN NZ OM PG SA SG ZA');
const writesMonthFirst = among('US CA PH PR GU VI AS MP FM MH PW BZ');
const writesYearFirst = among('CN HU JP KR LT MN SE TW');

const TAX_NAMES = {CA: 'GST/HST', MY: 'SST', JP: 'Consumption tax'};
const TAX_NUMBER_NAMES = {AU: 'ABN', IN: 'GSTIN', JP: 'Registration number'};

const taxNameIn = country =>
  TAX_NAMES[country] ??
  (hasGst(country) ? 'GST' : hasVat(country) ? 'VAT' : 'Tax');

const dayPatternIn = country => {
  if (writesMonthFirst(country)) {
    return 'MMM D, YYYY';
  }
  return writesYearFirst(country) ? 'YYYY-MM-DD' : 'D MMM YYYY';
};

// `parties` are a document's, frozen or as they are today.
export const localWordsOf = ({business, edition}, currency) => {
  const country = (edition && business.country) || 'US';
  const tax = taxNameIn(country);
  const pattern = dayPatternIn(country);
  // At home a dollar is a plain $. Abroad it says whose it is.
  const moneyOptions = edition ? {homeCountry: country} : {withCents: true};
  return {
    tax,
    taxNumber: TAX_NUMBER_NAMES[country] ?? `${tax} number`,
    taxedInvoice: saysTaxInvoice(country) ? 'Tax invoice' : 'Invoice',
    day: day => formatDay(day, pattern),
    moneyOptions,
    money: (amount, places) =>
      formatMoney(amount, currency, {...moneyOptions, places}),
  };
};
