// The server that this build talks to: API_URL in .env.
import Config from 'react-native-config';

export const serverAddress = Config.API_URL?.replace(/\/+$/, '');
