import { AppRegistry } from 'react-native';
import App from '../../App.jsx';
import { name } from '../../app.json';
import { device } from './device/index.js';

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {
  initialProps: { device },
  rootTag: document.getElementById('root'),
});
