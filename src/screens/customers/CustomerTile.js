// A customer in the list.
import {memo} from 'react';
import {useContactLine} from '~components/customers/useContactLine';
import {Avatar, Card, Stack, Text, UnsentPill} from '~components/kit';
import {useIsUnsent} from '~hooks/useRecords';
import {useBalanceOwed} from './useBalanceOwed';

export const CustomerTile = memo(({record: customer, selected, onOpen}) => {
  const contact = useContactLine()(customer);
  const unsent = useIsUnsent(customer.id);
  const {owes, balance, overdue} = useBalanceOwed(customer.id);
  const late = overdue === balance ? 'overdue' : `${overdue} overdue`;
  const owing = owes && `Owes ${balance}${overdue ? ` · ${late}` : ''}`;

  return (
    <Card
      selected={selected}
      onPress={() => onOpen(customer.id)}
      padding={12}
      gap={12}
      style={ACROSS}>
      <Avatar unspoken name={customer.name} size={40} />
      <Stack grow gap={0}>
        <Text variant="strong" numberOfLines={2}>
          {customer.name}
        </Text>
        {!!contact && (
          <Text variant="small" color="muted" numberOfLines={1}>
            {contact}
          </Text>
        )}
        {owing && (
          <Text variant="label" color={overdue ? 'danger' : 'text'}>
            {owing}
          </Text>
        )}
      </Stack>
      {unsent && <UnsentPill />}
    </Card>
  );
});

const ACROSS = {flexDirection: 'row', alignItems: 'center'};
