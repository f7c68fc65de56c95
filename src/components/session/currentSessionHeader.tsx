import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {BattleSync} from '~/api/battles';
import {CoachButton} from '~/components/coach/coachButton';
import {Banner} from '~/components/ui/banner';
import {DataStamp} from '~/components/ui/dataStamp';
import type {QueryState} from '~/components/ui/queryView';
import {Row} from '~/components/ui/row';
import {formatDateTime} from '~/domain/format';
import {getEndedAt, type Session} from '~/domain/sessions';
import {useLinkedBattles} from '~/hooks/useLinkedBattles';
import {LiveWinChanceFigure} from './liveWinChanceFigure';
import {SessionSummary} from './sessionSummary';
import {getTiltAlert} from './tiltAlert';
import {TiltAlertOffer} from './tiltAlertOffer';

interface CurrentSessionHeaderProps {
  session: Session;
  query: QueryState<BattleSync | null>;
  now: number;
}

/** Everything above the battles on the Session tab. */
export function CurrentSessionHeader({
  session,
  query,
  now,
}: CurrentSessionHeaderProps): ReactElement {
  const {t} = useTranslation();
  const battleCount = useLinkedBattles().length;
  const sync = query.data;
  const isLive = getEndedAt(session, now) === null;
  const alert = isLive && session.tiltState !== 'ok' && getTiltAlert(session);

  return (
    <>
      {sync?.isStale && !query.error && (
        <Banner
          tone="notice"
          title={t('session.staleTitle')}
          message={t('session.staleBody', {
            time: formatDateTime(sync.fetchedAt),
          })}
        />
      )}
      {alert && (
        <Banner
          tone="warning"
          icon={session.tiltState === 'tilt' ? OctagonAlert : undefined}
          title={alert.title}
          message={alert.body}
        />
      )}
      <SessionSummary
        session={session}
        title={t(isLive ? 'session.current' : 'session.last')}>
        <Row>
          <LiveWinChanceFigure
            estimate={sync?.liveWinChance ?? null}
            battleCount={battleCount}
          />
          <CoachButton session={session} />
        </Row>
      </SessionSummary>
      {alert && <TiltAlertOffer />}
      {sync && (
        <DataStamp
          details={t('common.battleCount', {count: session.battles.length})}
          updatedAt={sync.fetchedAt}
          isSampleData={sync.isSampleData}
          query={query}
        />
      )}
    </>
  );
}
