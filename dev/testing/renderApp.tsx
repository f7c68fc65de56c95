import {onlineManager} from '@tanstack/react-query';
import {
  act,
  cleanupAsync,
  renderAsync,
  waitFor,
} from '@testing-library/react-native';
import {queryClient} from '~/api/queryClient';
import {navigationRef} from '~/navigation/navigationRef';
import {clearLocalData} from '~/store/clearLocalData';
import {resetStoresInMemory} from '~/store/persistedStores';
import {useProfileStore} from '~/store/profileStore';
import App from '../../App';
import {createFakeServer} from '../fakeServer/createFakeServer';
import {flushMacrotask} from './actions';
import {createFakeServices} from './fakeServices';

// A garbage-collection timer would keep Jest's process alive for five minutes.
const {queries, mutations} = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: {...queries, gcTime: Infinity},
  mutations: {...mutations, gcTime: Infinity},
});

afterEach(async () => {
  await cleanupAsync();
  await clearLocalData();
  onlineManager.setOnline(true);
});

/**
 * Renders the whole app on the fake server and fake services. `playerTag` links a player,
 * `isFreshInstall` starts at onboarding, and `route` is `[name, params]` to navigate to.
 */
export async function renderApp({
  server = createFakeServer(),
  services = createFakeServices(server),
  playerTag = null,
  isFreshInstall = false,
  route = null,
} = {}) {
  if (!isFreshInstall) {
    useProfileStore.setState({playerTag, hasFinishedOnboarding: true});
  }
  await mountApp(services);
  if (route) {
    await act(async () => navigationRef.navigate(...route));
  }
  return {server, services};
}

/** Discards everything in memory and starts the app again from its storage. */
export async function restartApp(services) {
  await flushMacrotask();
  await cleanupAsync();
  queryClient.clear();
  resetStoresInMemory();
  await mountApp(services);
}

export async function setOnline(isOnline) {
  await act(async () => onlineManager.setOnline(isOnline));
}

async function mountApp(services) {
  await renderAsync(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}
