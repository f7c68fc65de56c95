import {useIsFocused} from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Swords from 'lucide-react-native/icons/swords';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BattleRow, BattleRowSkeleton} from '~/components/battles/battleRow';
import {CurrentSessionHeader} from '~/components/session/currentSessionHeader';
import {SessionSummarySkeleton} from '~/components/session/sessionSummary';
import {Button} from '~/components/ui/button';
import {EmptyState} from '~/components/ui/emptyState';
import {NoTagState} from '~/components/ui/noTagState';
import {Screen} from '~/components/ui/screen';
import {ScreenList} from '~/components/ui/screenList';
import {SectionHeader} from '~/components/ui/sectionHeader';
import {formatTimeAgo} from '~/domain/format';
import {getEarlierBattles} from '~/domain/sessions';
import {useIsOnline} from '~/hooks/useIsOnline';
import {
  useLatestSession,
  useLinkedBattles,
  useLinkedBattlesQuery,
} from '~/hooks/useLinkedBattles';
import {useNow} from '~/hooks/useNow';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {useLinkedTag} from '~/store/profileStore';
import {spacing} from '~/theme';

export function SessionScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const playerTag = useLinkedTag();
  if (playerTag === null) {
    return (
      <Screen title={t('session.title')}>
        <NoTagState message={t('session.noTag')} />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      title={t('session.title')}
      headerRight={
        <Button
          size="small"
          variant="blue"
          icon={History}
          label={t('session.history.title')}
          onPress={() => navigation.navigate('SessionHistory')}
        />
      }>
      <LatestSessionList />
    </Screen>
  );
}

function LatestSessionList(): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const query = useLinkedBattlesQuery({isPolling: useIsFocused()});
  const session = useLatestSession();
  const battles = useLinkedBattles();
  const now = useNow();
  return (
    <ScreenList
      query={query}
      data={
        session && [...session.battles, ...getEarlierBattles(battles, session)]
      }
      keyExtractor={battle => battle.id}
      renderItem={({item, index}) => (
        <View style={styles.item}>
          {index === session?.battles.length && (
            <SectionHeader title={t('session.earlier')} />
          )}
          <BattleRow battle={item} timeLabel={formatTimeAgo(item.time, now)} />
        </View>
      )}
      header={
        session && (
          <CurrentSessionHeader session={session} query={query} now={now} />
        )
      }
      skeleton={
        <>
          <SessionSummarySkeleton />
          <BattleRowSkeleton />
          <BattleRowSkeleton />
        </>
      }
      empty={
        <EmptyState
          icon={Swords}
          title={t('session.emptyTitle')}
          message={t('session.emptyBody')}
          action={{
            label: t('session.checkAgain'),
            onPress: query.refetch,
            isLoading: query.isFetching,
            isDisabled: !isOnline,
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  item: {gap: spacing.sm},
});
