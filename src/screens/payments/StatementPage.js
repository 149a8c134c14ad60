// A customer's statement for a period, to look over, share or email.
import {useMemo, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {
  Button,
  Card,
  Divider,
  ListRow,
  Stack,
  Text,
  TitledCard,
  ValueLine,
} from '~components/kit';
import {MissingRecord} from '~components/records/MissingRecord';
import {isPositive, ZERO} from '~domain/money/money';
import {statementPaper} from '~domain/paper/statementPaper';
import {statementOf} from '~domain/payments/statement';
import {
  balanceLabelOf,
  entryWordsOf,
  heldNoteOf,
  periodWordsOf,
  statementSumsOf,
} from '~domain/payments/statementWording';
import {useLocalWords} from '~hooks/useLocalWords';
import {useMoney} from '~hooks/useMoney';
import {useToday} from '~hooks/useNow';
import {useBusiness, useRecord} from '~hooks/useRecords';
import {actionStep} from '~utils/steps';
import {MissingHistory} from './MissingHistory';
import {PaperPage} from './PaperPage';
import {periodFault, recentPeriod, StatementPeriod} from './StatementPeriod';
import {useCustomerMoney} from './useCustomerMoney';

const ROWS_AT_ONCE = 30;

const Sums = ({statement, words}) => {
  const {money} = words;
  const held = heldNoteOf(statement, words);
  return (
    <Card label="Totals" gap={6}>
      {statementSumsOf(statement).map(({label, amount}) => (
        <ValueLine key={label} label={label} value={money(amount)} />
      ))}
      <Divider />
      <ValueLine
        strong
        label={balanceLabelOf(statement, words)}
        value={money(statement.balance)}
      />
      {isPositive(statement.overdue) && (
        <ValueLine
          label="Of which overdue"
          value={money(statement.overdue)}
          color="danger"
        />
      )}
      {held && (
        <Text variant="small" color="muted">
          {held}
        </Text>
      )}
    </Card>
  );
};

const Entries = ({entries, words}) => {
  const navigation = useNavigation();
  const [shown, setShown] = useState(ROWS_AT_ONCE);
  return (
    <TitledCard title="Activity" gap={4}>
      {!entries.length && (
        <Text color="muted">Nothing was invoiced or paid in these days.</Text>
      )}
      {entries.slice(0, shown).map((entry, index) => {
        const [title, remark] = entryWordsOf(entry, words);
        return (
          <ListRow
            key={index}
            title={title}
            subtitle={[words.day(entry.day), remark]
              .filter(Boolean)
              .join(' · ')}
            chevron={false}
            value={
              <Stack gap={0} align="flex-end">
                {entry.change !== ZERO && (
                  <Text variant="strong">{words.money(entry.change)}</Text>
                )}
                <Text variant="small" color="muted">
                  {words.money(entry.balance)}
                </Text>
              </Stack>
            }
            onPress={() =>
              navigation.navigate('Invoice', {id: entry.invoice.id})
            }
          />
        );
      })}
      {entries.length > shown && (
        <Button
          variant="link"
          label={`Show more, of ${entries.length}`}
          onPress={() => setShown(shown + ROWS_AT_ONCE)}
        />
      )}
    </TitledCard>
  );
};

const Statement = ({customer}) => {
  const business = useBusiness();
  const today = useToday();
  const words = {...useLocalWords(), money: useMoney()};
  const [period, setPeriod] = useState(() => recentPeriod(today));
  const isValid = !periodFault(period);
  const {invoices, payments, refunds, missing} = useCustomerMoney(
    customer,
    isValid ? period.from : today,
  );
  const isWhole = isValid && !missing;
  const statement = useMemo(
    () =>
      isWhole &&
      statementOf({business, invoices, payments, refunds}, period, today),
    [isWhole, business, invoices, payments, refunds, period, today],
  );

  return (
    <PaperPage
      title="Statement"
      about={isValid && periodWordsOf(period, words)}
      customer={customer}
      mailed={{id: customer.id, delivery: customer.statementDelivery}}
      paperOf={
        statement && (() => statementPaper(statement, {business, customer}))
      }
      stepOf={
        isValid &&
        (mail =>
          actionStep('customers.emailStatement', customer.id, {
            ...mail,
            ...period,
          }))
      }>
      <StatementPeriod period={period} onChange={setPeriod} />
      {missing && (
        <MissingHistory
          {...missing}
          message="Days this far back need a connection. You can still email this statement, or choose the last 90 days."
        />
      )}
      {statement && (
        <>
          <Sums {...{statement, words}} />
          <Entries entries={statement.entries} words={words} />
        </>
      )}
    </PaperPage>
  );
};

export const StatementPage = ({route: {params}}) => {
  const customer = useRecord('customers', params.id);
  return customer ? (
    <Statement key={customer.id} customer={customer} />
  ) : (
    <MissingRecord title="Statement" />
  );
};
