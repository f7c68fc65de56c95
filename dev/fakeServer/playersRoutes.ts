import type {FakeServer} from './fakeServer';

export function addPlayersRoutes(_server: FakeServer): void {}
