// Reorders and hides the dashboard's cards.
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {
  Button,
  IconButton,
  Row,
  Sheet,
  Stack,
  SwitchRow,
} from '~components/kit';
import {useCards} from './useCards';

export const ArrangeSheet = ({onClose}) => {
  const {all, shown, move, setShown, reset} = useCards();
  return (
    <Sheet
      title="Arrange cards"
      subtitle="For you, on this device"
      onClose={onClose}
      footer={
        <Row align="stretch">
          <Button grow={1} variant="outline" label="Reset" onPress={reset} />
          <Button grow={2} label="Done" onPress={onClose} />
        </Row>
      }>
      <Stack gap={0}>
        {all.map((card, index) => (
          <Row key={card.key} gap={0}>
            <IconButton
              icon={ArrowUp}
              label={`Move ${card.name} up`}
              disabled={index === 0}
              onPress={() => move(index, -1)}
            />
            <IconButton
              icon={ArrowDown}
              label={`Move ${card.name} down`}
              disabled={index === all.length - 1}
              onPress={() => move(index, 1)}
            />
            <Stack grow>
              <SwitchRow
                label={card.name}
                value={shown.includes(card)}
                onChange={value => setShown(card.key, value)}
              />
            </Stack>
          </Row>
        ))}
      </Stack>
    </Sheet>
  );
};
