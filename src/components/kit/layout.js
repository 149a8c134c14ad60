// Spacing and touch, which everything else is built from.
import {memo} from 'react';
import {Pressable, View} from 'react-native';
import styled from 'styled-components/native';
import {paint, sharedStyle} from '~theme';
import {noteTouch} from './TapShield';

export const Stack = ({gap = 12, grow, align, style, ...rest}) => (
  <View {...rest} style={[spacing(gap, align, grow), style]} />
);

export const Row = ({
  gap = 8,
  grow,
  align = 'center',
  spread,
  wrap,
  style,
  ...rest
}) => (
  <View
    {...rest}
    style={[across(spread, wrap), spacing(gap, align, grow), style]}
  />
);

export const Touch = ({label, disabled, style, ...rest}) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    onPressIn={noteTouch}
    {...rest}
    style={({pressed}) => [style, pressed && PRESSED, disabled && DISABLED]}
  />
);

export const Divider = memo(styled.View`
  height: 1px;
  background-color: ${paint('border')};
`);

const spacing = sharedStyle((gap, alignItems, grow) => ({
  gap,
  alignItems,
  ...(grow && {flex: 1, minWidth: 0}),
}));

const across = sharedStyle((spread, wrap) => ({
  flexDirection: 'row',
  ...(spread && {justifyContent: 'space-between'}),
  ...(wrap && {flexWrap: 'wrap'}),
}));

const PRESSED = {opacity: 0.65};
const DISABLED = {opacity: 0.5};
