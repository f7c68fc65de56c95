import type {WarStatus} from '~/api/schema';
import {createPersistedStore} from './createPersistedStore';

interface ExcusedMembersState {
  /** The war day that `tags` belong to. */
  dayKey: string | null;
  tags: readonly string[];
  setIsExcused(dayKey: string, tag: string, isExcused: boolean): void;
}

const NO_TAGS: readonly string[] = [];

export const useExcusedMembersStore = createPersistedStore<ExcusedMembersState>(
  {name: 'excusedMembers', version: 1},
  set => ({
    dayKey: null,
    tags: NO_TAGS,
    setIsExcused: (dayKey, tag, isExcused) =>
      set(state => {
        const otherTags = selectTags(state, dayKey).filter(
          other => other !== tag,
        );
        return {dayKey, tags: isExcused ? [...otherTags, tag] : otherTags};
      }),
  }),
);

/** Includes the end time, because `periodIndex` repeats every season. */
export function getWarDayKey({clanTag, periodIndex, day}: WarStatus): string {
  return `${clanTag}/${periodIndex}/${day?.endsAt}`;
}

export function useExcusedTags(status: WarStatus): readonly string[] {
  return useExcusedMembersStore(state =>
    selectTags(state, getWarDayKey(status)),
  );
}

function selectTags(
  state: ExcusedMembersState,
  dayKey: string,
): readonly string[] {
  return state.dayKey === dayKey ? state.tags : NO_TAGS;
}
