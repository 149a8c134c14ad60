// An invoice or a quote as the customer will see it.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import styled from 'styled-components/native';
import {Card, Divider, Icon, Row, Stack, Text, Touch} from '~components/kit';
import {Logo} from '~components/paper/Logo';
import {
  businessDetailsOf,
  customerDetailsOf,
  untaxedNoteOf,
} from '~domain/billing/invoiceWording';
import {useMoney} from '~hooks/useMoney';
import {paint} from '~theme';
import {quantityWordsOf} from './lines/quantityWords';
import {TotalBand} from './TotalBand';

const hasText = ([, text]) => !!text;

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

// `dates` and `notes` are `[[label, text]]`. Those with no text are left out.
export const BillPaper = ({
  label,
  heading = label,
  addressee,
  bill,
  parties,
  payments,
  pill,
  dates,
  notes,
  onOpenCustomer,
  onOpenJob,
}) => {
  const money = useMoney();
  const {business, customer, job} = parties;
  return (
    <Card label={label} padding={16} gap={12}>
      <Logo id={business.logoId} />
      <Stack gap={0}>
        <Row align="flex-start">
          <Text grow variant="subheading">
            {business.name}
          </Text>
          {heading !== label && (
            <Text variant="tag" color="muted">
              {heading}
            </Text>
          )}
        </Row>
        <Row align="flex-end">
          <Text grow variant="small" color="muted">
            {businessDetailsOf(parties)}
          </Text>
          {pill}
        </Row>
      </Stack>
      <OrangeRule />
      <Row wrap gap={12} align="flex-start">
        <Block
          label={addressee}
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
        {dates.filter(hasText).map(([name, text]) => (
          <Block key={name} label={name} title={text} />
        ))}
      </Row>
      <LineBox>
        {bill.lines.map((line, index) => (
          <Stack key={line.id} gap={0}>
            {index > 0 && <Divider />}
            <Stack gap={0} style={LINE}>
              <Text variant="medium">{line.description}</Text>
              <Row spread wrap>
                <Text variant="small" color="muted">
                  {quantityWordsOf(line, money, untaxedNoteOf(line, bill))}
                </Text>
                <Text variant="strong">{money(line.lineTotal)}</Text>
              </Row>
            </Stack>
          </Stack>
        ))}
      </LineBox>
      <TotalBand invoice={bill} payments={payments} />
      {notes.filter(hasText).map(([name, text]) => (
        <Row key={name}>
          <Block label={name} detail={text} />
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
