import {
  create,
  type StateCreator,
  type StoreApi,
  type UseBoundStore,
} from 'zustand';
import {persist, type PersistOptions} from 'zustand/middleware';
import {createStoreStorage} from './storeStorage';

export interface StoreLifecycle {
  /** Rejects if storage cannot be read. */
  hydrate(): Promise<void>;
  resetInMemory(): void;
}

type StoreOptions<State> = {name: string; version: number} & Pick<
  PersistOptions<State, Partial<State>>,
  'migrate' | 'partialize'
>;

/**
 * Creates a store saved under `options.name`; add it to `PERSISTED_STORES`.
 * A new `version` needs a tested `migrate`.
 */
export function createPersistedStore<State>(
  options: StoreOptions<State>,
  createState: StateCreator<State, [['zustand/persist', unknown]]>,
): UseBoundStore<StoreApi<State>> & StoreLifecycle {
  const storage = createStoreStorage<Partial<State>>();
  const useStore = create<State>()(
    persist(createState, {...options, storage, skipHydration: true}),
  );

  const lifecycle: StoreLifecycle = {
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
  };
  return Object.assign(useStore, lifecycle);
}
