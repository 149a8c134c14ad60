// A large figure that shrinks to its room, so that no amount is cut or split in two.
import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {useLayout} from '~hooks/useLayout';
import {useLook} from '~theme';
import {Text} from './Text';

// The widest digit of the bold face, as a share of the font size.
const GLYPH_WIDTH = 0.66;

export const FittedFigure = ({variant = 'title', children, ...rest}) => {
  const {fontSize, lineHeight} = useLook().type[variant];
  const {fontScale} = useLayout();
  const [room, setRoom] = useState(0);
  const needed = String(children).length * GLYPH_WIDTH * fontSize * fontScale;
  const scale = Math.min(1, room / needed) || 1;
  const style = useMemo(
    () => ({
      fontSize: fontSize * scale,
      lineHeight: lineHeight * Math.max(scale, 1 / fontScale),
    }),
    [fontSize, lineHeight, scale, fontScale],
  );
  return (
    <View onLayout={({nativeEvent}) => setRoom(nativeEvent.layout.width)}>
      <Text variant={variant} style={style} {...rest}>
        {children}
      </Text>
    </View>
  );
};
