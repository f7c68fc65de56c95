import {fireEventAsync, screen} from '@testing-library/react-native';
import {navigationRef} from '~/navigation/navigationRef';
import {FAKE_EMAIL, FAKE_PASSWORD} from '../../dev/fakeServer/accountRoutes';
import {pressButton} from '../../dev/testing/actions';

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function submitCredentials(
  buttonName,
  {email = FAKE_EMAIL, password = FAKE_PASSWORD} = {},
) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton(buttonName);
}

export function getRouteName() {
  return navigationRef.getCurrentRoute().name;
}

export function findRequests(server, url) {
  return server.requests.filter(request => request.url === url);
}
