import {focusManager} from '@tanstack/react-query';
import {act} from '@testing-library/react-native';
import {replyWithBattles} from '../fakeServer/battlesRoutes';
import {createFakeServer} from '../fakeServer/createFakeServer';
import {createFakeServices} from './fakeServices';
import {renderApp} from './renderApp';

export const HOUR_MS = 3_600_000;
export const SESSION_TAB = ['Tabs', {screen: 'Session'}];

/** Opens `route` for the linked player #2PP, whose log holds `battles`. */
export function renderSession(
  battles,
  {route = SESSION_TAB, permission = 'undetermined', response = {}} = {},
) {
  const server = createFakeServer();
  replyWithBattles(server, battles, response);
  const services = createFakeServices(server);
  services.push.permission = permission;
  return renderApp({server, services, playerTag: '#2PP', route});
}

export async function returnToForeground() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}
