// The sums under an invoice's lines.
import styled from 'styled-components/native';
import {Stack, ValueLine} from '~components/kit';
import {taxLabelOf} from '~domain/invoiceWording';
import {subtract} from '~domain/money';
import {useMoney} from '~hooks/useMoney';
import {paint} from '~theme';

export const TotalBand = ({invoice}) => {
  const money = useMoney();
  const {status, subtotal, tax, total, balance} = invoice;
  const sent = !!status && status !== 'draft';
  return (
    <Stack gap={6} role="group" aria-label="Totals">
      <Sums gap={6}>
        <ValueLine label="Subtotal" value={money(subtotal)} />
        <ValueLine label={taxLabelOf(invoice)} value={money(tax)} />
        {sent && <ValueLine label="Total" value={money(total)} />}
        {(status === 'partially_paid' || status === 'paid') && (
          <ValueLine label="Payments" value={money(subtract(balance, total))} />
        )}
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
