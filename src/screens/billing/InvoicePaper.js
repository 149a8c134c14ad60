// The invoice as the customer will see it.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import styled from 'styled-components/native';
import {InvoicePill} from '~components/billing/InvoicePill';
import {Card, Divider, Icon, Row, Stack, Text, Touch} from '~components/kit';
import {
  businessDetailsOf,
  customerDetailsOf,
  dateWordsOf,
  howToPay,
  replacementNoteOf,
} from '~domain/billing/invoiceWording';
import {useMoney} from '~hooks/useMoney';
import {paint} from '~theme';
import {TotalBand} from './TotalBand';

// The device's way, like the price beside it: 1.125 is over a thousand in German.
const QUANTITY = new Intl.NumberFormat(undefined, {maximumFractionDigits: 4});

const Block = ({label, title, detail, onPress}) => {
  const Frame = onPress ? Touch : Stack;
  return (
    <Frame onPress={onPress} style={[BLOCK, !!detail && ROOMY]}>
      <Row gap={2}>
        <Text variant="tag" color="muted">
          {label}
        </Text>
        {onPress && <Icon icon={ChevronRight} size={14} color="muted" />}
      </Row>
      {!!title && <Text variant="strong">{title}</Text>}
      {!!detail && (
        <Text variant="small" color={title ? 'muted' : 'text'}>
          {detail}
        </Text>
      )}
    </Frame>
  );
};

export const InvoicePaper = ({records, onOpenCustomer, onOpenJob}) => {
  const money = useMoney();
  const {invoice, parties, payments} = records;
  const {business, customer, job} = parties;
  const {issued, due} = dateWordsOf(records);
  const notes = [
    ['Correction', replacementNoteOf(invoice)],
    ['How to pay', howToPay(invoice, parties)],
    ['Notes', invoice.notes],
  ].filter(([, text]) => text);
  return (
    <Card label="Invoice" padding={16} gap={12}>
      <Stack gap={0}>
        <Text variant="subheading">{business.name}</Text>
        <Row align="flex-end">
          <Text grow variant="small" color="muted">
            {businessDetailsOf(parties)}
          </Text>
          <InvoicePill invoice={invoice} />
        </Row>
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
        <Block label="Issued" title={issued} />
        <Block label="Due" title={due} />
      </Row>
      <LineBox>
        {invoice.lines.map((line, index) => (
          <Stack key={line.id} gap={0}>
            {index > 0 && <Divider />}
            <Stack gap={0} style={LINE}>
              <Text variant="medium">{line.description}</Text>
              <Row spread wrap>
                <Text variant="small" color="muted">
                  {QUANTITY.format(line.qty)} ×{' '}
                  {money(line.unitPrice, {places: 4})}
                </Text>
                <Text variant="strong">{money(line.lineTotal)}</Text>
              </Row>
            </Stack>
          </Stack>
        ))}
      </LineBox>
      <TotalBand invoice={invoice} payments={payments} />
      {notes.map(([label, text]) => (
        <Row key={label}>
          <Block label={label} detail={text} />
        </Row>
      ))}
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
