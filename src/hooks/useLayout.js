// The one place that reads the window's size.
import {useWindowDimensions} from 'react-native';

export const useLayout = () => {
  const {width, height, fontScale} = useWindowDimensions();
  const wide = width >= 768;
  const short = height < 480 && width > height;
  return {
    width,
    height,
    fontScale,
    wide,
    short,
    railed: wide || short,
    columns: 1 + Number(width >= 700) + Number(width >= 1100),
  };
};
