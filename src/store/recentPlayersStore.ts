import {createPersistedStore} from './createPersistedStore';

const MAX_RECENT_PLAYERS = 10;

export interface RecentPlayer {
  tag: string;
  name: string;
  trophies: number;
  clanName: string | null;
}

interface RecentPlayersState {
  /** Most recently opened first. */
  players: RecentPlayer[];
  /** Replaces any entry with the same tag. */
  insertPlayer(player: RecentPlayer, index?: number): void;
  removePlayer(tag: string): void;
}

export const useRecentPlayersStore = createPersistedStore<RecentPlayersState>(
  {name: 'recentPlayers', version: 1},
  set => ({
    players: [],
    insertPlayer: (player, index = 0) =>
      set(state => {
        const players = state.players.filter(({tag}) => tag !== player.tag);
        players.splice(index, 0, player);
        return {players: players.slice(0, MAX_RECENT_PLAYERS)};
      }),
    removePlayer: removedTag =>
      set(state => ({
        players: state.players.filter(({tag}) => tag !== removedTag),
      })),
  }),
);
