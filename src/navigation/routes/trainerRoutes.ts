import type {ScreenMap} from '../screenMap';

export type TrainerParamList = {
  ElixirTrainer: {playerTag: string; battleId: string};
};

export const trainerScreens: ScreenMap<TrainerParamList> = {};
