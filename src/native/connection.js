// Moments when it is worth trying the server. They prompt a send, and never block one.
import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {serverAddress} from './serverAddress';

// NetInfo would otherwise probe an address of Google's.
NetInfo.configure({
  reachabilityUrl: `${serverAddress}/health`,
  reachabilityTest: async response => response.status === 200,
});

export const onConnectionChance = listener => {
  const stopListening = NetInfo.addEventListener(() => listener());
  // Leaving is the last chance to send, and what ends the feed's waiting.
  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active' || state === 'background') {
      listener();
    }
  });
  return () => {
    stopListening();
    foreground.remove();
  };
};

// Mobile data, or another phone's hotspot.
export const isMetered = async () => {
  const {type, details} = await NetInfo.fetch();
  return type === 'cellular' || !!details?.isConnectionExpensive;
};
