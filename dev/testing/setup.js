import {act, configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Queries, lists and the tab bar update state from timers, which can fire between a test's own
// `act` calls. `requestAnimationFrame` is built on `setTimeout` here.
for (const name of ['setTimeout', 'setInterval']) {
  const startTimer = global[name];
  global[name] = (callback, delay, ...args) =>
    startTimer(() => {
      act(() => {
        callback(...args);
      });
    }, delay);
}

setUpTests();
configure({asyncUtilTimeout: 15_000});
