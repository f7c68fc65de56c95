import type {FakeServer} from './fakeServer';

export function addWarRoutes(_server: FakeServer): void {}
