import AsyncStorage from '@react-native-async-storage/async-storage';
import {focusManager} from '@tanstack/react-query';
import {act, screen, waitFor} from '@testing-library/react-native';
import {useProfileStore} from '~/store/profileStore';
import {renderApp, restartApp} from '../dev/testing/renderApp';

describe('phone storage', () => {
  it('keeps the linked tag across a restart', async () => {
    const {services} = await renderApp({playerTag: '#2PP'});

    await restartApp(services);

    expect(useProfileStore.getState().playerTag).toBe('#2PP');
  });

  it('keeps a copy of a damaged entry', async () => {
    const {services} = await renderApp();
    await AsyncStorage.setItem('profile', '{"state":');

    await restartApp(services);

    expect(await AsyncStorage.getItem('profile.damaged')).toBe('{"state":');
  });

  it('deletes an unusable cached response when the app leaves the foreground', async () => {
    await renderApp();
    await AsyncStorage.setItem('queryCache-old', '{"state":');

    await act(async () => focusManager.setFocused(false));
    await act(async () => focusManager.setFocused(undefined));

    await waitFor(async () =>
      expect(await AsyncStorage.getItem('queryCache-old')).toBeNull(),
    );
  });

  it('tells the player when a write fails', async () => {
    await renderApp();
    jest
      .spyOn(AsyncStorage, 'setItem')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await act(async () => useProfileStore.getState().linkPlayer('#2PP'));

    expect(await screen.findByText('Couldn’t save to this phone')).toBeTruthy();
  });
});
