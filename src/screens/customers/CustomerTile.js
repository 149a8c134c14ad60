// A customer in the list.
import {memo} from 'react';
import {useContactLine} from '~components/customers/useContactLine';
import {Avatar, Card, Stack, Text, UnsentPill} from '~components/kit';
import {useIsUnsent} from '~hooks/useRecords';
import {steadyFrame, useSteady} from '~hooks/useSteady';
import {useBalanceOwed} from './useBalanceOwed';

const Owing = ({balance, overdue}) => {
  const late = overdue === balance ? 'overdue' : `${overdue} overdue`;
  return (
    <Text variant="label" color={overdue ? 'danger' : 'text'}>
      {`Owes ${balance}${overdue ? ` · ${late}` : ''}`}
    </Text>
  );
};

// An empty slot would change the row's shape, and so draw its whole frame again.
const OWES_NOTHING = <></>;

const Frame = steadyFrame(
  ({avatar, name, contact, owing, unsent, ...card}) => (
    <Card padding={12} gap={12} style={ACROSS} {...card}>
      {avatar}
      <Stack grow gap={0}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        {!!contact && (
          <Text variant="small" color="muted" numberOfLines={1}>
            {contact}
          </Text>
        )}
        {owing}
      </Stack>
      {unsent && <UnsentPill />}
    </Card>
  ),
  ['avatar', 'name', 'contact', 'owing'],
);

export const CustomerTile = memo(({record: customer, selected, onOpen}) => {
  const {id, name} = customer;
  const {owes, balance, overdue} = useBalanceOwed(id);
  return (
    <Frame
      avatar={<Avatar unspoken name={name} size={40} />}
      name={name}
      contact={useContactLine()(customer)}
      owing={owes ? <Owing {...{balance, overdue}} /> : OWES_NOTHING}
      unsent={useIsUnsent(id)}
      selected={selected}
      onPress={useSteady(() => onOpen(id))}
    />
  );
});

const ACROSS = {flexDirection: 'row', alignItems: 'center'};
