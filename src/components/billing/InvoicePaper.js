// The invoice as the customer will see it.
import styled from 'styled-components/native';
import {Card, Divider, Row, Stack, Text, Touch} from '~components/kit';
import {formatDay} from '~domain/calendar';
import {
  businessDetailsOf,
  customerDetailsOf,
  howToPay,
} from '~domain/invoiceWording';
import {useMoney} from '~hooks/useMoney';
import {paint} from '~theme';
import {InvoicePill} from './InvoicePill';
import {TotalBand} from './TotalBand';

const Block = ({label, title, detail, onPress}) => {
  const Frame = onPress ? Touch : Stack;
  return (
    <Frame onPress={onPress} style={[BLOCK, !!detail && ROOMY]}>
      <Text variant="tag" color="muted">
        {label}
      </Text>
      {!!title && <Text variant="strong">{title}</Text>}
      {!!detail && (
        <Text variant="small" color={title ? 'muted' : 'text'}>
          {detail}
        </Text>
      )}
    </Frame>
  );
};

export const InvoicePaper = ({
  invoice,
  parties,
  payments,
  onOpenCustomer,
  onOpenJob,
}) => {
  const money = useMoney();
  const {business, customer, job} = parties;
  const instructions = howToPay(invoice, parties);
  return (
    <Card label="Invoice" padding={16} gap={12}>
      <Stack gap={0}>
        <Row align="flex-start">
          <Text grow variant="heading">
            {business.name}
          </Text>
          <InvoicePill invoice={invoice} />
        </Row>
        <Text variant="small" color="muted">
          {businessDetailsOf(parties)}
        </Text>
      </Stack>
      <OrangeRule />
      <Row wrap gap={12} align="flex-start">
        <Block
          label="Bill to"
          title={customer.name}
          detail={customerDetailsOf(parties)}
          onPress={onOpenCustomer}
        />
        <Block
          label="Job"
          title={job.title}
          detail={job.address}
          onPress={onOpenJob}
        />
      </Row>
      <Row wrap gap={12} align="flex-start">
        <Block
          label="Issued"
          title={invoice.issueDate ? formatDay(invoice.issueDate) : 'When sent'}
        />
        <Block label="Due" title={formatDay(invoice.dueDate)} />
      </Row>
      <LineBox>
        {invoice.lines.map((line, index) => (
          <Stack key={line.id} gap={0}>
            {index > 0 && <Divider />}
            <Stack gap={0} style={LINE}>
              <Text variant="medium">{line.description}</Text>
              <Row spread wrap>
                <Text variant="small" color="muted">
                  {line.qty} × {money(line.unitPrice, {places: 4})}
                </Text>
                <Text variant="strong">{money(line.lineTotal)}</Text>
              </Row>
            </Stack>
          </Stack>
        ))}
      </LineBox>
      <TotalBand invoice={invoice} payments={payments} />
      {!!invoice.notes && (
        <Row>
          <Block label="Notes" detail={invoice.notes} />
        </Row>
      )}
      {!!instructions && (
        <Row>
          <Block label="How to pay" detail={instructions} />
        </Row>
      )}
    </Card>
  );
};

const BLOCK = {
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: 130,
  minHeight: 44,
  gap: 0,
};
const LINE = {paddingHorizontal: 12, paddingVertical: 10};
const ROOMY = {flexBasis: 220};

const OrangeRule = styled.View`
  height: 2px;
  background-color: ${paint('accent')};
`;

const LineBox = styled.View`
  border: 1px solid ${paint('border')};
  border-radius: 10px;
`;
