// One job's line in the profit table. A phone puts the three parts under the title.
import styled from 'styled-components/native';
import {Card, Row, Stack, Text} from '~components/kit';
import {useLayout} from '~hooks/useLayout';
import {useMoney} from '~hooks/useMoney';
import {useRecord} from '~hooks/useRecords';
import {colorOfProfit} from './ReportFigures';

const PARTS = [
  ['revenue', 'Revenue'],
  ['expenses', 'Expenses'],
  ['labor', 'Labor'],
];

export const JobProfitHeading = () => (
  <Heading>
    <Text grow role="heading" aria-level={2} variant="subheading">
      Profit by job
    </Text>
    {useLayout().columns > 1 &&
      [...PARTS, ['profit', 'Profit']].map(([field, label]) => (
        <Cell key={field} variant="small" color="muted" align="right">
          {label}
        </Cell>
      ))}
  </Heading>
);

export const JobProfitRow = ({line, onPress}) => {
  const money = useMoney();
  const inColumns = useLayout().columns > 1;
  const customer = useRecord('customers', line.customerId);
  const parts = PARTS.map(([field, label]) => [label, money(line[field])]);
  return (
    <Card gap={4} onPress={onPress}>
      <Row align={inColumns ? 'center' : 'flex-start'}>
        <Stack grow gap={0}>
          <Text variant="strong" numberOfLines={2}>
            {line.title}
          </Text>
          {customer && (
            <Text variant="small" color="muted" numberOfLines={1}>
              {customer.name}
            </Text>
          )}
        </Stack>
        {inColumns &&
          parts.map(([label, amount]) => (
            <Cell key={label} align="right">
              {amount}
            </Cell>
          ))}
        <Cell variant="strong" align="right" color={colorOfProfit(line.profit)}>
          {money(line.profit)}
        </Cell>
      </Row>
      {!inColumns && (
        <Row>
          {parts.map(([label, amount]) => (
            <Stack key={label} grow gap={0}>
              <Text variant="caption" color="muted">
                {label}
              </Text>
              <Text variant="small">{amount}</Text>
            </Stack>
          ))}
        </Row>
      )}
    </Card>
  );
};

const Heading = styled(Row)`
  padding: 8px 14px 0;
`;

const Cell = styled(Text)`
  min-width: 104px;
`;
