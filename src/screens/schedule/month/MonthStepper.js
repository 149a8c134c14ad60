// The month's name between its arrows, where a phone has its week strip.
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Icon, IconButton, Row, Text, Touch} from '~components/kit';
import {formatDay} from '~domain/calendar/calendar';
import {steadyButton} from '~hooks/useSteady';

const Arrow = steadyButton(IconButton);

export const MonthStepper = ({month, onTurn, onPick}) => {
  const name = formatDay(month, 'MMMM YYYY');
  return (
    <Row spread>
      <Arrow
        icon={ChevronLeft}
        label="Previous month"
        onPress={() => onTurn(-1)}
      />
      <Touch label={`Choose a date, ${name}`} onPress={onPick} style={NAME}>
        <Text variant="subheading" maxFontSizeMultiplier={1.3}>
          {name}
        </Text>
        <Icon icon={ChevronDown} size={16} color="muted" />
      </Touch>
      <Arrow icon={ChevronRight} label="Next month" onPress={() => onTurn(1)} />
    </Row>
  );
};

const NAME = {flexDirection: 'row', alignItems: 'center', gap: 4};
