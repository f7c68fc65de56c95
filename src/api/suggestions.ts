import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {milliseconds} from 'date-fns/milliseconds';
import type {MetaMode} from '~/domain/deck';
import {callApi} from './client';
import type {FilledDeck, SuggestionList} from './schema';

export interface PartialDeck {
  mode: MetaMode;
  /** 0 to 7 cards. */
  cardIds: number[];
  excludedCardIds?: number[];
  /** Limits the result to this player's cards and weights it by their levels. Requires Pro. */
  collectionTag: string | null;
}

/** Keyed by the set of cards and without placeholder data, so it never holds another deck's list. */
export function useSuggestions(
  {collectionTag: tag, cardIds, ...options}: PartialDeck,
  isEnabled: boolean = true,
): UseQueryResult<SuggestionList> {
  const query = {...options, cardIds: [...cardIds].sort()};
  return useQuery({
    queryKey: ['suggestions', tag, query],
    queryFn: ({signal}) =>
      tag === null
        ? callApi('get', '/meta/suggestions', {query, signal})
        : callApi('get', '/players/{tag}/suggestions', {
            path: {tag},
            query,
            signal,
          }),
    enabled: isEnabled,
    networkMode: 'online',
    staleTime: milliseconds({minutes: 5}),
  });
}

export function useFillMutation(): UseMutationResult<
  FilledDeck,
  Error,
  PartialDeck
> {
  return useMutation({
    mutationFn: ({collectionTag: tag, ...query}) =>
      tag === null
        ? callApi('get', '/meta/fill', {query})
        : callApi('get', '/players/{tag}/fill', {path: {tag}, query}),
  });
}
