// The launch screen stays up until the app has something to show.
import BootSplash from 'react-native-bootsplash';

export const hideSplash = () => BootSplash.hide({fade: true});
