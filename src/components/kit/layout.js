// Spacing and touch, which everything else is built from.
import {Pressable, View} from 'react-native';
import styled from 'styled-components/native';
import {paint} from '~theme';

export const Stack = ({gap = 12, grow, align, style, ...rest}) => (
  <View {...rest} style={[{gap, alignItems: align}, grow && GROW, style]} />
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
    style={[
      ACROSS,
      {gap, alignItems: align},
      grow && GROW,
      spread && SPREAD,
      wrap && WRAP,
      style,
    ]}
  />
);

export const Touch = ({label, disabled, style, ...rest}) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    {...rest}
    style={({pressed}) => [style, pressed && PRESSED, disabled && DISABLED]}
  />
);

export const Divider = styled.View`
  height: 1px;
  background-color: ${paint('border')};
`;

const GROW = {flex: 1, minWidth: 0};
const ACROSS = {flexDirection: 'row'};
const SPREAD = {justifyContent: 'space-between'};
const WRAP = {flexWrap: 'wrap'};
const PRESSED = {opacity: 0.65};
const DISABLED = {opacity: 0.5};
