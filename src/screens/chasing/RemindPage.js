// Emails those who are late: one mail a customer, about their ticked invoices.
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import {
  BlankState,
  Button,
  FormPage,
  HeaderButton,
  List,
  Page,
  Row,
  showToast,
  Text,
  TextField,
} from '~components/kit';
import {outstandingOf} from '~domain/billing/invoicing';
import {MAIL_INPUTS} from '~domain/paper/mailInputs';
import {USUAL_MESSAGE} from '~domain/reminders/overdue';
import {recordOf} from '~domain/schemas/fields';
import {useMoney} from '~hooks/useMoney';
import {useSave} from '~hooks/useSave';
import {countOf} from '~utils/countOf';
import {actionStep} from '~utils/steps';
import {DebtorCard} from './DebtorCard';
import {useDebtors} from './useDebtors';

const SCHEMA = recordOf({message: MAIL_INPUTS.message.schema});

const Heading = ({debtors, tick}) => {
  const open = debtors.flatMap(debtor => debtor.open);
  const isAll = debtors.every(each => each.ticked.length === each.open.length);
  return (
    <>
      <TextField
        multiline
        name="message"
        label="Message"
        hint="Each email lists that customer's invoices under this, with their PDFs and how to pay."
      />
      <Row>
        <Text grow role="heading" aria-level={2} variant="subheading">
          Overdue
        </Text>
        {open.length > 1 && (
          <Button
            variant="link"
            label={isAll ? 'Untick all' : 'Tick all'}
            onPress={() => tick(open, !isAll)}
          />
        )}
      </Row>
    </>
  );
};

export const RemindPage = ({route, navigation}) => {
  const {debtors, tick} = useDebtors(route.params?.invoiceId);
  const save = useSave();
  const money = useMoney();
  const chosen = debtors.filter(({ticked}) => ticked.length > 0);
  const invoices = chosen.flatMap(({ticked}) => ticked);
  const rules = (
    <HeaderButton
      icon={Clock}
      label="Automatic reminders"
      onPress={() => navigation.navigate('Automatic')}
    />
  );
  if (!debtors.length) {
    return (
      <Page title="Remind" actions={rules}>
        <BlankState
          icon={CircleCheck}
          title="Nothing is overdue"
          action={{
            label: 'Go back',
            variant: 'outline',
            onPress: navigation.goBack,
          }}
        />
      </Page>
    );
  }

  // A write each, so that one customer's refusal holds up nobody else's.
  const send = async ({message}) => {
    if (!chosen.length) {
      throw new Error('No invoice is ticked, so there is nobody to remind.');
    }
    for (const {id, ticked} of chosen) {
      const invoiceIds = ticked.map(invoice => invoice.id);
      await save(actionStep('customers.remind', id, {invoiceIds, message}));
    }
    const unreached = debtors.filter(({customer}) => !customer.email).length;
    navigation.goBack();
    showToast(
      `Reminding ${countOf(chosen.length, 'customer')}${unreached ? `. No email address for ${unreached} more` : ''}`,
    );
  };

  return (
    <FormPage
      scroll={false}
      title="Remind"
      subtitle={`${countOf(invoices.length, 'invoice')} ticked · ${money(outstandingOf(invoices))}`}
      actions={rules}
      initialValues={{message: USUAL_MESSAGE}}
      schema={SCHEMA}
      submitLabel={
        chosen.length ? `Email ${countOf(chosen.length, 'customer')}` : 'Email'
      }
      onSubmit={send}>
      <List
        data={debtors}
        header={<Heading {...{debtors, tick}} />}
        renderRow={debtor => <DebtorCard {...debtor} tick={tick} />}
      />
    </FormPage>
  );
};
