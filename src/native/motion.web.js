// How a browser moves things.
export const prefersNoMotion = () =>
  matchMedia('(prefers-reduced-motion: reduce)').matches;

export const useNativeDriver = false;

// A drag must not scroll, reload the page or select text.
export const DRAGGED = {touchAction: 'none', userSelect: 'none'};
