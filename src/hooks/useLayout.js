// The one place that reads the window's size.
import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';

export const useLayout = () => {
  const {width, height, fontScale} = useWindowDimensions();
  const wide = width >= 768;
  const short = height < 480 && width > height;
  return {
    width,
    height,
    fontScale,
    largeText: fontScale > 1.3,
    wide,
    short,
    railed: wide || short,
    columns: 1 + Number(width >= 700) + Number(width >= 1100),
  };
};

// A style for a part of a wrapping row whose words need `width` at the usual text size.
export const useTextRoom = width => {
  const {fontScale} = useWindowDimensions();
  return useMemo(
    () => ({
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: width * fontScale,
      minWidth: 0,
    }),
    [width, fontScale],
  );
};
