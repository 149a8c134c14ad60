// This month's revenue against its expenses, with last month to the same day.
import {memo} from 'react';
import {useNavigation} from '@react-navigation/native';
import isSame from 'fast-deep-equal';
import styled from 'styled-components/native';
import {
  ProgressBar,
  Row,
  Text,
  TitledCard,
  Touch,
  ValueLine,
} from '~components/kit';
import {formatDay} from '~domain/calendar/calendar';
import {lastMonthToSameDay} from '~domain/financials/periods';
import {useMoney} from '~hooks/useMoney';
import {periodText} from '../figures/periodText';
import {useFigure, useFigureContext} from '../figures/useFigures';

const Comparison = memo(({label, lists, totals, color, largest, earlier}) => {
  const navigation = useNavigation();
  const money = useMoney();
  const [now, before] = totals.map(total => money(total));
  const open = name => () => navigation.navigate('Figure', {name});
  return (
    <Row wrap gap={0}>
      <Current label={`${label}, ${now} this month`} onPress={open(lists[0])}>
        <ValueLine label={label} value={now} />
        <ProgressBar
          label={label}
          value={totals[0] / largest}
          color={color}
          height={9}
        />
      </Current>
      <Earlier
        label={`${label} ${earlier}, ${before}`}
        onPress={open(lists[1])}>
        <Text variant="caption" color="muted">
          {earlier}
        </Text>
        <Text variant="tag" color="muted">
          {before}
        </Text>
      </Earlier>
    </Row>
  );
}, isSame);

export const MonthCard = () => {
  const navigation = useNavigation();
  const context = useFigureContext();
  const {today} = context;
  const revenue = [
    useFigure('revenue', context).total,
    useFigure('lastRevenue', context).total,
  ];
  const expenses = [
    useFigure('expenses', context).total,
    useFigure('lastExpenses', context).total,
  ];
  const shared = {
    largest: Math.max(revenue[0], expenses[0], 0),
    earlier: periodText(lastMonthToSameDay(today)),
  };
  return (
    <TitledCard
      title={`${formatDay(today, 'MMMM')} so far`}
      gap={4}
      link={{label: 'Reports', onPress: () => navigation.navigate('Reports')}}>
      <Comparison
        label="Revenue"
        lists={['revenue', 'lastRevenue']}
        totals={revenue}
        color="primary"
        {...shared}
      />
      <Comparison
        label="Expenses"
        lists={['expenses', 'lastExpenses']}
        totals={expenses}
        color="accent"
        {...shared}
      />
    </TitledCard>
  );
};

const Current = styled(Touch)`
  flex-grow: 100;
  flex-shrink: 1;
  min-height: 44px;
  justify-content: center;
  gap: 4px;
`;

const Earlier = styled(Touch)`
  flex-grow: 1;
  flex-shrink: 1;
  min-width: 88px;
  min-height: 44px;
  padding-left: 12px;
  align-items: flex-end;
  justify-content: center;
`;
