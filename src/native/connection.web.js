// Moments when it is worth trying the server. They prompt a send, and never block one.
const EVENTS = ['online', 'offline', 'focus'];

export const onConnectionChance = listener => {
  EVENTS.forEach(name => window.addEventListener(name, listener));
  return () =>
    EVENTS.forEach(name => window.removeEventListener(name, listener));
};

// Only a phone's browser says that it is on mobile data.
export const isMetered = async () => navigator.connection?.type === 'cellular';
