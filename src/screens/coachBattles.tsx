import SearchX from 'lucide-react-native/icons/search-x';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBattleSync, useStoredBattles} from '~/api/battles';
import {BattleRow, BattleRowSkeleton} from '~/components/battles/battleRow';
import {AppText} from '~/components/ui/appText';
import {EmptyState} from '~/components/ui/emptyState';
import {Screen} from '~/components/ui/screen';
import {ScreenList} from '~/components/ui/screenList';
import {joinDetails} from '~/domain/format';
import {useAppNavigation, useRouteParams} from '~/navigation/navigationHooks';

export function CoachBattlesScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {
    title,
    battleIds,
    battleCount = battleIds.length,
  } = useRouteParams<'CoachBattles'>();
  const sync = useBattleSync();
  const storedBattles = useStoredBattles().data;
  const battles = useMemo(() => {
    const citedIds = new Set(battleIds);
    return (storedBattles ?? []).filter(battle => citedIds.has(battle.id));
  }, [battleIds, storedBattles]);
  const missingCount = battleIds.length - battles.length;
  const summary = joinDetails(
    battleCount > battleIds.length
      ? t('coach.battles.newest', {
          shownCount: battleIds.length,
          count: battleCount,
        })
      : t('common.battleCount', {count: battleCount}),
    missingCount > 0 && t('coach.battles.someMissing', {count: missingCount}),
  );

  return (
    <Screen isScrollable={false} title={t('common.battles')} subtitle={title}>
      <ScreenList
        data={battles}
        keyExtractor={battle => battle.id}
        renderItem={({item}) => <BattleRow battle={item} />}
        header={
          battles.length > 0 && <AppText variant="caption">{summary}</AppText>
        }
        empty={
          !storedBattles || sync.isFetching ? (
            <BattleRowSkeleton />
          ) : (
            <EmptyState
              icon={SearchX}
              title={t('coach.battles.missingTitle')}
              message={t('coach.battles.missingBody')}
              action={{
                label: t('common.back'),
                onPress: navigation.goBack,
                variant: 'blue',
              }}
            />
          )
        }
      />
    </Screen>
  );
}
