import type {FakeServer} from './fakeServer';

export function addCardsRoutes(_server: FakeServer): void {}
