import {useMemo} from 'react';
import type {MetaDeck, TrophyBand} from '~/api/schema';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {useCopyDeck} from './useCopyDeck';

interface DeckRowActions {
  onOpen(deck: MetaDeck): void;
  onCopy(deck: MetaDeck): void;
}

/** Stable handlers for every `DeckRow` of a list. `trophyBand` is the band that the list covers. */
export function useDeckRowActions(
  trophyBand: TrophyBand | null = null,
): DeckRowActions {
  const navigation = useAppNavigation();
  const copyDeck = useCopyDeck();
  return useMemo(
    () => ({
      onOpen: ({deck, mode}) =>
        navigation.push('DeckDetail', {deck, mode, trophyBand}),
      onCopy: ({deck}) => copyDeck(deck),
    }),
    [copyDeck, navigation, trophyBand],
  );
}
