// Existing customers, offered under what is being typed.
import {Card, ListRow, Text} from '~components/kit';
import {useContactLine} from './useContactLine';

const MOST_SHOWN = 3;

// `atLeast` is for those that no more typing could tell apart.
export const CustomerMatches = ({title, customers, atLeast = 0, onChoose}) => {
  const contactLine = useContactLine();
  const shown = customers.slice(0, Math.max(MOST_SHOWN, atLeast));
  const hidden = customers.length - shown.length;
  return (
    customers.length > 0 && (
      <Card label={title} fill="band" gap={0} padding={12}>
        <Text variant="label">{title}</Text>
        {shown.map(customer => (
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
