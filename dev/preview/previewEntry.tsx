import {AppRegistry, type RootTag} from 'react-native';
import App from '../../App';
import {createBrowserServices} from './browserServices';

const services = createBrowserServices();

AppRegistry.registerComponent('Deckhand', () => () => (
  <App services={services} />
));
AppRegistry.runApplication('Deckhand', {
  rootTag: document.getElementById('root') as unknown as RootTag,
  initialProps: {},
});
