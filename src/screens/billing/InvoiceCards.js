// A job's few invoices, newest first.
import {useCallback} from 'react';
import {useNavigation} from '@react-navigation/native';
import {newestFirst} from '~utils/invoiceLists';
import {InvoiceCard} from './InvoiceCard';

export const InvoiceCards = ({invoices}) => {
  const navigation = useNavigation();
  const open = useCallback(
    id => navigation.navigate('Invoice', {id}),
    [navigation],
  );
  return newestFirst(invoices).map(invoice => (
    <InvoiceCard key={invoice.id} onJob record={invoice} onOpen={open} />
  ));
};
