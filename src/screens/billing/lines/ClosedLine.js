// A line as it will read. A tap opens it at its words or at its price.
import {memo} from 'react';
import {Row, Text, Touch} from '~components/kit';
import {isTaxable, lineTotalOf} from '~domain/billing/pricing';
import {useMoney} from '~hooks/useMoney';
import {useBusiness} from '~hooks/useRecords';
import {figuresOf} from './billValues';
import {quantityWordsOf} from './quantityWords';

export const ClosedLine = memo(({line, index, edits, isTaxed}) => {
  const money = useMoney();
  const {currency} = useBusiness();
  const figures = figuresOf(line);
  const total = money(lineTotalOf(figures, currency));
  const note = isTaxed && !isTaxable(line) && 'Not taxed';
  const detail = quantityWordsOf(figures, money, note);
  return (
    <Row role="group" aria-label={`Line ${index + 1}`} gap={0} align="stretch">
      <Touch
        label={`Edit ${line.description}, ${detail}`}
        style={WORDS}
        onPress={() => edits.open(line.key, 'description')}>
        <Text variant="medium" numberOfLines={2}>
          {line.description}
        </Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </Touch>
      <Touch
        label={`Change the price, ${total}`}
        style={TOTAL}
        onPress={() => edits.open(line.key, 'unitPrice')}>
        <Text variant="strong">{total}</Text>
      </Touch>
    </Row>
  );
});

const WORDS = {flex: 1, paddingVertical: 9, paddingLeft: 14};
const TOTAL = {paddingVertical: 9, paddingHorizontal: 14};
