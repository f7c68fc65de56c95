import Search from 'lucide-react-native/icons/search';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBattleSync} from '~/api/battles';
import {useCardCatalog} from '~/api/cards';
import {usePlayerProfile} from '~/api/players';
import {CollectionGrid} from '~/components/collection/collectionGrid';
import {CollectionSummary} from '~/components/collection/collectionSummary';
import {AdvisorEntry} from '~/components/stats/advisorEntry';
import {BattleResults} from '~/components/stats/battleResults';
import {ProfilePanel} from '~/components/stats/profilePanel';
import {
  ProfileSkeleton,
  StaleProfileBanner,
} from '~/components/stats/profileStates';
import {Button} from '~/components/ui/button';
import {DataStamp} from '~/components/ui/dataStamp';
import {NoTagState} from '~/components/ui/noTagState';
import {QueryView} from '~/components/ui/queryView';
import {Screen} from '~/components/ui/screen';
import {SegmentedBar} from '~/components/ui/segmentedBar';
import {
  buildCollection,
  DEFAULT_COLLECTION_OPTIONS,
  type CollectionStatus,
} from '~/domain/collection';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {useLinkedTag} from '~/store/profileStore';

const SEGMENTS = ['overview', 'collection'] as const;

type Segment = (typeof SEGMENTS)[number];

export function StatsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCardCatalog();
  const playerTag = useLinkedTag();
  const query = usePlayerProfile(playerTag);
  const battleSync = useBattleSync();
  const [segment, setSegment] = useState<Segment>('overview');
  const [options, setOptions] = useState(DEFAULT_COLLECTION_OPTIONS);
  const ownedCards = query.data?.cards;
  const collection = useMemo(
    () => (ownedCards ? buildCollection(ownedCards, catalog) : []),
    [ownedCards, catalog],
  );

  function openCollection(status: CollectionStatus): void {
    setOptions({...DEFAULT_COLLECTION_OPTIONS, status});
    setSegment('collection');
  }

  const refetch = (): Promise<unknown> =>
    Promise.all([query.refetch(), battleSync.refetch()]);
  const frameProps = {
    title: t('stats.title'),
    headerRight: (
      <Button
        size="small"
        variant="blue"
        icon={Search}
        label={t('stats.lookup')}
        accessibilityLabel={t('stats.lookupLabel')}
        onPress={() => navigation.navigate('PlayerLookup')}
      />
    ),
  };
  const header = (
    <>
      <SegmentedBar<Segment>
        options={SEGMENTS.map(value => ({
          value,
          label: t(`stats.segments.${value}`),
        }))}
        value={segment}
        onChange={setSegment}
      />
      {query.data && <StaleProfileBanner profile={query.data} />}
    </>
  );

  if (playerTag === null) {
    return (
      <Screen {...frameProps}>
        <NoTagState message={t('stats.noTag')} />
      </Screen>
    );
  }
  if (segment === 'collection') {
    return (
      <Screen {...frameProps} isScrollable={false}>
        <CollectionGrid
          query={query}
          collection={collection}
          options={options}
          onChangeOptions={setOptions}
          header={header}
        />
      </Screen>
    );
  }
  return (
    <Screen {...frameProps} onRefresh={refetch}>
      {header}
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {profile => (
          <>
            <ProfilePanel profile={profile} />
            <CollectionSummary
              collection={collection}
              onSelect={openCollection}
            />
            <AdvisorEntry />
            <BattleResults />
            <DataStamp
              updatedAt={profile.fetchedAt}
              isSampleData={battleSync.data?.isSampleData}
              query={{refetch, isFetching: query.isFetching}}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
