// What a customer paid on invoices that are now void. It is theirs until it is moved or refunded.
import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import {Banner} from '~components/kit';
import {leftOfPayment} from '~domain/billing/invoicing';
import {sumAmounts} from '~domain/money/money';
import {useMoney} from '~hooks/useMoney';
import {useRelated} from '~hooks/useRecords';

export const MoneyOnVoids = ({customer}) => {
  const navigation = useNavigation();
  const money = useMoney();
  const flagged = useRelated('payments', 'flagged', true);
  return useRelated('invoices', 'customerId', customer.id).map(
    ({id, number}) => {
      const held = flagged.filter(({invoiceId}) => invoiceId === id);
      return (
        held.length > 0 && (
          <Banner
            key={id}
            icon={Flag}
            message={`${money(sumAmounts(held.map(leftOfPayment)))} was paid on ${number ?? 'an invoice'}, which is void. Move it to another invoice, or refund it.`}
            action={{
              label: 'Open',
              onPress: () => navigation.navigate('Invoice', {id}),
            }}
          />
        )
      );
    },
  );
};
