// uuid needs crypto.getRandomValues, so this polyfill is the first import.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import App from './src/App';
import { nativeServices } from './src/services/native';

const PhoneApp = () => <App services={nativeServices} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
