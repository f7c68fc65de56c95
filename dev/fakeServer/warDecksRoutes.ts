import type {FakeServer} from './fakeServer';

export function addWarDecksRoutes(_server: FakeServer): void {}
