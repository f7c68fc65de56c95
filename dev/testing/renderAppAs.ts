import {ACCESS_TOKEN_KEY} from '~/api/accessToken';
import {useAccountStore} from '~/store/accountStore';
import {
  addAccountRoutes,
  buildFakeAccount,
  SESSION_TOKEN,
} from '../fakeServer/accountRoutes';
import {createFakeServer} from '../fakeServer/createFakeServer';
import {createFakeServices} from './fakeServices';
import {renderApp} from './renderApp';

/** `renderApp`, signed in to a `free`, `pro`, `grace` or `expired` account. */
export async function renderAppAs(
  tier,
  {
    server = createFakeServer(),
    services = createFakeServices(server),
    ...options
  } = {},
) {
  addAccountRoutes(server, tier);
  await services.secrets.setSecret(ACCESS_TOKEN_KEY, SESSION_TOKEN);
  useAccountStore.setState({account: buildFakeAccount(tier), hasToken: true});
  return renderApp({server, services, ...options});
}
