import {
  create,
  type StateCreator,
  type StoreApi,
  type UseBoundStore,
} from 'zustand';
import {persist, type PersistOptions} from 'zustand/middleware';
import {createStoreStorage} from './storeStorage';

interface RegisteredStore {
  hydrate(): Promise<void>;
  resetInMemory(): void;
}

type StoreOptions<State> = {name: string; version: number} & Pick<
  PersistOptions<State, Partial<State>>,
  'migrate' | 'partialize'
>;

const registeredStores: RegisteredStore[] = [];

/** Creates a store saved under `options.name`. A new `version` needs a tested `migrate`. */
export function createPersistedStore<State>(
  options: StoreOptions<State>,
  createState: StateCreator<State, [['zustand/persist', unknown]]>,
): UseBoundStore<StoreApi<State>> {
  const storage = createStoreStorage<Partial<State>>();
  const useStore = create<State>()(
    persist(createState, {...options, storage, skipHydration: true}),
  );

  registeredStores.push({
    hydrate: () =>
      new Promise((resolve, reject) => {
        useStore.persist.setOptions({
          onRehydrateStorage: () => (_state, error) =>
            error ? reject(error) : resolve(),
        });
        useStore.persist.rehydrate();
      }),
    resetInMemory() {
      useStore.persist.setOptions({storage: {...storage, setItem: () => {}}});
      useStore.setState(useStore.getInitialState(), true);
      useStore.persist.setOptions({storage});
    },
  });
  return useStore;
}

/** Rejects if storage cannot be read, so that the app never overwrites data it has not loaded. */
export async function hydrateStores(): Promise<void> {
  await Promise.all(registeredStores.map(store => store.hydrate()));
}

/** Returns every store to its initial state without writing to storage. */
export function resetStoresInMemory(): void {
  registeredStores.forEach(store => store.resetInMemory());
}
