// The phone app's entry point. The first import gives Hermes the
// crypto.getRandomValues that ids are made from, so it must stay first.
import 'react-native-get-random-values';
import 'react-native-gesture-handler';
import {AppRegistry} from 'react-native';
import App from './src/App';
import {catchEarlyLinks} from './src/native/launchLink';
import {catchReminderTaps} from './src/native/reminders';
import {workFromPocket} from './src/sync/pocket';
import {name} from './app.json';

// The system may start the app with no screen, or tell it things before it has one.
catchReminderTaps();
catchEarlyLinks();
workFromPocket();
AppRegistry.registerComponent(name, () => App);
