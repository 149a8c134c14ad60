// Lines inside a card, a list or a sheet.
import {isValidElement, memo} from 'react';
import {StyleSheet, View} from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import styled from 'styled-components/native';
import {useLayout} from '~hooks/useLayout';
import {steadyFrame} from '~hooks/useSteady';
import {showingFailure} from '~utils/notices';
import {Row, Stack, Touch} from './layout';
import {IconTile} from './marks';
import {Icon, Text} from './Text';

// Draws nothing without text, so that an optional fact needs no condition.
export const Fact = memo(({icon, color = 'muted', lines, grow, children}) =>
  children ? (
    <View style={[styles.fact, grow && styles.growing]}>
      <Icon icon={icon} size={15} color={color} style={ON_FIRST_LINE} />
      <Text grow variant="small" color={color} numberOfLines={lines}>
        {children}
      </Text>
    </View>
  ) : null,
);

export const ValueLine = steadyFrame(
  ({label, value, strong, color}) => (
    <Row spread wrap>
      <Text
        style={styles.label}
        variant={strong ? 'subheading' : 'body'}
        color={strong ? 'text' : 'muted'}>
        {label}
      </Text>
      <Text
        variant={strong ? 'subheading' : 'strong'}
        color={color}
        style={styles.value}>
        {value}
      </Text>
    </Row>
  ),
  ['value'],
);

// With large text, `value` goes under the words. It is a text, or an element that holds figures.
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
  const isValueUnder = useLayout().largeText;
  const figure = isValidElement(value)
    ? value
    : value !== undefined && <Text variant="strong">{value}</Text>;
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
        {isValueUnder && figure}
        {children}
      </Stack>
      {!isValueUnder && figure}
      {right}
      {onPress && chevron && (
        <Icon icon={ChevronRight} size={18} color="muted" />
      )}
    </Line>
  );
};

const styles = StyleSheet.create({
  fact: {flexDirection: 'row', alignItems: 'flex-start', gap: 8},
  growing: {flex: 1, minWidth: 0},
  label: {maxWidth: '100%', flexShrink: 1},
  value: {maxWidth: '100%', flexShrink: 1, marginLeft: 'auto'},
});

const ON_FIRST_LINE = {marginTop: 2};

const Line = styled.View`
  min-height: 48px;
  padding: 4px 0;
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;
