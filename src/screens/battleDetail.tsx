import Droplet from 'lucide-react-native/icons/droplet';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BattleExplanation} from '~/components/battles/battleExplanation';
import {MissingBattleState} from '~/components/battles/missingBattleState';
import {Button} from '~/components/ui/button';
import {QueryView} from '~/components/ui/queryView';
import {Screen} from '~/components/ui/screen';
import {SkeletonPanels} from '~/components/ui/skeleton';
import {formatDateTime, joinDetails} from '~/domain/format';
import {useBattle} from '~/hooks/useBattle';
import {useAppNavigation, useRouteParams} from '~/navigation/navigationHooks';

const SKELETON_HEIGHTS = [140, 130, 210, 260];

export function BattleDetailScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {playerTag, battleId} = useRouteParams<'BattleDetail'>();
  const query = useBattle(playerTag, battleId);
  const battle = query.data;

  return (
    <Screen
      title={t('session.battle.title')}
      subtitle={
        battle
          ? joinDetails(
              t(`session.battle.modes.${battle.mode}`),
              formatDateTime(battle.time),
            )
          : undefined
      }
      actionBar={
        battle &&
        battle.mode !== 'boatDefense' && (
          <Button
            isFlexible
            icon={Droplet}
            label={t('session.battle.trainer')}
            onPress={() =>
              navigation.push('ElixirTrainer', {playerTag, battleId})
            }
          />
        )
      }>
      <QueryView
        query={query}
        hasBanner={false}
        skeleton={<SkeletonPanels heights={SKELETON_HEIGHTS} />}>
        {loadedBattle =>
          loadedBattle ? (
            <BattleExplanation battle={loadedBattle} />
          ) : (
            <MissingBattleState />
          )
        }
      </QueryView>
    </Screen>
  );
}
