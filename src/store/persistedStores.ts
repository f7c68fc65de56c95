import {useAccountStore} from './accountStore';
import {useBuilderStore} from './builderStore';
import type {StoreLifecycle} from './createPersistedStore';
import {useDeckListStore} from './deckListStore';
import {useExcusedMembersStore} from './excusedMembersStore';
import {useProfileStore} from './profileStore';
import {useRecentPlayersStore} from './recentPlayersStore';
import {useSavedDecksStore} from './savedDecksStore';
import {useSessionEditsStore} from './sessionEditsStore';
import {useTiltAlertsStore} from './tiltAlertsStore';
import {useTrainerStore} from './trainerStore';
import {useWarDecksStore} from './warDecksStore';

/**
 * A list, because stores cannot register themselves: Metro's inline requires evaluate a module
 * at its first use, which is after hydration.
 */
export const PERSISTED_STORES: StoreLifecycle[] = [
  useAccountStore,
  useBuilderStore,
  useDeckListStore,
  useExcusedMembersStore,
  useProfileStore,
  useRecentPlayersStore,
  useSavedDecksStore,
  useSessionEditsStore,
  useTiltAlertsStore,
  useTrainerStore,
  useWarDecksStore,
];

/** Rejects if storage cannot be read, so that the app never overwrites data it has not loaded. */
export async function hydrateStores(): Promise<void> {
  await Promise.all(PERSISTED_STORES.map(store => store.hydrate()));
}

/** Returns every store to its initial state without writing to storage. */
export function resetStoresInMemory(): void {
  PERSISTED_STORES.forEach(store => store.resetInMemory());
}
