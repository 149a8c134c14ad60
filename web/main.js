// The browser's entry point: the same app as on a phone, through react-native-web.
import {AppRegistry} from 'react-native';
import {enableScreens} from 'react-native-screens';
import App from '../src/App';
import {stopFlings} from './stopFlings';

// Takes hidden tabs out of the page, and so out of the keyboard's and a screen reader's way.
enableScreens();
stopFlings();

AppRegistry.registerComponent('FieldService', () => App);
AppRegistry.runApplication('FieldService', {
  rootTag: document.getElementById('root'),
});
