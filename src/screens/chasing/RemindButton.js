// Leads from a list of invoices to reminding everyone who is late.
import {useMemo} from 'react';
import {useNavigation} from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import {Button} from '~components/kit';
import {isOverdue} from '~domain/billing/invoicing';
import {useAccount} from '~hooks/useAccount';
import {useToday} from '~hooks/useNow';
import {useTable} from '~hooks/useRecords';

export const RemindButton = () => {
  const {navigate} = useNavigation();
  const {canChange} = useAccount();
  const {all} = useTable('invoices');
  const today = useToday();
  const isAnyLate = useMemo(
    () => all.some(invoice => isOverdue(invoice, today)),
    [all, today],
  );
  return (
    isAnyLate &&
    canChange('billing') && (
      <Button
        icon={BellRing}
        label="Remind overdue customers"
        onPress={() => navigate('Remind')}
      />
    )
  );
};
