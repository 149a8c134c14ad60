// Gives `money(amount)`: the business's currency, written the device's way.
import {useCallback} from 'react';
import {formatMoney} from '~domain/money/money';
import {useView} from './useRecords';

const {locale} = new Intl.NumberFormat().resolvedOptions();

export const useMoney = () => {
  const own = useView(({tables}) => tables.business.all[0]?.currency ?? 'USD');
  const homeCountry = useView(({tables}) => tables.business.all[0]?.country);
  return useCallback(
    (amount, {currency = own, places} = {}) =>
      formatMoney(amount, currency, {locale, places, homeCountry}),
    [own, homeCountry],
  );
};
