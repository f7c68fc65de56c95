import Shield from 'lucide-react-native/icons/shield';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isClanUnavailable} from '~/api/clans';
import {usePlayerProfile} from '~/api/players';
import {useIsOnline} from '~/hooks/useIsOnline';
import {useLinkedTag} from '~/store/profileStore';
import {EmptyState} from '../ui/emptyState';
import {NoTagState} from '../ui/noTagState';
import {QueryView, type QueryState} from '../ui/queryView';

interface ClanQueryViewProps<Data> {
  /** A query about the linked player's clan. */
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** `QueryView`, preceded by the states without a tag, a profile or a clan. */
export function ClanQueryView<Data>({
  query,
  skeleton,
  children,
}: ClanQueryViewProps<Data>): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const playerTag = useLinkedTag();
  const profileQuery = usePlayerProfile(playerTag);

  if (playerTag === null) {
    return <NoTagState message={t('war.noTag')} />;
  }
  return (
    <QueryView query={profileQuery} skeleton={skeleton} hasBanner={false}>
      {({clan}) =>
        clan === null || isClanUnavailable(query.error) ? (
          <EmptyState
            icon={Shield}
            title={t('war.noClan.title')}
            message={t('war.noClan.message')}
            action={{
              label: t('war.checkAgain'),
              variant: 'blue',
              isLoading: profileQuery.isFetching,
              isDisabled: !isOnline,
              onPress: () => {
                profileQuery.refetch();
                if (clan) {
                  query.refetch();
                }
              },
            }}
          />
        ) : (
          <QueryView query={query} skeleton={skeleton}>
            {children}
          </QueryView>
        )
      }
    </QueryView>
  );
}
