// What a phone's gesture system does by itself: a drag or a swipe neither scrolls nor clicks.

// A mouse does not scroll by dragging, so it need not wait.
export const holdsToDrag = matchMedia('(any-pointer: coarse)').matches;

// A move along `axis`, 'x' or 'y', is the gesture's. Gives the function that ends the claim.
export const claimTouches = (node, {isDragging, axis}) => {
  const listening = new AbortController();
  const on = (type, listener) =>
    node.addEventListener(type, listener, {
      capture: true,
      passive: false,
      signal: listening.signal,
    });
  let dragged = false;
  let start;
  let along;

  const holdStill = event => {
    const [{clientX, clientY}] = event.touches;
    along ??=
      Math.abs(clientX - start.clientX) > Math.abs(clientY - start.clientY)
        ? 'x'
        : 'y';
    if (event.cancelable && (isDragging() || along === axis)) {
      event.preventDefault();
    }
  };

  on('touchstart', event => {
    [start] = event.touches;
    along = undefined;
    // A touch stays with its first element, even after that has left the page.
    event.target.ontouchmove = holdStill;
  });
  on('touchmove', holdStill);
  on('pointerup', () => {
    dragged = isDragging();
  });
  on(
    'touchend',
    event => dragged && event.cancelable && event.preventDefault(),
  );
  on('click', event => dragged && event.detail > 0 && event.stopPropagation());
  on('contextmenu', event => isDragging() && event.preventDefault());
  return () => listening.abort();
};
