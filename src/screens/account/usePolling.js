// Keeps asking the server about something that happens elsewhere, such as a link opened in the mail app.
import {useEffect} from 'react';
import {AppState} from 'react-native';

// `ask` must stay the same function. A failure is passed over: the next try may work.
export const usePolling = (ask, everyMs) =>
  useEffect(() => {
    let asking = false;
    const askOnce = async () => {
      if (!asking && AppState.currentState !== 'background') {
        asking = true;
        await ask().catch(() => {});
        asking = false;
      }
    };
    askOnce();
    const timer = setInterval(askOnce, everyMs);
    const foreground = AppState.addEventListener('change', askOnce);
    return () => {
      clearInterval(timer);
      foreground?.remove();
    };
  }, [ask, everyMs]);
