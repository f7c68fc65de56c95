import type {FakeServer} from './fakeServer';

export function addBattlesRoutes(_server: FakeServer): void {}
