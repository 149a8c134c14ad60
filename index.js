// The phone app's entry point. The first import gives Hermes the
// crypto.getRandomValues that ids are made from, so it must stay first.
import 'react-native-get-random-values';
import 'react-native-gesture-handler';
import {AppRegistry} from 'react-native';
import App from './src/App';
import {catchReminderTapsInBackground} from './src/native/reminders';
import {name} from './app.json';

catchReminderTapsInBackground();
AppRegistry.registerComponent(name, () => App);
