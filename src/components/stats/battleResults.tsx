import Swords from 'lucide-react-native/icons/swords';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getResultsByDeck, getResultsByMode} from '~/domain/playerResults';
import {getTrophyHistories} from '~/domain/trophyHistory';
import {useIsOnline} from '~/hooks/useIsOnline';
import {
  useLinkedBattles,
  useLinkedBattlesQuery,
} from '~/hooks/useLinkedBattles';
import {EmptyState} from '../ui/emptyState';
import {QueryView} from '../ui/queryView';
import {SkeletonPanels} from '../ui/skeleton';
import {DeckResultsPanel} from './deckResultsPanel';
import {ModeResultsPanel} from './modeResultsPanel';
import {TrophyPanel} from './trophyPanel';

/** The linked player's trophy chart and results, from the battles stored on the phone. */
export function BattleResults(): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const query = useLinkedBattlesQuery();
  const battles = useLinkedBattles();
  const {histories, byMode, byDeck} = useMemo(
    () => ({
      histories: getTrophyHistories(battles),
      byMode: getResultsByMode(battles),
      byDeck: getResultsByDeck(battles),
    }),
    [battles],
  );

  return (
    <QueryView
      query={query}
      hasBanner={false}
      skeleton={<SkeletonPanels heights={[260]} />}>
      {() =>
        byMode.length === 0 ? (
          <EmptyState
            icon={Swords}
            title={t('stats.noBattles.title')}
            message={t('stats.noBattles.message')}
            action={{
              label: t('session.checkAgain'),
              variant: 'blue',
              isLoading: query.isFetching,
              isDisabled: !isOnline,
              onPress: query.refetch,
            }}
          />
        ) : (
          <>
            <TrophyPanel histories={histories} />
            <ModeResultsPanel results={byMode} />
            <DeckResultsPanel title={t('stats.decks.title')} results={byDeck} />
          </>
        )
      }
    </QueryView>
  );
}
