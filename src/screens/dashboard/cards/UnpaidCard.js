// What customers owe, and how late it is.
import {useMemo} from 'react';
import Receipt from 'lucide-react-native/icons/receipt';
import {AGE_BANDS, ageBandOf, unpaidRows} from '~domain/financials/forward';
import {totalOf} from '~domain/financials/rows';
import {isPositive, sumField} from '~domain/money';
import {useMoney} from '~hooks/useMoney';
import {useToday} from '~hooks/useNow';
import {useTable} from '~hooks/useRecords';
import {SplitFigure} from './SplitFigure';

export const UnpaidCard = () => {
  const invoices = useTable('invoices');
  const today = useToday();
  const money = useMoney();
  const {total, bands} = useMemo(() => {
    const rows = unpaidRows(invoices.all);
    return {
      total: totalOf(rows),
      bands: AGE_BANDS.filter(band => band.lastDay > 0).map(band => ({
        label: band.shortName,
        amount: totalOf(
          rows.filter(row => ageBandOf(row.day, today) === band.key),
        ),
      })),
    };
  }, [invoices, today]);
  const overdue = sumField(bands, 'amount');
  const late = isPositive(overdue);

  return (
    <SplitFigure
      list="unpaid"
      label="Unpaid invoices"
      icon={Receipt}
      value={money(total)}
      note={late ? `${money(overdue)} overdue` : 'Nothing overdue'}
      noteColor={late ? 'danger' : 'muted'}
      parts={
        isPositive(total)
          ? bands.map(({label, amount}) => ({label, value: money(amount)}))
          : []
      }
    />
  );
};
