// Scrolls a list while a drag is near its top or bottom, faster the nearer it is.
import {useRef, useState} from 'react';

const EDGE = 48;
const DP_PER_MS = 0.5;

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

  const hover = ({y, height}, ms) => {
    const edge = Math.min(EDGE, height / 6);
    const depth = Math.min(0, y - edge) + Math.max(0, y - height + edge);
    if (depth) {
      const wanted = offset.current + (depth / edge) * DP_PER_MS * ms;
      offset.current = Math.max(
        0,
        Math.min(wanted, contentHeight.current - height),
      );
      scrollTo(offset.current);
    }
  };

  return {offset, watch, hover};
};
