import type {UseQueryResult} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {prefetchDeckLists, useMetaDecks} from '~/api/metaDecks';
import type {MetaDeck, MetaDeckList, TrophyBandRange} from '~/api/schema';
import {filterDecks, sortDecks} from '~/domain/deckList';
import {useDeckListStore} from '~/store/deckListStore';

interface DeckList {
  query: UseQueryResult<MetaDeckList>;
  /** Filtered and sorted. */
  decks: MetaDeck[];
  bands: TrophyBandRange[];
}

/** The meta decks under the mode, band, filter and sort order that the player chose. */
export function useDeckList(): DeckList {
  const {mode, trophyBand, filter, sort} = useDeckListStore();
  const query = useMetaDecks(mode, trophyBand);
  // The bands come from the whole ladder's list, so they stay selectable if a band's list fails.
  const bands = useMetaDecks('ladder').data?.trophyBands;
  const items = query.data?.items;

  useEffect(() => {
    if (bands) {
      prefetchDeckLists(bands);
    }
  }, [bands]);

  const decks = useMemo(
    () => sortDecks(filterDecks(items ?? [], filter), sort),
    [items, filter, sort],
  );
  return {query, decks, bands: bands ?? []};
}
