// A business's time zone and currency, and what this device suggests for them.
import {useMemo} from 'react';
import {PickerField, TextField, useForm} from '~components/kit';
import {zoneNamed} from '~domain/calendar/calendar';
import {
  countryOfZone,
  EVERYDAY_ZONE_NAMES,
  zonesAround,
} from '~domain/calendar/zones';
import {currencyOfCountry, isCurrency} from '~domain/money/currencies';
import {useMoney} from '~hooks/useMoney';

export const regionOfDevice = () => {
  const {locale, timeZone: reported} =
    new Intl.DateTimeFormat().resolvedOptions();
  const timeZone = zoneNamed(reported ?? '') ?? 'UTC';
  const country = countryOfZone(timeZone) ?? /-([A-Z]{2})\b/.exec(locale)?.[1];
  return {timeZone, currency: currencyOfCountry(country)};
};

export const TimeZoneField = () => {
  const {timeZone} = useForm().initialValues;
  const options = useMemo(
    () =>
      zonesAround(timeZone).map(zone => ({
        value: zone,
        label: zone.replaceAll('_', ' '),
        detail: EVERYDAY_ZONE_NAMES[zone],
      })),
    [timeZone],
  );
  return (
    <PickerField
      name="timeZone"
      label="Time zone"
      options={options}
      hint="The schedule and reports use it on every device."
    />
  );
};

export const CurrencyField = () => {
  const money = useMoney();
  const currency = useForm().values.currency.trim().toUpperCase();
  const example = isCurrency(currency)
    ? `Amounts read ${money('1250', {currency})}.`
    : "A currency's code, like USD.";
  return (
    <TextField
      name="currency"
      label="Currency"
      autoCapitalize="characters"
      autoCorrect={false}
      hint={`${example} It is fixed while money is on record.`}
    />
  );
};
