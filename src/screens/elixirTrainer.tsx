import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MissingBattleState} from '~/components/battles/missingBattleState';
import {BattleTrainer} from '~/components/trainer/battleTrainer';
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
      <QueryView query={query}>{() => <MissingBattleState />}</QueryView>
    </Screen>
  );
}
