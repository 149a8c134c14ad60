// Chromium starts a fling after a quick drag even where nothing can scroll, and spends the
// next tap on stopping it. A drag whose moves are cancelled starts none.
const takesEveryDrag = element =>
  !!element &&
  (getComputedStyle(element).touchAction === 'none' ||
    takesEveryDrag(element.parentElement));

const cancel = event => event.cancelable && event.preventDefault();

// A listener for every move on the page would make all scrolling wait for the app.
export const stopFlings = () =>
  document.addEventListener(
    'touchstart',
    ({target}) => {
      // Safari drops a button's click once the slightest move is cancelled.
      if (!target.closest('[role=button]') && takesEveryDrag(target)) {
        target.addEventListener('touchmove', cancel, {passive: false});
      }
    },
    {capture: true, passive: true},
  );
