import type {ReactElement} from 'react';
import type {AdvisedDeck, CardUpgrade} from '~/api/schema';
import {DEFAULT_TOWER_TROOP_ID} from '~/domain/deckLink';
import {PlayableDeckPanel} from './playableDeckPanel';
import {UpgradeRow} from './upgradeRow';

const EXAMPLE_CARD_IDS = [
  26000014, 26000038, 26000010, 26000021, 27000000, 26000030, 28000000,
  28000011,
];

const EXAMPLE_DECK: AdvisedDeck = {
  deckKey: 'example',
  name: 'Hog 2.6',
  cards: EXAMPLE_CARD_IDS.map((cardId, slotIndex) => ({
    cardId,
    evolutionLevel: slotIndex === 0 ? 1 : 0,
    isHero: slotIndex === 1,
    level: slotIndex < 5 ? 14 : 13,
  })),
  towerTroopId: DEFAULT_TOWER_TROOP_ID,
  avgElixir: 2.6,
  meanLevel: 13.6,
  expectedWinRate: 0.562,
  baseWinRate: 0.548,
  battles: 31_207,
  isLowData: false,
  missingForms: [],
};

const EXAMPLE_UPGRADE: CardUpgrade = {
  cardId: 28000000,
  level: 13,
  targetLevel: 14,
  copiesHeld: 812,
  copiesNeeded: 750,
  gold: 60_000,
  winRateGain: 0.014,
  decks: [{deckKey: 'example', name: EXAMPLE_DECK.name, winRateGain: 0.014}],
};

/** Shown, labelled as an example, in the locked preview. */
export function ExampleAdvice(): ReactElement {
  return (
    <>
      <UpgradeRow upgrade={EXAMPLE_UPGRADE} rank={1} goldUnit={100_000} />
      <PlayableDeckPanel
        deck={EXAMPLE_DECK}
        rank={1}
        advice={{currentDeck: null, averageWinRate: 0.5}}
      />
    </>
  );
}
