import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import {useMetaDecks} from '~/api/metaDecks';
import {useLinkedProfile} from '~/api/players';
import type {QueryState} from '~/components/ui/queryView';
import {type Deck, getDeckKey} from '~/domain/deck';
import {getDraftDeck} from '~/domain/deckDraft';
import {findDeckViolation} from '~/domain/deckSlots';
import {formatPercent, formatTimeAgo, joinDetails} from '~/domain/format';
import {listRecentWarDecks} from '~/domain/warDecks/recentWarDecks';
import {createWarDeck, type WarDeck} from '~/domain/warDecks/warDeckSet';
import {useBuilderStore} from '~/store/builderStore';
import {useSavedDecksStore} from '~/store/savedDecksStore';
import {useLinkedBattles, useLinkedBattlesQuery} from './useLinkedBattles';

export const DECK_CHOICE_SOURCES = ['saved', 'meta', 'war', 'builder'] as const;

export type DeckChoiceSource = (typeof DECK_CHOICE_SOURCES)[number];

export interface DeckChoice {
  key: string;
  deck: WarDeck;
  details: string;
}

interface DeckChoices {
  choices: DeckChoice[];
  /** Undefined for a source that is stored on the device. */
  query: QueryState | undefined;
}

/** The complete, legal decks of `source`. */
export function useDeckChoices(source: DeckChoiceSource): DeckChoices {
  const {t} = useTranslation();
  const catalog = useCardCatalog();
  const savedDecks = useSavedDecksStore(state => state.decks);
  const builderDraft = useBuilderStore(state => state.draft);
  const currentDeck = useLinkedProfile()?.currentDeck;
  const battles = useLinkedBattles();
  const battlesQuery = useLinkedBattlesQuery();
  const metaQuery = useMetaDecks('ladder');
  const metaDecks = metaQuery.data?.items;

  const choices = useMemo(() => {
    const createChoice = (
      deck: Deck,
      name: string | null,
      details: string,
      key = getDeckKey(deck),
    ): DeckChoice => ({key, details, deck: createWarDeck(deck, name, catalog)});

    switch (source) {
      case 'saved':
        return savedDecks.map(deck =>
          createChoice(deck, deck.name, formatTimeAgo(deck.updatedAt), deck.id),
        );
      case 'meta':
        return (metaDecks ?? []).map(({deck, name, winRate, battles: count}) =>
          createChoice(
            deck,
            name,
            joinDetails(
              t('warDecks.picker.winRate', {rate: formatPercent(winRate)}),
              t('common.battleCount', {count}),
            ),
          ),
        );
      case 'war':
        return listRecentWarDecks(battles).map(deck =>
          createChoice(deck, null, formatTimeAgo(deck.playedAt)),
        );
      case 'builder':
        return [
          createChoice(
            getDraftDeck(builderDraft),
            null,
            t('warDecks.picker.builderDeck'),
            'builder',
          ),
          ...(currentDeck
            ? [createChoice(currentDeck, null, t('warDecks.picker.gameDeck'))]
            : []),
        ];
    }
  }, [
    battles,
    builderDraft,
    catalog,
    currentDeck,
    metaDecks,
    savedDecks,
    source,
    t,
  ]);

  return {
    choices: choices.filter(
      ({deck}) => findDeckViolation(deck, catalog.getCard) === null,
    ),
    query: {
      meta: metaQuery,
      war: battlesQuery,
      saved: undefined,
      builder: undefined,
    }[source],
  };
}
