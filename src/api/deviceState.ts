import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';

/** Makes queries follow the device's connection and the app's foreground state. */
export function subscribeToDeviceState(): void {
  // NetInfo's reachability probe would call a third-party host; failed requests report the same.
  NetInfo.configure({reachabilityShouldRun: () => false});
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(state => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', status =>
      setFocused(status === 'active'),
    );
    return () => subscription.remove();
  });
}
