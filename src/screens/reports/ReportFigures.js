// A report's figures, its expenses by category, and how the projected profit adds up. Each opens its rows.
import {useNavigation} from '@react-navigation/native';
import {Divider, FigureCard, Row, TitledCard, ValueLine} from '~components/kit';
import {isPositive, subtract, ZERO} from '~domain/money/money';
import {EXPENSE_CATEGORY_NAMES} from '~domain/records/expenses/kind';
import {useLayout} from '~hooks/useLayout';
import {useMoney} from '~hooks/useMoney';
import {TermLine} from '~screens/dashboard/figures/TermLine';

export const colorOfProfit = amount => (amount < 0 ? 'danger' : 'text');

export const rowsPlace = ({from, to}, params) => [
  'ReportRows',
  {from, to, ...params},
];

export const ReportFigures = ({report}) => {
  const {navigate} = useNavigation();
  const money = useMoney();
  const figures = [
    {
      figure: 'revenue',
      label: 'Revenue',
      note: `of which tax ${money(report.revenueTax)}`,
    },
    {figure: 'expenses', label: 'Expenses'},
    {figure: 'labor', label: 'Labor cost'},
    {
      figure: 'profit',
      label: 'Profit',
      valueColor: colorOfProfit(report.profit),
    },
  ];
  const {columns, largeText} = useLayout();
  const abreast = (columns > 1 ? 4 : 2) / (largeText ? 2 : 1);
  const rows = Array.from({length: figures.length / abreast}, (_, row) =>
    figures.slice(row * abreast, (row + 1) * abreast),
  );
  return rows.map(row => (
    <Row key={row[0].label} gap={12} align="stretch">
      {row.map(({figure, ...card}) => (
        <FigureCard
          key={figure}
          {...card}
          value={money(report[figure])}
          onPress={() => navigate(...rowsPlace(report, {figure}))}
        />
      ))}
    </Row>
  ));
};

// A report that an earlier release worked out has no categories.
export const ReportCategories = ({report, ...card}) => {
  const {categories = []} = report;
  const largest = Math.max(...categories.map(({amount}) => Math.abs(amount)));
  return (
    categories.length > 0 && (
      <TitledCard title="Expenses by category" {...card}>
        {categories.map(({category, amount}) => (
          <TermLine
            key={category}
            label={EXPENSE_CATEGORY_NAMES[category]}
            color="accent"
            {...{amount, largest}}
            place={rowsPlace(report, {figure: 'expenses', category})}
          />
        ))}
      </TitledCard>
    )
  );
};

export const ReportProjection = ({report, ...card}) => {
  const money = useMoney();
  const term = (name, label, amount = report[name]) => (
    <TermLine {...{label, amount}} place={['Figure', {name}]} />
  );
  return (
    <TitledCard title="Projection" gap={4} {...card}>
      <TermLine
        label="Profit in this period"
        amount={report.profit}
        place={rowsPlace(report, {figure: 'profit'})}
      />
      {term('unpaid', 'Unpaid invoices today')}
      {term('quoted', 'Booked work')}
      {term('futureLabor', 'Labor to come', subtract(ZERO, report.futureLabor))}
      <Divider style={ABOVE_SUM} />
      <ValueLine
        strong
        label="Projected profit"
        value={money(report.projectedProfit)}
        color={colorOfProfit(report.projectedProfit)}
      />
      {isPositive(report.notYetInvoiced) && (
        <TermLine
          label="Quoted, not yet invoiced"
          note="Not counted above"
          amount={report.notYetInvoiced}
          place={['Figure', {name: 'notYetInvoiced'}]}
        />
      )}
    </TitledCard>
  );
};

const ABOVE_SUM = {marginBottom: 6};
