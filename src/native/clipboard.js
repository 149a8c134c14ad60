// Puts text on the phone's clipboard.
import Clipboard from '@react-native-clipboard/clipboard';

export const copyText = async text => Clipboard.setString(text);
