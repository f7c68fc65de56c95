import History from 'lucide-react-native/icons/history';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SessionRow} from '~/components/session/sessionRow';
import {AppText} from '~/components/ui/appText';
import {EmptyState} from '~/components/ui/emptyState';
import {Screen} from '~/components/ui/screen';
import {ScreenList} from '~/components/ui/screenList';
import {useLinkedBattlesQuery, useSessions} from '~/hooks/useLinkedBattles';
import {useAppNavigation} from '~/navigation/navigationHooks';

export function SessionHistoryScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useLinkedBattlesQuery();
  const sessions = useSessions();
  return (
    <Screen isScrollable={false} title={t('session.history.title')}>
      <ScreenList
        query={query}
        data={sessions}
        keyExtractor={session => session.startedAt}
        renderItem={({item}) => <SessionRow session={item} />}
        header={
          sessions.length > 0 && (
            <AppText variant="caption">
              {t('session.history.summary', {count: sessions.length})}
            </AppText>
          )
        }
        empty={
          <EmptyState
            icon={History}
            title={t('session.history.emptyTitle')}
            message={t('session.history.emptyBody')}
            action={{
              label: t('session.history.backToSession'),
              onPress: navigation.goBack,
              variant: 'blue',
            }}
          />
        }
      />
    </Screen>
  );
}
