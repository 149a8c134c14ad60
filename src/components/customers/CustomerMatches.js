// Existing customers, offered under what is being typed.
import {Card, ListRow, Text} from '~components/kit';
import {useContactLine} from './useContactLine';

const MOST_SHOWN = 3;

export const CustomerMatches = ({title, customers, onChoose}) => {
  const contactLine = useContactLine();
  const hidden = customers.length - MOST_SHOWN;
  return (
    customers.length > 0 && (
      <Card label={title} fill="band" gap={0} padding={12}>
        <Text variant="label">{title}</Text>
        {customers.slice(0, MOST_SHOWN).map(customer => (
          <ListRow
            key={customer.id}
            title={customer.name}
            subtitle={contactLine(customer)}
            onPress={() => onChoose(customer)}
          />
        ))}
        {hidden > 0 && (
          <Text variant="small" color="muted">
            {hidden} more. Keep typing to narrow it down.
          </Text>
        )}
      </Card>
    )
  );
};
