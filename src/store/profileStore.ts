import {createPersistedStore} from './createPersistedStore';

interface ProfileState {
  /** The linked player's tag, with `#`. */
  playerTag: string | null;
  hasFinishedOnboarding: boolean;
  linkPlayer(playerTag: string): void;
  unlinkPlayer(): void;
  skipOnboarding(): void;
}

export const useProfileStore = createPersistedStore<ProfileState>(
  {name: 'profile', version: 1},
  set => ({
    playerTag: null,
    hasFinishedOnboarding: false,
    linkPlayer: playerTag => set({playerTag, hasFinishedOnboarding: true}),
    unlinkPlayer: () => set({playerTag: null}),
    skipOnboarding: () => set({hasFinishedOnboarding: true}),
  }),
);

export function useLinkedTag(): string | null {
  return useProfileStore(state => state.playerTag);
}
