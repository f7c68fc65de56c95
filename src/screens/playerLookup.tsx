import Binoculars from 'lucide-react-native/icons/binoculars';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LookupForm} from '~/components/lookup/lookupForm';
import {OpponentsPanel} from '~/components/lookup/opponentsPanel';
import {RecentPlayersPanel} from '~/components/lookup/recentPlayersPanel';
import {EmptyState} from '~/components/ui/emptyState';
import {Screen} from '~/components/ui/screen';
import {useLinkedBattles} from '~/hooks/useLinkedBattles';
import {useRecentPlayersStore} from '~/store/recentPlayersStore';

const OPPONENT_COUNT = 5;

export function PlayerLookupScreen(): ReactElement {
  const {t} = useTranslation();
  const hasRecentPlayers = useRecentPlayersStore(
    state => state.players.length > 0,
  );
  // The opponent in a boat attack is a clan's boat.
  const lastBattles = useLinkedBattles()
    .filter(({mode}) => mode !== 'boatAttack' && mode !== 'boatDefense')
    .slice(0, OPPONENT_COUNT);

  return (
    <Screen title={t('players.lookup.title')}>
      <LookupForm />
      {hasRecentPlayers && <RecentPlayersPanel />}
      {lastBattles.length > 0 && <OpponentsPanel battles={lastBattles} />}
      {!hasRecentPlayers && lastBattles.length === 0 && (
        <EmptyState
          icon={Binoculars}
          title={t('players.lookup.emptyTitle')}
          message={t('players.lookup.emptyMessage')}
        />
      )}
    </Screen>
  );
}
