import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BattleRow} from '~/components/battles/battleRow';
import {SessionActions} from '~/components/session/sessionActions';
import {
  formatSessionTime,
  useSessionName,
} from '~/components/session/sessionLabels';
import {SessionSummary} from '~/components/session/sessionSummary';
import {AppText} from '~/components/ui/appText';
import {Screen} from '~/components/ui/screen';
import {ScreenList} from '~/components/ui/screenList';
import {formatTime, joinDetails} from '~/domain/format';
import type {Session} from '~/domain/sessions';
import {useSessions} from '~/hooks/useLinkedBattles';
import {useAppNavigation, useRouteParams} from '~/navigation/navigationHooks';

export function SessionDetailScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {battleId} = useRouteParams<'SessionDetail'>();
  // Undefined while the screen closes after a deletion.
  const session = useSessions().find(({battleIds}) =>
    battleIds.includes(battleId),
  );
  return (
    <Screen
      isScrollable={false}
      title={t('session.title')}
      headerRight={
        session && (
          <SessionActions
            session={session}
            variant="blue"
            onDeleted={navigation.goBack}
          />
        )
      }>
      {session && <SessionBattleList session={session} />}
    </Screen>
  );
}

interface SessionBattleListProps {
  session: Session;
}

function SessionBattleList({session}: SessionBattleListProps): ReactElement {
  const {t} = useTranslation();
  const name = useSessionName(session);
  return (
    <ScreenList
      data={session.battles}
      keyExtractor={battle => battle.id}
      renderItem={({item}) => (
        <BattleRow battle={item} timeLabel={formatTime(item.time)} />
      )}
      header={
        <>
          <SessionSummary session={session} title={name} />
          <AppText variant="caption">
            {joinDetails(
              t('common.battleCount', {count: session.battles.length}),
              formatSessionTime(session),
            )}
          </AppText>
        </>
      }
    />
  );
}
