import {useEffect, useState} from 'react';
import {useCardCatalog} from '~/api/cards';
import {createRound} from '~/domain/trainer/createRound';
import {findMistakes, type Mistake} from '~/domain/trainer/mistakes';
import {countStoppedPushes, playCard, type Round} from '~/domain/trainer/round';
import {useServices} from '~/services/servicesContext';
import {useRoundClock, type RoundClock} from './useRoundClock';

const COUNTDOWN_SECONDS = 3;

export interface PracticeMatchup {
  battleId: string;
  playerCardIds: number[];
  opponentCardIds: number[];
}

interface PracticeRound {
  round: Round;
  /** Its time is negative during the countdown. */
  clock: RoundClock;
  /** The clock's time, but 0 during the countdown. */
  time: number;
  mistakes: Mistake[];
  playHandCard(handIndex: number): void;
}

export function usePracticeRound({
  playerCardIds,
  opponentCardIds,
}: PracticeMatchup): PracticeRound {
  const {getCard} = useCardCatalog();
  const {haptics} = useServices();
  const clock = useRoundClock({startTime: -COUNTDOWN_SECONDS});
  const [round, setRound] = useState(() =>
    createRound(
      playerCardIds.map(getCard),
      opponentCardIds.map(getCard),
      Date.now(),
    ),
  );
  const time = Math.max(0, clock.time);
  const mistakes = findMistakes(round, time);
  const stoppedPushCount = countStoppedPushes(round);

  useEffect(() => {
    if (mistakes.length > 0) {
      haptics.trigger('warning');
    }
  }, [mistakes.length, haptics]);

  useEffect(() => {
    if (stoppedPushCount > 0) {
      haptics.trigger('success');
    }
  }, [stoppedPushCount, haptics]);

  function playHandCard(handIndex: number): void {
    if (clock.isRunning && clock.time >= 0) {
      haptics.trigger('impact');
      setRound(currentRound => playCard(currentRound, handIndex, time));
    }
  }

  return {round, clock, time, mistakes, playHandCard};
}
