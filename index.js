import './src/device/polyfills';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { device } from './src/device';

const Root = () => <App device={device} />;

AppRegistry.registerComponent(name, () => Root);
