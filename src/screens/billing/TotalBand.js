// The sums under an invoice's lines.
import styled from 'styled-components/native';
import {Stack, ValueLine} from '~components/kit';
import {sumRowsOf} from '~domain/billing/invoiceWording';
import {adjustmentRowsOf} from '~domain/billing/invoicing';
import {sumField} from '~domain/money/money';
import {useLocalWords} from '~hooks/useLocalWords';
import {useMoney} from '~hooks/useMoney';
import {paint} from '~theme';

export const TotalBand = ({invoice, payments = []}) => {
  const money = useMoney();
  const words = useLocalWords(invoice.frozen);
  const {status, total, balance} = invoice;
  // A quote has no balance.
  const sent = !!balance && status !== 'draft';
  const deductions = [
    payments.length > 0 && {
      label: 'Payments',
      amount: `-${sumField(payments, 'amount')}`,
    },
    ...adjustmentRowsOf(invoice, payments),
  ].filter(Boolean);
  return (
    <Stack gap={6} role="group" aria-label="Totals">
      <Sums gap={6}>
        {sumRowsOf(invoice, words).map(({label, amount}) => (
          <ValueLine key={label} label={label} value={money(amount)} />
        ))}
        {sent && <ValueLine label="Total" value={money(total)} />}
        {deductions.map(({label, amount}) => (
          <ValueLine key={label} label={label} value={money(amount)} />
        ))}
      </Sums>
      <Band>
        <ValueLine
          strong
          label={sent ? 'Balance due' : 'Total'}
          value={money(sent ? balance : total)}
        />
      </Band>
    </Stack>
  );
};

const Sums = styled(Stack)`
  padding: 0 12px;
`;

const Band = styled.View`
  padding: 12px;
  border-radius: 10px;
  background-color: ${paint('band')};
`;
