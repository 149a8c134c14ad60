// Text and icons in the theme's type and colours. `color` is a theme colour's name, or a value from the theme.
import {memo} from 'react';
import {Text as PlainText} from 'react-native';
import {sharedStyle, useLook} from '~theme';

export const Text = memo(
  ({variant = 'body', color = 'text', align, grow, style, ...rest}) => {
    const {type, colors} = useLook();
    const own = textStyle(type[variant], colors[color] ?? color, align, grow);
    return <PlainText {...rest} style={style ? [own, style] : own} />;
  },
);

export const Icon = memo(({icon: Glyph, size = 20, color = 'text', style}) => {
  const {colors} = useLook();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color] ?? color}
      style={style ? {...FIXED, ...style} : FIXED}
    />
  );
});

const textStyle = sharedStyle((face, color, textAlign, grow) => ({
  ...face,
  color,
  textAlign,
  ...(grow && {flex: 1, minWidth: 0}),
}));

const FIXED = {flexShrink: 0};
