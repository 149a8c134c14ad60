// Works out a period's sales tax, in a worker.
import {salesTaxOf} from '../../domain/exports/salesTax.js';
import {loadForExport} from './load.js';

export default async (period, {businessId, read}) => {
  const records = await read(db =>
    loadForExport(db, businessId, 'tax', period),
  );
  const {currency} = records.business;
  return {...period, currency, ...salesTaxOf(records, period)};
};
