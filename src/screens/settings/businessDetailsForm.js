// What the business details form holds, and the step that it saves.
import {schemaOf} from '~domain/records/operations';
import {editStep} from '~utils/steps';

// The business has other settings, each with a form of its own.
const FIELDS = [
  'name',
  'phone',
  'address',
  'taxRatePct',
  'taxNumber',
  'paymentTermsDays',
  'paymentInstructions',
  'nextInvoiceNumber',
  'laborCostPerHour',
  'chargePerHour',
  'expenseMarkupPct',
  'timeZone',
  'currency',
];

export const businessValuesOf = business =>
  Object.fromEntries(
    FIELDS.map(field => [field, String(business[field] ?? '')]),
  );

// Both are read the same way, so that 40 and 40.00 are one rate.
const cleaned = values =>
  schemaOf('business.update').cast(values, {assert: false});

export const changesLaborRate = (opened, values) =>
  cleaned(opened).laborCostPerHour !== cleaned(values).laborCostPerHour;

export const businessStepOf = (id, opened, values) => {
  const {laborRateFrom, ...details} = cleaned(values);
  const dated = changesLaborRate(opened, values) && {laborRateFrom};
  return editStep(
    'business',
    id,
    {...cleaned(opened), laborRateFrom: undefined},
    {...details, ...dated},
  );
};
