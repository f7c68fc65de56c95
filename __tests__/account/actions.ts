import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {navigationRef} from '~/navigation/navigationRef';
import {FAKE_EMAIL, FAKE_PASSWORD} from '../../dev/fakeServer/accountRoutes';

/** Presses the last match, which is the dialog's button when a row has the same name. */
export async function pressButton(name) {
  const buttons = await screen.findAllByRole('button', {name});
  await fireEventAsync.press(buttons.at(-1));
  // Navigation that follows a request happens in a later macrotask.
  await act(() => new Promise(resolve => setTimeout(resolve)));
}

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
