// Buttons. One whose onPress returns a promise is busy until it settles, and a failure shows as a toast.
import {useRef, useState} from 'react';
import {ActivityIndicator} from 'react-native';
import styled from 'styled-components/native';
import {steadyButton} from '~hooks/useSteady';
import {useLook} from '~theme';
import {showingFailure} from '~utils/notices';
import {Touch} from './layout';
import {Icon, Text} from './Text';

const VARIANTS = {
  main: {fill: 'accent', ink: 'onAccent'},
  primary: {fill: 'primary', ink: 'onPrimary'},
  outline: {fill: 'card', ink: 'text', edge: 'border'},
  danger: {fill: 'danger', ink: 'onDanger'},
  dangerOutline: {fill: 'card', ink: 'danger', edge: 'border'},
  link: {ink: 'primary'},
  header: {ink: 'onHeader', edge: 'headerOutline'},
  headerPlain: {ink: 'onHeader'},
};

// A save on the device is over sooner, and a spinner would only flicker.
const SPINNER_AFTER_MS = 150;

const useButton = (variant, onPress) => {
  const {colors} = useLook();
  const {fill, ink, edge = fill} = VARIANTS[variant];
  const running = useRef(false);
  const [waiting, setWaiting] = useState(false);

  const press = () =>
    showingFailure(async () => {
      const result = running.current ? null : onPress();
      if (result?.then) {
        running.current = true;
        const spinner = setTimeout(setWaiting, SPINNER_AFTER_MS, true);
        try {
          await result;
        } finally {
          clearTimeout(spinner);
          running.current = false;
          setWaiting(false);
        }
      }
    });

  const surface = {
    backgroundColor: colors[fill] ?? 'transparent',
    borderColor: colors[edge] ?? 'transparent',
  };
  return {press, waiting, surface, ink: colors[ink]};
};

// `true` shares out the spare room. A number is a share of the whole row.
const growing = grow => ({
  flexGrow: Number(grow),
  flexShrink: 1,
  flexBasis: grow === true ? 'auto' : 0,
});

export const Button = steadyButton(
  ({label, variant = 'primary', icon, busy, grow, onPress, style, ...rest}) => {
    const {press, waiting, surface, ink} = useButton(variant, onPress);
    const working = Boolean(busy || waiting);
    return (
      <Box
        label={label}
        aria-busy={working}
        onPress={working ? undefined : press}
        style={[surface, grow && growing(grow), style]}
        {...rest}>
        {working ? (
          <ActivityIndicator
            aria-hidden
            size={18}
            color={ink}
            style={!icon && OVER_CAPTION}
          />
        ) : (
          icon && <Icon icon={icon} size={18} color={ink} />
        )}
        <Caption
          variant={variant === 'outline' ? 'medium' : 'strong'}
          color={ink}
          align="center"
          style={working && !icon && FAINT}>
          {label}
        </Caption>
      </Box>
    );
  },
);

export const IconButton = steadyButton(
  ({icon, variant = 'link', color, onPress, style, ...rest}) => {
    const {press, surface, ink} = useButton(variant, onPress);
    return (
      <Square
        $round={variant === 'header'}
        onPress={press}
        style={[surface, style]}
        {...rest}>
        <Icon icon={icon} color={color ?? ink} />
      </Square>
    );
  },
);

export const HeaderButton = ({main, ...rest}) => (
  <IconButton variant={main ? 'main' : 'header'} {...rest} />
);

// Beside the caption, a spinner would widen the button and wrap its row.
const OVER_CAPTION = {position: 'absolute'};
const FAINT = {opacity: 0.15};

const Box = styled(Touch)`
  min-height: 46px;
  min-width: 44px;
  padding: 6px 12px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  border-width: 1px;
  border-radius: 10px;
`;

const Caption = styled(Text)`
  flex-shrink: 1;
`;

const Square = styled(Touch)`
  width: 44px;
  height: 44px;
  align-items: center;
  justify-content: center;
  border-width: 1px;
  border-radius: ${({$round}) => ($round ? 22 : 10)}px;
`;
