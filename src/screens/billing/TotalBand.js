// The sums under an invoice's lines.
import {StyleSheet, View} from 'react-native';
import {ValueLine} from '~components/kit';
import {sumRowsOf} from '~domain/billing/invoiceWording';
import {adjustmentRowsOf} from '~domain/billing/invoicing';
import {sumField} from '~domain/money/money';
import {useLocalWords} from '~hooks/useLocalWords';
import {useMoney} from '~hooks/useMoney';
import {useLook} from '~theme';

export const TotalBand = ({invoice, payments = []}) => {
  const money = useMoney();
  const backgroundColor = useLook().colors.band;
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
    <View role="group" aria-label="Totals" style={styles.whole}>
      <View style={styles.sums}>
        {sumRowsOf(invoice, words).map(({label, amount}) => (
          <ValueLine key={label} label={label} value={money(amount)} />
        ))}
        {sent && <ValueLine label="Total" value={money(total)} />}
        {deductions.map(({label, amount}) => (
          <ValueLine key={label} label={label} value={money(amount)} />
        ))}
      </View>
      <View style={[styles.band, {backgroundColor}]}>
        <ValueLine
          strong
          label={sent ? 'Balance due' : 'Total'}
          value={money(sent ? balance : total)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  whole: {gap: 6},
  sums: {gap: 6, paddingHorizontal: 12},
  band: {padding: 12, borderRadius: 10},
});
