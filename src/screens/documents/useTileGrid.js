// How many tiles fit across the view that is given `onLayout`.
import {useState} from 'react';
import {useLayout} from '~hooks/useLayout';

const TILE_WIDTH = 150;
const FEWEST_COLUMNS = 3;

export const useTileGrid = () => {
  const [width, setWidth] = useState(useLayout().width);
  return {
    width,
    columns: Math.max(FEWEST_COLUMNS, Math.round(width / TILE_WIDTH)),
    onLayout: ({nativeEvent}) => setWidth(nativeEvent.layout.width),
  };
};
