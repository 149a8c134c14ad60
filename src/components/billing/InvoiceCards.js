// A job's or a customer's few invoices, newest first.
import {useCallback} from 'react';
import {useNavigation} from '@react-navigation/native';
import {newestFirst} from '~utils/invoiceLists';
import {InvoiceCard} from './InvoiceCard';

export const InvoiceCards = ({invoices, limit}) => {
  const navigation = useNavigation();
  const open = useCallback(id => navigation.navigate('Invoice', {id}), [navigation]);
  return newestFirst(invoices)
    .slice(0, limit)
    .map(invoice => <InvoiceCard key={invoice.id} invoice={invoice} onOpen={open} />);
};
