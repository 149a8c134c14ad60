// Who voided an invoice or altered its payments, when, and for how much.
import {ListRow, TitledCard} from '~components/kit';
import {formatInstant} from '~domain/calendar/calendar';
import {useMoney} from '~hooks/useMoney';
import {useBusiness} from '~hooks/useRecords';

const WORDS = {
  voided: amount => `Voided for ${amount}`,
  payment_deleted: amount => `Payment of ${amount} deleted`,
  payment_moved: (amount, to) =>
    `Payment of ${amount} moved to ${to ?? 'another invoice'}`,
  payment_changed: (amount, to, money) =>
    `Payment of ${amount} changed to ${money(to)}`,
};

export const InvoiceLog = ({log}) => {
  const money = useMoney();
  const {timeZone} = useBusiness();
  return (
    log.length > 0 && (
      <TitledCard title="History" gap={2}>
        {log.map(({event, amount, to, memberName, at}, index) => (
          <ListRow
            key={index}
            title={WORDS[event](money(amount), to, money)}
            subtitle={`${memberName} · ${formatInstant(at, timeZone, 'MMM D, YYYY, h:mm A')}`}
          />
        ))}
      </TitledCard>
    )
  );
};
