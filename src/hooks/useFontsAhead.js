// While mounted, fetches the fonts that the business's text needs.
import {useEffect} from 'react';
import {startFontsAhead} from '~sync/paper/fontsAhead';
import {useDevice} from './useDevice';

export const useFontsAhead = () => {
  const device = useDevice();
  useEffect(() => startFontsAhead(device), [device]);
};
