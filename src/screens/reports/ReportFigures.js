// A report's five figures, and how the projected profit adds up.
import {
  Divider,
  FigureCard,
  Row,
  Text,
  TitledCard,
  ValueLine,
} from '~components/kit';
import {isPositive, subtract, ZERO} from '~domain/money/money';
import {useLayout} from '~hooks/useLayout';
import {useMoney} from '~hooks/useMoney';

export const colorOfProfit = amount => (amount < 0 ? 'danger' : 'text');

export const ReportFigures = ({report}) => {
  const money = useMoney();
  const figures = [
    {
      label: 'Revenue',
      value: money(report.revenue),
      note: `of which tax ${money(report.revenueTax)}`,
    },
    {label: 'Expenses', value: money(report.expenses)},
    {label: 'Labor cost', value: money(report.labor)},
    {
      label: 'Profit',
      value: money(report.profit),
      valueColor: colorOfProfit(report.profit),
    },
  ];
  const {columns, fontScale} = useLayout();
  const abreast = (columns > 1 ? 4 : 2) / (fontScale > 1.3 ? 2 : 1);
  const rows = Array.from({length: figures.length / abreast}, (_, row) =>
    figures.slice(row * abreast, (row + 1) * abreast),
  );
  return rows.map(row => (
    <Row key={row[0].label} gap={12} align="stretch">
      {row.map(figure => (
        <FigureCard key={figure.label} {...figure} />
      ))}
    </Row>
  ));
};

export const ReportProjection = ({report}) => {
  const money = useMoney();
  return (
    <TitledCard title="Projection">
      <ValueLine label="Profit in this period" value={money(report.profit)} />
      <ValueLine label="Unpaid invoices today" value={money(report.unpaid)} />
      <ValueLine label="Booked work" value={money(report.quoted)} />
      <ValueLine
        label="Labor to come"
        value={money(subtract(ZERO, report.futureLabor))}
      />
      <Divider />
      <ValueLine
        strong
        label="Projected profit"
        value={money(report.projectedProfit)}
        color={colorOfProfit(report.projectedProfit)}
      />
      {isPositive(report.notYetInvoiced) && (
        <Text variant="small" color="muted">
          Not counted: {money(report.notYetInvoiced)} quoted, not yet invoiced.
        </Text>
      )}
    </TitledCard>
  );
};
