import {AppRegistry} from 'react-native';
import {createPhoneServices} from '~/services/native/createPhoneServices';
import App from './App';
import {name} from './app.json';

// Babel inlines the variable when the release is bundled.
const serverUrl = process.env.DECKHAND_SERVER_URL;
if (!serverUrl?.startsWith('https://')) {
  throw new Error(
    'DECKHAND_SERVER_URL must be an https:// address when the release is bundled.',
  );
}

const services = createPhoneServices(serverUrl);

AppRegistry.registerComponent(name, () => () => <App services={services} />);
