// Notices that a reload would start a newer build, and keeps a reload from losing a form.
const LOOK_EVERY_MS = 60000;

const {serviceWorker} = navigator;
const ownScript = document
  .querySelector('script[type=module]')
  .getAttribute('src');
const listeners = new Set();
let ready = false;
let unsavedForms = 0;

const tell = () => listeners.forEach(listener => listener());

// This page comes from where a reload's would: the service worker, or else the server.
const compare = async () => {
  const reply = await fetch('/app/index.html');
  const page = await reply.text();
  ready =
    reply.ok && page.includes('/app/assets/') && !page.includes(ownScript);
  tell();
};

const look = async () => {
  if (!document.hidden) {
    await (await serviceWorker?.getRegistration())?.update();
    await compare();
  }
};

// With no signal there is nothing to offer yet.
const quietly = work => () => work().catch(() => {});

setInterval(quietly(look), LOOK_EVERY_MS);
document.addEventListener('visibilitychange', quietly(look));
addEventListener('online', quietly(look));
serviceWorker?.addEventListener('controllerchange', quietly(compare));
if (serviceWorker?.controller) {
  quietly(compare)();
}

// The parts that load on demand went with the old build.
addEventListener('vite:preloadError', ({payload: error}) => {
  if (ready) {
    error.message = 'The app has been updated. Reload the page to use this.';
  }
});

addEventListener(
  'beforeunload',
  event => unsavedForms && event.preventDefault(),
);

export const newBuild = {
  isReady: () => ready,
  isHeldUp: () => unsavedForms > 0,
  subscribe: listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  reload: () => location.reload(),
};

// Until the function that it gives is called, the browser asks before it leaves the page.
export const guardAgainstReload = () => {
  unsavedForms += 1;
  tell();
  return () => {
    unsavedForms -= 1;
    tell();
  };
};
