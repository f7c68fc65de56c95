import Swords from 'lucide-react-native/icons/swords';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRecentBattles} from '~/api/battles';
import type {PlayerProfile} from '~/api/schema';
import {
  getResultsByDeck,
  selectPlayedBattles,
  summarizeResults,
} from '~/domain/playerResults';
import {BattleRow, BattleRowSkeleton} from '../battles/battleRow';
import {DeckResultsPanel} from '../stats/deckResultsPanel';
import {ProfilePanel} from '../stats/profilePanel';
import {StaleProfileBanner} from '../stats/profileStates';
import {formatRecord} from '../stats/resultLabels';
import {DataStamp} from '../ui/dataStamp';
import {EmptyState} from '../ui/emptyState';
import {QueryView, type QueryState} from '../ui/queryView';
import {ScreenList} from '../ui/screenList';
import {SectionHeader} from '../ui/sectionHeader';
import {CurrentDeckPanel} from './currentDeckPanel';

interface PlayerBattleListProps {
  profile: PlayerProfile;
  profileQuery: QueryState<PlayerProfile>;
}

/** A player's last battles, under their profile and decks. */
export function PlayerBattleList({
  profile,
  profileQuery,
}: PlayerBattleListProps): ReactElement {
  const {t} = useTranslation();
  const battlesQuery = useRecentBattles(profile.tag);
  const battles = useMemo(
    () => battlesQuery.data?.items ?? [],
    [battlesQuery.data],
  );
  const deckResults = useMemo(() => getResultsByDeck(battles), [battles]);
  const {data, error, isFetching} = profileQuery;
  const query = {
    data,
    error,
    isFetching,
    refetch: () =>
      Promise.all([profileQuery.refetch(), battlesQuery.refetch()]),
  };

  return (
    <ScreenList
      query={query}
      header={
        <>
          <StaleProfileBanner profile={profile} />
          <ProfilePanel profile={profile} />
          <DataStamp
            updatedAt={profile.fetchedAt}
            isSampleData={battlesQuery.data?.isSampleData}
            query={query}
          />
          {profile.currentDeck && (
            <CurrentDeckPanel deck={profile.currentDeck} />
          )}
          <DeckResultsPanel
            title={t('players.decks.recent')}
            results={deckResults}
          />
          {battles.length > 0 && (
            <SectionHeader
              title={t('players.battles.title', {count: battles.length})}
              caption={formatRecord(
                summarizeResults(selectPlayedBattles(battles)),
              )}
            />
          )}
        </>
      }
      data={battles}
      keyExtractor={battle => battle.id}
      renderItem={({item}) => <BattleRow battle={item} />}
      empty={
        <QueryView
          query={battlesQuery}
          hasBanner={false}
          skeleton={<BattleRowSkeleton />}>
          {() => (
            <EmptyState
              icon={Swords}
              title={t('players.battles.emptyTitle')}
              message={t('players.battles.emptyMessage')}
            />
          )}
        </QueryView>
      }
    />
  );
}
