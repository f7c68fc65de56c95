import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {MetaMode} from '~/domain/deck';
import {callApi} from './client';
import {META_STALE_TIME_MS} from './metaDecks';
import {getOfflinePersister} from './queryClient';
import type {ArchetypeList} from './schema';

export function useArchetypes(mode: MetaMode): UseQueryResult<ArchetypeList> {
  return useQuery({
    queryKey: ['archetypes', mode],
    queryFn: ({signal}) =>
      callApi('get', '/meta/archetypes', {query: {mode}, signal}),
    staleTime: META_STALE_TIME_MS,
    persister: getOfflinePersister(),
  });
}
