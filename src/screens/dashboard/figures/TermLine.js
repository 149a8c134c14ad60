// One amount within a sum, which opens its rows at `place`. With `largest` it has a bar.
import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import styled from 'styled-components/native';
import {
  Icon,
  ProgressBar,
  Stack,
  Text,
  Touch,
  ValueLine,
} from '~components/kit';
import {useMoney} from '~hooks/useMoney';
import {paint} from '~theme';

export const TermLine = ({label, note, amount, largest, color, place}) => {
  const navigation = useNavigation();
  const value = useMoney()(amount);
  return (
    <Line
      label={[label, value, note].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate(...place)}>
      <Stack grow gap={4}>
        <ValueLine label={label} value={value} />
        {largest > 0 && (
          <ProgressBar
            label={label}
            value={Math.abs(amount) / largest}
            color={color}
            height={6}
          />
        )}
        {!!note && (
          <Text variant="caption" color="muted">
            {note}
          </Text>
        )}
      </Stack>
      <Icon icon={ChevronRight} size={16} color="muted" />
    </Line>
  );
};

const Line = styled(Touch)`
  min-height: 44px;
  padding-top: 6px;
  border-top-width: 1px;
  border-top-color: ${paint('border')};
  flex-direction: row;
  align-items: center;
  gap: 6px;
`;
