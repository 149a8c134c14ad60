// The rows behind one of a report's figures, under the total that they sum to.
import {useMemo} from 'react';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import {
  BlankState,
  Card,
  Chips,
  ErrorState,
  LoadingState,
  Page,
  Text,
  ValueLine,
} from '~components/kit';
import {totalOf} from '~domain/financials/rows';
import {subtract} from '~domain/money/money';
import {EXPENSE_CATEGORY_NAMES} from '~domain/records/expenses/kind';
import {parseWith} from '~domain/schemas/fields';
import {reportRowsSchema} from '~domain/schemas/reports';
import {FigureList} from '~screens/dashboard/figures/FigureList';
import {
  expenseLook,
  laborLook,
  paymentLook,
  taxLook,
} from '~screens/dashboard/figures/rowLooks';
import {useFigureContext} from '~screens/dashboard/figures/useFigures';
import {countOf} from '~utils/countOf';
import {nameOfPeriod, periodAround, withUnit} from './periodChoice';
import {useReportRows} from './useReportRows';

const FIGURES = {
  profit: {label: 'Profit', noun: 'item'},
  revenue: {label: 'Revenue', noun: 'payment', look: paymentLook},
  expenses: {label: 'Expenses', noun: 'expense', look: expenseLook},
  labor: {label: 'Labor', noun: 'shift', look: laborLook},
  tax: {
    label: 'Tax',
    title: 'Tax in the revenue',
    noun: 'invoice',
    look: taxLook,
  },
};
const CHIPS = Object.entries(FIGURES).map(([value, {label}]) => ({
  value,
  label,
}));

const look = (row, context) => FIGURES[row.term].look(row, context);

// The server sends only so many rows. This line keeps the sum whole.
const Rest = ({list: {rows, count, total}, noun, money}) => (
  <Card gap={2}>
    <ValueLine
      label={countOf(count - rows.length, `earlier ${noun}`)}
      value={money(subtract(total, totalOf(rows)))}
    />
    <Text variant="caption" color="muted">
      Choose a shorter period to see them.
    </Text>
  </Card>
);

const Rows = ({query}) => {
  const basics = useFigureContext();
  const {list, error, retry} = useReportRows(query);
  const {noun} = FIGURES[query.figure];
  if (list) {
    return (
      <FigureList
        {...{look, noun}}
        rows={list.rows}
        count={list.count}
        total={list.total}
        context={{...basics, tables: list.tables}}
        footer={
          list.count > list.rows.length ? (
            <Rest {...{list, noun}} money={basics.money} />
          ) : null
        }
      />
    );
  }
  return error ? (
    <ErrorState
      message={
        error.code === 'offline'
          ? 'Rows from more than three months ago need a connection.'
          : error.message
      }
      onRetry={retry}
    />
  ) : (
    <LoadingState message="Adding up…" />
  );
};

// With no period, it is this month's profit.
const queryOf = (params, today) => {
  try {
    const usual = {figure: 'profit', ...periodAround('month', today)};
    return parseWith(reportRowsSchema, {...usual, ...params});
  } catch {
    return null;
  }
};

export const ReportRowsPage = ({route: {params}, navigation}) => {
  const {today} = useFigureContext();
  const query = useMemo(() => queryOf(params, today), [params, today]);
  if (!query) {
    return (
      <Page title="Reports">
        <BlankState
          icon={Link2Off}
          title="This link leads nowhere"
          action={{label: 'Go back', onPress: navigation.goBack}}
        />
      </Page>
    );
  }
  const {figure, noJob, category} = query;
  const {label, title = label} = FIGURES[figure];
  return (
    <Page
      title={EXPENSE_CATEGORY_NAMES[category] ?? title}
      subtitle={nameOfPeriod(withUnit(query)) + (noJob ? ' · No job' : '')}
      scroll={false}
      toolbar={
        !category && (
          <Chips
            label="Show"
            options={CHIPS}
            value={figure}
            onChange={value => navigation.setParams({figure: value})}
          />
        )
      }>
      <Rows key={figure} query={query} />
    </Page>
  );
};
