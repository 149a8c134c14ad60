// What a customer paid on invoices that are now void. It is theirs until it is moved or refunded.
import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import {Banner} from '~components/kit';
import {sumField} from '~domain/money/money';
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
            message={`${money(sumField(held, 'amount'))} was paid on ${number ?? 'an invoice'}, which is void. Move it to another invoice, or delete it once refunded.`}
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
