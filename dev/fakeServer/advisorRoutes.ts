import type {FakeServer} from './fakeServer';

export function addAdvisorRoutes(_server: FakeServer): void {}
