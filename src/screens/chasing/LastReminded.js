// When an unpaid invoice was last chased, if it has been.
import BellRing from 'lucide-react-native/icons/bell-ring';
import {Fact} from '~components/kit';
import {isUnpaid} from '~domain/billing/invoicing';
import {useLocalWords} from '~hooks/useLocalWords';
import {useBusiness} from '~hooks/useRecords';
import {reminderWordsOf} from './wording';

export const LastReminded = ({invoice}) => {
  const words = reminderWordsOf(invoice, useBusiness(), useLocalWords().day);
  return (
    <Fact
      icon={BellRing}
      color={invoice.reminder?.state === 'failed' ? 'danger' : 'muted'}>
      {isUnpaid(invoice) && words}
    </Fact>
  );
};
