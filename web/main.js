// The browser's entry point: the same app as on a phone, through react-native-web.
import {AppRegistry} from 'react-native';
import App from '../src/App';

AppRegistry.registerComponent('FieldService', () => App);
AppRegistry.runApplication('FieldService', {
  rootTag: document.getElementById('root'),
});
