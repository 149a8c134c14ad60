// The table of profit by job. Where its columns do not fit, a line's parts go under its title.
import styled from 'styled-components/native';
import {Card, Chips, Row, Stack, Text} from '~components/kit';
import {useLayout} from '~hooks/useLayout';
import {useMoney} from '~hooks/useMoney';
import {useRecord} from '~hooks/useRecords';
import {JOB_ORDERS} from './asShown';
import {colorOfProfit} from './ReportFigures';

const PARTS = [
  ['revenue', 'Revenue'],
  ['expenses', 'Expenses'],
  ['labor', 'Labor'],
];
const COLUMNS = [...PARTS, ['profit', 'Profit']];

const DIGIT_WIDTH = 9;
const FEWEST_DIGITS = 10;
const TITLE_WIDTH = 150;
// The side rail, and the padding of the page and the card.
const MARGINS = 190;

// Every column is as wide as the table's longest amount, so that none is split in two.
export const useJobTable = report => {
  const money = useMoney();
  const {width, fontScale} = useLayout();
  const largest = [report, ...report.jobs]
    .flatMap(line => COLUMNS.map(([field]) => Math.abs(line[field])))
    .reduce((most, amount) => Math.max(most, amount));
  const digits = Math.max(FEWEST_DIGITS, money(-largest).length);
  const cellWidth = digits * DIGIT_WIDTH * fontScale;
  const titleWidth = TITLE_WIDTH * fontScale;
  return {
    titleWidth,
    cell: {width: cellWidth},
    inColumns: MARGINS + titleWidth + COLUMNS.length * cellWidth <= width,
  };
};

const ORDERS = Object.entries(JOB_ORDERS).map(([value, {label}]) => ({
  value,
  label,
}));

// With no `onOrder` there is nothing to sort.
export const JobProfitHeading = ({
  table: {inColumns, cell},
  order,
  onOrder,
}) => (
  <Stack gap={2}>
    <Heading>
      <Text role="heading" aria-level={2} variant="subheading">
        Profit by job
      </Text>
    </Heading>
    {onOrder && (
      <Chips
        label="Sort by"
        options={ORDERS}
        value={order}
        onChange={onOrder}
      />
    )}
    {inColumns && (
      <Heading>
        <Text grow variant="small" color="muted">
          Job
        </Text>
        {COLUMNS.map(([field, label]) => (
          <Text
            key={field}
            variant="small"
            color="muted"
            align="right"
            style={cell}>
            {label}
          </Text>
        ))}
      </Heading>
    )}
  </Stack>
);

export const JobProfitRow = ({
  line,
  table: {inColumns, cell, titleWidth},
  ...card
}) => {
  const money = useMoney();
  const customer = useRecord('customers', line.customerId);
  return (
    <Card gap={4} {...card}>
      <Row wrap={!inColumns} align={inColumns ? 'center' : 'flex-start'}>
        <Titles gap={0} style={{flexBasis: titleWidth}}>
          <Text variant="strong">{line.title}</Text>
          {customer && (
            <Text variant="small" color="muted">
              {customer.name}
            </Text>
          )}
        </Titles>
        {inColumns &&
          PARTS.map(([field]) => (
            <Text key={field} align="right" style={cell}>
              {money(line[field])}
            </Text>
          ))}
        <Text
          variant="strong"
          align="right"
          color={colorOfProfit(line.profit)}
          style={inColumns && cell}>
          {money(line.profit)}
        </Text>
      </Row>
      {!inColumns && (
        <Row wrap>
          {PARTS.map(([field, label]) => (
            <Part key={field}>
              <Text variant="caption" color="muted">
                {label}
              </Text>
              <Text variant="small">{money(line[field])}</Text>
            </Part>
          ))}
        </Row>
      )}
    </Card>
  );
};

const Heading = styled(Row)`
  padding: 8px 14px 0;
`;

const Titles = styled(Stack)`
  flex-grow: 1;
  flex-shrink: 1;
`;

const Part = styled.View`
  min-width: 31%;
`;
