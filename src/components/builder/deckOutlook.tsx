import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDeckDetail} from '~/api/metaDecks';
import {useLinkedProfile} from '~/api/players';
import {MatchupsPanel} from '~/components/deckDetail/matchupsPanel';
import {PlayerLevelsPanel} from '~/components/deckDetail/playerLevelsPanel';
import {Button} from '~/components/ui/button';
import {DataStamp} from '~/components/ui/dataStamp';
import {OfflineBanner} from '~/components/ui/offlineBanner';
import {QueryView} from '~/components/ui/queryView';
import {Skeleton, SkeletonRows} from '~/components/ui/skeleton';
import {getDeckKey, type Deck, type MetaMode} from '~/domain/deck';
import {getDeckOwnership} from '~/domain/deckOwnership';
import {useIsOnline} from '~/hooks/useIsOnline';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {radii} from '~/theme';
import {BuilderOptions} from './builderOptions';
import {ExpectedResultPanel} from './expectedResultPanel';

interface DeckOutlookProps {
  deck: Deck;
  mode: MetaMode;
  hasProblems: boolean;
}

/** What to expect from a full deck. */
export function DeckOutlook({
  deck,
  mode,
  hasProblems,
}: DeckOutlookProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const profile = useLinkedProfile();
  const query = useDeckDetail(getDeckKey(deck), mode);

  if (!isOnline && query.data === undefined) {
    return <OfflineBanner message={t('builder.outlook.offline')} />;
  }
  return (
    <>
      <BuilderOptions />
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton height={150} radius={radii.panel} />
            <SkeletonRows count={4} />
          </>
        }>
        {detail => (
          <>
            <ExpectedResultPanel detail={detail} hasProblems={hasProblems} />
            <MatchupsPanel detail={detail} />
            <PlayerLevelsPanel
              detail={detail}
              ownership={profile && getDeckOwnership(deck, profile.cards)}
            />
            <Button
              variant="blue"
              label={t('builder.outlook.details')}
              onPress={() => navigation.navigate('DeckDetail', {deck, mode})}
            />
            <DataStamp
              updatedAt={detail.updatedAt}
              isSampleData={detail.isSampleData}
            />
          </>
        )}
      </QueryView>
    </>
  );
}
