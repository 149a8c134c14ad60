// Buttons. One whose onPress returns a promise is busy until it settles, and a failure shows as a toast.
import {useRef, useState} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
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
      <Touch
        label={label}
        aria-busy={working}
        onPress={working ? undefined : press}
        style={[styles.box, surface, grow && growing(grow), style]}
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
        <Text
          variant={variant === 'outline' ? 'medium' : 'strong'}
          color={ink}
          align="center"
          maxFontSizeMultiplier={variant === 'header' ? 1.4 : undefined}
          style={working && !icon ? styles.faintCaption : styles.caption}>
          {label}
        </Text>
      </Touch>
    );
  },
);

const iconButton = usual =>
  steadyButton(
    ({
      icon,
      main,
      variant = main ? 'main' : usual,
      color,
      onPress,
      style,
      ...rest
    }) => {
      const {press, surface, ink} = useButton(variant, onPress);
      return (
        <Touch
          onPress={press}
          style={[
            styles.square,
            variant === 'header' && styles.round,
            surface,
            style,
          ]}
          {...rest}>
          <Icon icon={icon} color={color ?? ink} />
        </Touch>
      );
    },
  );

export const IconButton = iconButton('link');
export const HeaderButton = iconButton('header');

// Beside the caption, a spinner would widen the button and wrap its row.
const OVER_CAPTION = {position: 'absolute'};

const styles = StyleSheet.create({
  box: {
    minHeight: 46,
    minWidth: 44,
    paddingVertical: 6,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderRadius: 10,
  },
  caption: {flexShrink: 1},
  faintCaption: {flexShrink: 1, opacity: 0.15},
  square: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 10,
  },
  round: {borderRadius: 22},
});
