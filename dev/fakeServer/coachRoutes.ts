import type {FakeServer} from './fakeServer';

export function addCoachRoutes(_server: FakeServer): void {}
