import type {TrainerResult} from '~/domain/trainer/trainerResult';
import type {PracticeMatchup} from '~/hooks/usePracticeRound';
import {ElixirTrainerScreen} from '~/screens/elixirTrainer';
import {PracticeResultScreen} from '~/screens/practiceResult';
import {PracticeRoundScreen} from '~/screens/practiceRound';
import type {ScreenMap} from '../screenMap';

export type TrainerParamList = {
  ElixirTrainer: {playerTag: string; battleId: string};
  PracticeRound: {matchup: PracticeMatchup};
  PracticeResult: {
    matchup: PracticeMatchup;
    result: TrainerResult;
    isPersonalBest?: boolean;
  };
};

export const trainerScreens: ScreenMap<TrainerParamList> = {
  ElixirTrainer: ElixirTrainerScreen,
  PracticeRound: PracticeRoundScreen,
  PracticeResult: PracticeResultScreen,
};
