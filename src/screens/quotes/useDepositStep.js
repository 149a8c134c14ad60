// Gives a button's `{label, icon, onPress}` while an accepted quote's deposit has not been invoiced.
import {useNavigation} from '@react-navigation/native';
import Receipt from 'lucide-react-native/icons/receipt';
import {quoteOwedDeposit} from '~domain/quotes/invoiceStart';
import {isOpenJob} from '~domain/jobs/jobStatus';
import {useMoney} from '~hooks/useMoney';
import {useRelated} from '~hooks/useRecords';

export const useDepositStep = job => {
  const {navigate} = useNavigation();
  const money = useMoney();
  const quote = quoteOwedDeposit(
    useRelated('quotes', 'jobId', job?.id),
    useRelated('invoices', 'jobId', job?.id),
  );
  return (
    !!quote &&
    isOpenJob(job) && {
      label: `Invoice the ${money(quote.deposit)} deposit`,
      icon: Receipt,
      onPress: () =>
        navigate('InvoiceEditor', {
          jobId: job.id,
          another: 'yes',
          depositFor: quote.id,
        }),
    }
  );
};
