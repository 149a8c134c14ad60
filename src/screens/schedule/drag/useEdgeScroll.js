// Scrolls a list while a drag is near its top or bottom, faster the nearer it is.
import {useRef, useState} from 'react';
import {useRest} from './useRest';

const EDGE = 48;
const DP_PER_MS = 0.5;
// A drag that only passes, from the tray or to the week strip, scrolls nothing.
const PAUSE = {waitMs: 200, againMs: 0};

// Spread `watch` on the scrolling view, and call `hover` from its zone.
export const useEdgeScroll = scrollTo => {
  const offset = useRef(0);
  const contentHeight = useRef(0);
  const [watch] = useState({
    scrollEventThrottle: 16,
    onScroll: ({nativeEvent}) => {
      offset.current = nativeEvent.contentOffset.y;
    },
    onContentSizeChange: (_width, height) => {
      contentHeight.current = height;
    },
  });

  const scrollBy = useRest(({distance, height}) => {
    offset.current = Math.max(
      0,
      Math.min(offset.current + distance, contentHeight.current - height),
    );
    scrollTo(offset.current);
  }, PAUSE);

  const hover = ({y, height}, tick) => {
    const edge = Math.min(EDGE, height / 6);
    const depth = Math.min(0, y - edge) + Math.max(0, y - height + edge);
    if (depth) {
      scrollBy(tick, {distance: (depth / edge) * DP_PER_MS * tick.ms, height});
    }
  };

  return {offset, watch, hover};
};
