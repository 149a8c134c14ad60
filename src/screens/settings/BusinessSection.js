// The business's details at a glance.
import {useNavigation} from '@react-navigation/native';
import {TitledCard, ValueLine} from '~components/kit';
import {formatInvoiceNumber} from '~domain/billing/invoicing';
import {useAccount} from '~hooks/useAccount';
import {useLocalWords} from '~hooks/useLocalWords';
import {useMoney} from '~hooks/useMoney';
import {countOf} from '~utils/countOf';

// Shown for what an invoice is poorer without.
const NOT_SET = 'Not set';

export const BusinessSection = () => {
  const navigation = useNavigation();
  const {business, canChange} = useAccount();
  const money = useMoney();
  const {tax, taxNumber} = useLocalWords();
  const {paymentTermsDays} = business;
  const details = {
    Name: business.name,
    Phone: business.phone,
    Address: business.address || NOT_SET,
    [taxNumber]: business.taxNumber,
    [`${tax} rate`]: `${Number(business.taxRatePct)}%`,
    'Labor cost': `${money(business.laborCostPerHour)} an hour`,
    'You charge':
      business.chargePerHour && `${money(business.chargePerHour)} an hour`,
    'Invoices are due': paymentTermsDays
      ? `in ${countOf(paymentTermsDays, 'day')}`
      : 'on receipt',
    'Payment instructions': business.paymentInstructions || NOT_SET,
    'Next invoice': formatInvoiceNumber(business.nextInvoiceNumber),
    'Time zone': business.timeZone.replaceAll('_', ' '),
    Currency: business.currency,
  };
  return (
    <TitledCard
      title="Business details"
      link={
        canChange('manageBusiness') && {
          label: 'Edit',
          onPress: () => navigation.navigate('BusinessDetails'),
        }
      }>
      {Object.entries(details)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <ValueLine key={label} label={label} value={value} />
        ))}
    </TitledCard>
  );
};
