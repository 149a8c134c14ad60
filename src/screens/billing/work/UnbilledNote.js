// Says what a job has that is on no invoice, unless a quote covers it.
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import {Banner} from '~components/kit';
import {isBilledByWork} from '~domain/billing/unbilledWork';
import {MINUTE_MS} from '~domain/calendar/calendar';
import {durationText} from '~domain/time/timesheet';
import {countOf} from '~utils/countOf';
import {useUnbilledWork} from './useUnbilledWork';

export const UnbilledNote = ({job, invoices}) => {
  const items = useUnbilledWork(job.id);
  if (!items.length || job.noInvoiceNeeded || !isBilledByWork(job, invoices)) {
    return null;
  }
  const minutes = items.reduce((sum, {ms = 0}) => sum + ms, 0) / MINUTE_MS;
  const counted = (kind, noun) => {
    const {length} = items.filter(item => item.kind === kind);
    return length > 0 && countOf(length, noun);
  };
  const work = [
    minutes > 0 && durationText(Math.round(minutes)),
    counted('expenses', 'expense'),
    counted('parts', 'part'),
  ];
  return (
    <Banner
      tone="info"
      icon={ClipboardPlus}
      message={`Unbilled work: ${work.filter(Boolean).join(', ')}.`}
    />
  );
};
