// A customer's jobs or invoices, a few at first, with older ones fetched behind them.
import {useState} from 'react';
import {Button, Text, TitledCard} from '~components/kit';
import {OlderRecords} from '~components/records/OlderRecords';
import {useCustomerHistory} from './useCustomerHistory';

const FIRST_ROWS = 5;
const MORE_ROWS = 25;

export const HistoryCard = ({
  kind,
  customer,
  keeps,
  order,
  renderRow,
  ...card
}) => {
  const {records: all, older} = useCustomerHistory(kind, customer);
  const records = keeps ? all.filter(keeps) : all;
  const [rows, setRows] = useState(FIRST_ROWS);
  return (
    <TitledCard {...card}>
      {order(records).slice(0, rows).map(renderRow)}
      {!records.length && !older?.loading && !older?.error && (
        <Text color="muted">{`No ${kind} yet.`}</Text>
      )}
      {records.length > rows ? (
        <Button
          variant="link"
          label={`Show more ${kind}`}
          onPress={() => setRows(rows + MORE_ROWS)}
        />
      ) : (
        older && <OlderRecords {...{kind, older}} />
      )}
    </TitledCard>
  );
};
