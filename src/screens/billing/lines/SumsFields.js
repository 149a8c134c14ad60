// The discount and the tax rate, over the sums that they change.
import {memo} from 'react';
import {Card, DecimalField, FormPart, Row, Stack} from '~components/kit';
import {useTextRoom} from '~hooks/useLayout';
import {useLocalWords} from '~hooks/useLocalWords';
import {TotalBand} from '../TotalBand';
import {ShareField} from './ShareField';

const NAMES = ['discountPct', 'discountAmount', 'taxRatePct'];

const Rates = memo(({customer}) => {
  const discountRoom = useTextRoom(196);
  const taxRoom = useTextRoom(88);
  return (
    <Row wrap gap={12} align="flex-start">
      <ShareField
        of="discount"
        label="Discount"
        style={[discountRoom, WIDER]}
      />
      <Stack style={taxRoom}>
        <DecimalField
          percent
          name="taxRatePct"
          label={`${useLocalWords().tax} rate (%)`}
          hint={customer?.taxExempt && 'This customer is tax exempt.'}
        />
      </Stack>
    </Row>
  );
});

// `bill` is from billOf.
export const SumsFields = ({bill, customer}) => (
  <Card gap={12}>
    <FormPart names={NAMES}>
      <Rates customer={customer} />
    </FormPart>
    <TotalBand invoice={bill} />
  </Card>
);

const WIDER = {flexGrow: 2};
