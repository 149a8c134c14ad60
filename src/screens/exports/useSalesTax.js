// A period's sales tax. As with its report, a recent one is worked out on this device.
import {useMemo} from 'react';
import {useQuery} from '@tanstack/react-query';
import {salesTaxOf} from '~domain/exports/salesTax';
import {useDevice} from '~hooks/useDevice';
import {useHeldSince} from '~hooks/useHeldSince';
import {useView} from '~hooks/useRecords';

export const useSalesTax = ({from, to}) => {
  const device = useDevice();
  const held = from > useHeldSince();
  const invoices = useView(({tables}) => tables.invoices.all);
  const payments = useView(({tables}) => tables.payments.all);
  const refunds = useView(({tables}) => tables.refunds.all);
  const own = useMemo(
    () => held && salesTaxOf({invoices, payments, refunds}, {from, to}),
    [held, invoices, payments, refunds, from, to],
  );
  const {data, error, refetch} = useQuery({
    queryKey: ['salesTax', from, to],
    queryFn: ({signal}) =>
      device.session.exportsApi.salesTax({from, to}, signal),
    gcTime: 0,
    enabled: !held,
  });
  return {summary: own || data, error, refresh: () => refetch()};
};
