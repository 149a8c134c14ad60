// What customers owe, and how late it is.
import Receipt from 'lucide-react-native/icons/receipt';
import {isPositive} from '~domain/money/money';
import {useFigure, useFigureContext} from '../figures/useFigures';
import {SplitFigure} from './SplitFigure';

export const UnpaidCard = () => {
  const context = useFigureContext();
  const {money} = context;
  const {total} = useFigure('unpaid', context);
  const overdue = useFigure('overdue', context).total;
  const bands = [
    {label: '1–30 days', value: money(useFigure('to30', context).total)},
    {label: '31–60 days', value: money(useFigure('to60', context).total)},
    {label: '61+ days', value: money(useFigure('over60', context).total)},
  ];
  const late = isPositive(overdue);

  return (
    <SplitFigure
      list="unpaid"
      label="Unpaid invoices"
      icon={Receipt}
      value={money(total)}
      note={late ? `${money(overdue)} overdue` : 'Nothing overdue'}
      noteColor={late ? 'danger' : 'muted'}
      parts={isPositive(total) ? bands : []}
    />
  );
};
