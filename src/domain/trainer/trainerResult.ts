import {i18n} from '~/i18n/i18n';
import type {CardCatalog} from '../cardCatalog';
import {formatDecimal} from '../format';
import {calculateRoundScore, findMistakes, type Mistake} from './mistakes';
import type {Round} from './round';

export interface TrainerResult {
  battleId: string;
  score: number;
  mistakes: (Mistake & {note: string})[];
  round: Round;
}

export function createTrainerResult(
  battleId: string,
  round: Round,
  catalog: CardCatalog,
): TrainerResult {
  const mistakes = findMistakes(round).map(mistake => ({
    ...mistake,
    note: describeMistake(mistake, catalog),
  }));
  return {battleId, score: calculateRoundScore(mistakes), mistakes, round};
}

function describeMistake(mistake: Mistake, catalog: CardCatalog): string {
  if (mistake.kind === 'leak') {
    return i18n.t('trainer.result.leakNote', {
      seconds: formatDecimal(mistake.seconds),
    });
  }
  return i18n.t('trainer.result.overCommitNote', {
    name: catalog.getCard(mistake.cardId).name,
    // Rounded down, so that 5.97 does not read as enough for a push of 6.
    elixir: formatDecimal(Math.floor(mistake.availableElixir * 10) / 10),
    cost: mistake.pushCost,
  });
}

/** 7.4 becomes "0:07". */
export function formatRoundTime(seconds: number): string {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
