import type {DeletedSession, Session} from '~/domain/sessions';
import {createPersistedStore} from './createPersistedStore';

interface SessionEditsState {
  /** Keyed by a battle of the session, since older battles that arrive later change its id. */
  nameByBattleId: Record<string, string>;
  deletedSessions: DeletedSession[];
  renameSession(session: Session, name: string): void;
  deleteSession(session: Session): void;
}

export const useSessionEditsStore = createPersistedStore<SessionEditsState>(
  {name: 'sessionEdits', version: 1},
  set => ({
    nameByBattleId: {},
    deletedSessions: [],
    renameSession: (session, name) =>
      set(state => ({
        nameByBattleId: {
          ...omitSession(state.nameByBattleId, session),
          [session.battles[0].id]: name,
        },
      })),
    deleteSession: session =>
      set(state => ({
        nameByBattleId: omitSession(state.nameByBattleId, session),
        deletedSessions: [
          ...state.deletedSessions,
          {
            playerTag: session.battles[0].playerTag,
            startedAt: session.startedAt,
            lastBattleAt: session.lastBattleAt,
          },
        ],
      })),
  }),
);

/** The name that the player gave the session, if any. */
export function useCustomSessionName(session: Session): string | undefined {
  return useSessionEditsStore(state =>
    session.battleIds
      .map(battleId => state.nameByBattleId[battleId])
      .find(Boolean),
  );
}

function omitSession(
  nameByBattleId: Record<string, string>,
  session: Session,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(nameByBattleId).filter(
      ([battleId]) => !session.battleIds.includes(battleId),
    ),
  );
}
