// The one place that reads the window's size.
import {useWindowDimensions} from 'react-native';

export const useLayout = () => {
  const {width, height, fontScale} = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    wide: width >= 768,
    short: height < 480 && width > height,
    columns: 1 + Number(width >= 700) + Number(width >= 1100),
  };
};
