// Lines inside a card, a list or a sheet.
import {memo} from 'react';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import styled from 'styled-components/native';
import {showingFailure} from '~utils/notices';
import {Row, Stack, Touch} from './layout';
import {IconTile} from './marks';
import {Icon, Text} from './Text';

// Draws nothing without text, so that an optional fact needs no condition.
export const Fact = memo(({icon, color = 'muted', lines, children}) =>
  children ? (
    <Row align="flex-start">
      <FactIcon>
        <Icon icon={icon} size={15} color={color} />
      </FactIcon>
      <Text grow variant="small" color={color} numberOfLines={lines}>
        {children}
      </Text>
    </Row>
  ) : null,
);

export const ValueLine = memo(({label, value, strong, color}) => (
  <Row spread wrap>
    <Shrinking
      variant={strong ? 'subheading' : 'body'}
      color={strong ? 'text' : 'muted'}>
      {label}
    </Shrinking>
    <Shrinking
      variant={strong ? 'subheading' : 'strong'}
      color={color}
      style={AT_THE_END}>
      {value}
    </Shrinking>
  </Row>
));

export const ListRow = ({
  title,
  subtitle,
  icon,
  left,
  right,
  value,
  danger,
  onPress,
  chevron = !right,
  children,
  ...rest
}) => {
  const press = onPress && {as: Touch, onPress: () => showingFailure(onPress)};
  return (
    <Line {...press} {...rest}>
      {left}
      {icon && <IconTile icon={icon} tone={danger ? 'danger' : undefined} />}
      <Stack grow gap={0}>
        <Text variant="strong" color={danger ? 'danger' : 'text'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
        {children}
      </Stack>
      {value !== undefined && <Text variant="strong">{value}</Text>}
      {right}
      {onPress && chevron && (
        <Icon icon={ChevronRight} size={18} color="muted" />
      )}
    </Line>
  );
};

const FactIcon = styled.View`
  padding-top: 2px;
`;

const AT_THE_END = {marginLeft: 'auto'};

const Shrinking = styled(Text)`
  max-width: 100%;
  flex-shrink: 1;
`;

const Line = styled.View`
  min-height: 48px;
  padding: 4px 0;
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;
