import type {FakeServer} from './fakeServer';

export function addBuilderRoutes(_server: FakeServer): void {}
