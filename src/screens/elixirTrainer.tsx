import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BattleTrainer} from '~/components/trainer/battleTrainer';
import {EmptyState} from '~/components/ui/emptyState';
import {QueryView} from '~/components/ui/queryView';
import {Screen} from '~/components/ui/screen';
import {useBattle} from '~/hooks/useBattle';
import {useRouteParams} from '~/navigation/navigationHooks';

export function ElixirTrainerScreen(): ReactElement {
  const {t} = useTranslation();
  const {playerTag, battleId} = useRouteParams<'ElixirTrainer'>();
  const query = useBattle(playerTag, battleId);

  if (query.data) {
    return <BattleTrainer battle={query.data} />;
  }
  return (
    <Screen title={t('trainer.title')}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={SearchX}
            title={t('session.battle.missingTitle')}
            message={t('session.battle.missingBody')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
