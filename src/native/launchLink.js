// iOS may start the app for a wake, long before a link brings up its screens. That link
// then comes as an event, a moment before the screens listen for one.
import {Linking, Platform} from 'react-native';

let caught = null;
let watch = null;

export const catchEarlyLinks = () => {
  watch = Linking.addEventListener('url', ({url}) => {
    caught = url;
  });
};

// Elsewhere the navigator's own way stands.
export const readLaunchLink = Platform.select({
  ios: () => {
    const link = caught;
    caught = null;
    watch?.remove();
    return link ?? Linking.getInitialURL();
  },
});
