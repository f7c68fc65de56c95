import type {FakeServer} from './fakeServer';

export function addMetaRoutes(_server: FakeServer): void {}
