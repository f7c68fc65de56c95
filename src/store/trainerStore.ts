import type {TrainerResult} from '~/domain/trainer/trainerResult';
import {createPersistedStore} from './createPersistedStore';

const MAX_RESULT_COUNT = 50;

interface TrainerState {
  /** The latest round of each battle, newest first. */
  results: TrainerResult[];
  bestScore: number | null;
  saveResult(result: TrainerResult): void;
}

export const useTrainerStore = createPersistedStore<TrainerState>(
  {name: 'trainer', version: 1},
  set => ({
    results: [],
    bestScore: null,
    saveResult: result =>
      set(({results, bestScore}) => ({
        results: [
          result,
          ...results.filter(({battleId}) => battleId !== result.battleId),
        ].slice(0, MAX_RESULT_COUNT),
        bestScore: Math.max(bestScore ?? 0, result.score),
      })),
  }),
);

export function useTrainerResult(battleId: string): TrainerResult | undefined {
  return useTrainerStore(state =>
    state.results.find(result => result.battleId === battleId),
  );
}
