import {FakeBilling} from '../fakeBilling';
import {FakePush} from '../fakePush';
import {FakeSocketServer} from '../fakeSocketServer';

/** Services whose calls a test can inspect. The game is installed unless the test says otherwise. */
export function createFakeServices(server) {
  const secretByKey = new Map();
  const socketServer = new FakeSocketServer();
  let clipboardText = '';
  return {
    server: {
      url: 'http://deckhand.test',
      httpAdapter: server.httpAdapter,
      createSocket: socketServer.createSocket,
    },
    socketServer,
    billing: new FakeBilling(),
    push: new FakePush(),
    clipboard: {
      getText: async () => clipboardText,
      setText: text => {
        clipboardText = text;
      },
    },
    haptics: {trigger: jest.fn()},
    linking: {
      canOpenUrl: jest.fn(async () => true),
      openUrl: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
    },
    share: {
      shareText: jest.fn(async () => {}),
      shareImage: jest.fn(async () => {}),
    },
    secrets: {
      getSecret: async key => secretByKey.get(key) ?? null,
      setSecret: async (key, value) => {
        secretByKey.set(key, value);
      },
      deleteSecret: async key => {
        secretByKey.delete(key);
      },
    },
  };
}
