import type {FakeServer} from './fakeServer';

export function addAccountRoutes(_server: FakeServer): void {}
