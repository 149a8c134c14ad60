// Who voided or wrote off an invoice or altered the money on it, when, and for how much.
import {ListRow, Text, TitledCard} from '~components/kit';
import {formatInstant} from '~domain/calendar/calendar';
import {useLocalWords} from '~hooks/useLocalWords';
import {useMoney} from '~hooks/useMoney';
import {useBusiness} from '~hooks/useRecords';

const WORDS = {
  voided: amount => `Voided for ${amount}`,
  payment_deleted: amount => `Payment of ${amount} deleted`,
  payment_moved: (amount, to) =>
    `Payment of ${amount} moved to ${to ?? 'another invoice'}`,
  payment_changed: (amount, to, money) =>
    `Payment of ${amount} changed to ${money(to)}`,
  refunded: amount => `Refunded ${amount}`,
  refund_changed: (amount, to, money) =>
    `Refund of ${amount} changed${money(to.amount) === amount ? '' : ` to ${money(to.amount)}`}`,
  refund_deleted: amount => `Refund of ${amount} deleted`,
  written_off: amount => `Wrote off ${amount}`,
  write_off_undone: amount => `Write-off of ${amount} undone`,
};

const termsOf = (entry, day) => {
  const {date, stillOwed, reason} = entry.to?.date ? entry.to : entry;
  return [date && `Dated ${day(date)}`, stillOwed && 'Still owed', reason]
    .filter(Boolean)
    .join(' · ');
};

export const InvoiceLog = ({invoice: {log, adjustmentLog}}) => {
  const money = useMoney();
  const {day} = useLocalWords();
  const {timeZone} = useBusiness();
  // A newer server may know events that this app does not.
  const entries = [...log, ...adjustmentLog]
    .filter(({event}) => WORDS[event])
    .sort((a, b) => (a.at > b.at) - (a.at < b.at));
  return (
    entries.length > 0 && (
      <TitledCard title="History" gap={2}>
        {entries.map((entry, index) => {
          const {event, amount, to, memberName, at} = entry;
          const terms = termsOf(entry, day);
          return (
            <ListRow
              key={index}
              title={WORDS[event](money(amount), to, money)}
              subtitle={`${memberName} · ${formatInstant(at, timeZone, 'MMM D, YYYY, h:mm A')}`}>
              {!!terms && <Text variant="small">{terms}</Text>}
            </ListRow>
          );
        })}
      </TitledCard>
    )
  );
};
