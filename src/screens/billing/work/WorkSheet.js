// Ticks which of a job's unbilled hours, expenses and parts go on an invoice.
import {useState} from 'react';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {useShortDates} from '~components/documents/useShortDates';
import {Button, Icon, ListRow, Row, Sheet, Stack, Text} from '~components/kit';
import {lineTotalOf} from '~domain/billing/pricing';
import {linesForWork, usuallyBilled} from '~domain/billing/unbilledWork';
import {isPositive, sumAmounts} from '~domain/money/money';
import {useMoney} from '~hooks/useMoney';
import {usePeople} from '~hooks/usePeople';
import {useBusiness} from '~hooks/useRecords';
import {countOf} from '~utils/countOf';
import {formatQuantity} from '../lines/quantityWords';

const headingsFor = ({chargePerHour, expenseMarkupPct}, money) => ({
  timeEntries: chargePerHour ? `Hours, at ${money(chargePerHour)}` : 'Hours',
  expenses: isPositive(expenseMarkupPct)
    ? `Expenses, plus ${formatQuantity(expenseMarkupPct)}%`
    : 'Expenses, at cost',
  parts: 'Parts, at list price',
});

const WorkRow = ({item, isTicked, onTick}) => {
  const money = useMoney();
  const people = usePeople();
  const {currency} = useBusiness();
  const {shortDay} = useShortDates();
  const {kind, record, description, day, qty, unitPrice, isDoubtful} = item;
  const [title, fact] = {
    timeEntries: () => [
      people.get(record.memberId).name,
      `${formatQuantity(qty)} h`,
    ],
    expenses: () => [
      description,
      isPositive(record.amount)
        ? `Cost ${money(record.amount)}`
        : 'A return, taken off purchases like it',
    ],
    parts: () => [description, `Quantity ${formatQuantity(qty)}`],
  }[kind]();
  return (
    <ListRow
      role="checkbox"
      aria-checked={isTicked}
      left={
        <Icon
          icon={isTicked ? SquareCheck : Square}
          color={isTicked ? 'primary' : 'muted'}
        />
      }
      title={title}
      subtitle={[shortDay(day), fact, isDoubtful && 'Needs review']
        .filter(Boolean)
        .join(' · ')}
      value={unitPrice ? money(lineTotalOf(item, currency)) : 'No price'}
      chevron={false}
      onPress={onTick}
    />
  );
};

export const WorkSheet = ({items, onAdd, onClose}) => {
  const money = useMoney();
  const business = useBusiness();
  const idsOf = some => some.map(({record}) => record.id);
  const [ticked, setTicked] = useState(
    () => new Set(idsOf(usuallyBilled(items))),
  );
  const isTicked = ({record}) => ticked.has(record.id);
  const tick = (some, isOn) => {
    const next = new Set(ticked);
    idsOf(some).forEach(id => (isOn ? next.add(id) : next.delete(id)));
    setTicked(next);
  };
  const lines = linesForWork(items.filter(isTicked));
  const total = sumAmounts(
    lines
      .filter(line => line.unitPrice)
      .map(line => lineTotalOf(line, business.currency)),
  );

  return (
    <Sheet
      title="Unbilled work"
      subtitle="Tick what goes on this invoice."
      onClose={onClose}
      footer={
        <Button
          variant="main"
          disabled={!lines.length}
          label={
            lines.length
              ? `Add ${countOf(lines.length, 'line')}, ${money(total)}`
              : 'Nothing to add'
          }
          onPress={() => onAdd(lines)}
        />
      }>
      {Object.entries(headingsFor(business, money)).map(([kind, heading]) => {
        const own = items.filter(item => item.kind === kind);
        const areAll = own.every(isTicked);
        return (
          own.length > 0 && (
            <Stack key={kind} gap={0} role="group" aria-label={heading}>
              <Row>
                <Text grow variant="tag" color="muted">
                  {heading}
                </Text>
                {own.length > 1 && (
                  <Button
                    variant="link"
                    label={areAll ? 'None' : 'All'}
                    style={IN_CORNER}
                    onPress={() => tick(own, !areAll)}
                  />
                )}
              </Row>
              {own.map(item => (
                <WorkRow
                  key={item.record.id}
                  item={item}
                  isTicked={isTicked(item)}
                  onTick={() => tick([item], !isTicked(item))}
                />
              ))}
            </Stack>
          )
        );
      })}
    </Sheet>
  );
};

const IN_CORNER = {marginVertical: -10, marginRight: -12};
