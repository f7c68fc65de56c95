import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useLinkedTag} from '~/store/profileStore';
import {callApi} from './client';
import {getOfflinePersister} from './queryClient';
import type {PlayerProfile} from './schema';

/** A null `tag` makes no request. */
export function usePlayerProfile(
  tag: string | null,
): UseQueryResult<PlayerProfile> {
  return useQuery({
    queryKey: ['playerProfile', tag],
    queryFn:
      tag === null
        ? skipToken
        : ({signal}) => callApi('get', '/players/{tag}', {path: {tag}, signal}),
    persister: getOfflinePersister(),
  });
}

/** Undefined without a linked tag, and until the profile has loaded. */
export function useLinkedProfile(): PlayerProfile | undefined {
  return usePlayerProfile(useLinkedTag()).data;
}
