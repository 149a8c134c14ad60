// A customer in the list.
import {useContactLine} from '~components/customers/useContactLine';
import {Avatar, Card, Row, Stack, Text, UnsentPill} from '~components/kit';
import {useIsUnsent} from '~hooks/useRecords';
import {useBalanceOwed} from './useBalanceOwed';

export const CustomerTile = ({customer, selected, onPress}) => {
  const contact = useContactLine()(customer);
  const unsent = useIsUnsent(customer.id);
  const {owes, balance, overdue} = useBalanceOwed(customer.id);
  const owing = owes && `Owes ${balance}${overdue ? ' · overdue' : ''}`;

  return (
    <Card {...{selected, onPress}} padding={12}>
      <Row gap={12}>
        <Stack aria-hidden>
          <Avatar name={customer.name} size={40} />
        </Stack>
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
      </Row>
    </Card>
  );
};
