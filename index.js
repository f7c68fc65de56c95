import {AppRegistry} from 'react-native';
import {createPhoneServices} from '~/services/native/createPhoneServices';
import App from './App';
import {name, serverUrl} from './app.json';

const services = createPhoneServices(serverUrl);

AppRegistry.registerComponent(name, () => () => <App services={services} />);
