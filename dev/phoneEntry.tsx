/** Entry point of debug builds: the phone's services, with fake billing and the local server. */
import {AppRegistry, TurboModuleRegistry, type TurboModule} from 'react-native';
import {createPhoneServices} from '~/services/native/createPhoneServices';
import App from '../App';
import {name} from '../app.json';
import {FakeBilling} from './fakeBilling';

const DEV_API_PORT = 8000;

interface SourceCodeModule extends TurboModule {
  getConstants(): {scriptURL: string};
}

/** The API runs beside Metro, so the host that served this bundle also reaches the API. */
function getDevServerUrl(): string {
  const {scriptURL} =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>(
      'SourceCode',
    ).getConstants();
  const host = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';
  return `http://${host}:${DEV_API_PORT}`;
}

const services = {
  ...createPhoneServices(getDevServerUrl()),
  billing: new FakeBilling(),
};

AppRegistry.registerComponent(name, () => () => <App services={services} />);
