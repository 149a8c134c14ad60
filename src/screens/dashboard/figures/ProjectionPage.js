// How the projected profit adds up. Each term opens its rows.
import styled from 'styled-components/native';
import {Button, Page, TitledCard, ValueLine} from '~components/kit';
import {formatDay} from '~domain/calendar/calendar';
import {subtract, ZERO} from '~domain/money/money';
import {useMoney} from '~hooks/useMoney';
import {paint} from '~theme';
import {TermLine} from './TermLine';
import {useFigure, useFigureContext, useProjection} from './useFigures';

const SO_FAR = [
  {
    name: 'revenue',
    label: 'Revenue',
    note: 'Payments received, with their tax',
  },
  {name: 'expenses', label: 'Expenses', cost: true},
  {
    name: 'labor',
    label: 'Labor',
    cost: true,
    note: 'Finished time entries, each at its own rate',
  },
];

// Shown only when there are any.
const DATED_LATER = [
  {name: 'laterRevenue', label: 'Payments dated later this month'},
  {name: 'laterExpenses', label: 'Expenses dated later this month', cost: true},
  {name: 'laterLabor', label: 'Labor dated later this month', cost: true},
];

const TO_COME = [
  {name: 'unpaid', label: 'Unpaid invoices', note: 'Balances of sent invoices'},
  {
    name: 'quoted',
    label: 'Booked work',
    note: 'Quotes of scheduled and started jobs with no invoice',
  },
  {
    name: 'futureLabor',
    label: 'Labor to come',
    cost: true,
    note: "Those jobs' future visits, at today's rate",
  },
];

const Term = ({name, cost, amount, ...line}) => (
  <TermLine
    {...line}
    amount={cost ? subtract(ZERO, amount) : amount}
    color={cost ? 'accent' : 'primary'}
    place={['Figure', {name}]}
  />
);

const Sum = ({label, amount}) => (
  <Band role="group" aria-label={label}>
    <ValueLine
      strong
      label={label}
      value={useMoney()(amount)}
      color={amount < 0 ? 'danger' : 'text'}
    />
  </Band>
);

export const ProjectionPage = ({navigation}) => {
  const context = useFigureContext();
  const {today} = context;
  const figures = useProjection(context);
  const notYetInvoiced = useFigure('notYetInvoiced', context).total;
  const tax = useFigure('revenueTax', context).total;
  const toCome = [
    ...DATED_LATER.filter(({name}) => figures[name] !== ZERO),
    ...TO_COME,
  ];
  const largest = Math.max(
    ...[...SO_FAR, ...toCome].map(({name}) => Math.abs(figures[name])),
  );
  const draw = term => (
    <Term
      key={term.name}
      amount={figures[term.name]}
      largest={largest}
      {...term}
    />
  );

  return (
    <Page
      title="Projected profit"
      subtitle={formatDay(today, 'MMMM YYYY')}
      maxWidth={640}>
      <TitledCard title="So far this month">
        {SO_FAR.map(draw)}
        <Sum label="Profit" amount={figures.profit} />
      </TitledCard>
      <TitledCard title="Still to come">
        {toCome.map(draw)}
        <Sum label="Projected profit" amount={figures.projectedProfit} />
      </TitledCard>
      <TitledCard title="Worth knowing">
        <Term
          name="revenueTax"
          label="Revenue, of which tax"
          note="Counted above, though you may have to pass it on"
          amount={tax}
        />
        <Term
          name="notYetInvoiced"
          label="Quoted, not yet invoiced"
          note="Not counted above: the rest of part-billed jobs, and finished jobs to be invoiced"
          amount={notYetInvoiced}
        />
      </TitledCard>
      <Button
        variant="outline"
        label="Other periods in Reports"
        onPress={() => navigation.navigate('Reports')}
      />
    </Page>
  );
};

const Band = styled.View`
  padding: 12px;
  border-radius: 10px;
  background-color: ${paint('band')};
`;
