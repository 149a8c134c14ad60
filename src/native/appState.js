// Whether the app has been left, or was started by the system with no screen.
import {AppState} from 'react-native';

export const isInBackground = () => AppState.currentState === 'background';
