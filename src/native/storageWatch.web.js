// A browser may clear what a site has stored, even under an open page.
import {openDB} from 'idb';

const listeners = new Set();
let lost = false;

// Clearing ends every connection of the site, so any database tells of it.
openDB('field-service-watch', 1, {
  terminated: () => {
    lost = true;
    listeners.forEach(listener => listener());
  },
  // Storage that cannot be opened at all stops the app's start, with its own reason.
}).catch(() => {});

// The browser may still say no, and it can be asked only over HTTPS or on this computer.
export const askToKeepStorage = () => navigator.storage?.persist();

export const storageWatch = {
  isLost: () => lost,
  subscribe: listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
