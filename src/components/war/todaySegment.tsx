import Anchor from 'lucide-react-native/icons/anchor';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Telescope from 'lucide-react-native/icons/telescope';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {WAR_PULL_INTERVAL_SECONDS} from '~/api/clans';
import type {WarStatus} from '~/api/schema';
import {findExemption, groupMembers} from '~/domain/war/memberGroups';
import type {WarConnection} from '~/hooks/useLiveWar';
import {useExcusedTags} from '~/store/excusedMembersStore';
import {Banner} from '../ui/banner';
import {DataStamp} from '../ui/dataStamp';
import {EmptyState} from '../ui/emptyState';
import type {QueryState} from '../ui/queryView';
import {MemberList} from './memberList';
import {StaleBanner} from './staleBanner';
import {StandingsPanel} from './standingsPanel';

interface TodaySegmentProps {
  status: WarStatus;
  query: QueryState;
  connection: WarConnection;
  onOpenWarDecks(): void;
}

export function TodaySegment({
  status,
  query,
  connection,
  onOpenWarDecks,
}: TodaySegmentProps): ReactElement {
  const {t} = useTranslation();
  const groups = groupMembers(status, useExcusedTags(status));

  if (status.day === null) {
    const phase = status.phase === 'matchmaking' ? 'matchmaking' : 'noRace';
    return (
      <EmptyState
        icon={phase === 'matchmaking' ? Telescope : Anchor}
        title={t(`war.${phase}.title`)}
        message={t(`war.${phase}.message`, {clan: status.clanName})}
        action={{label: t('war.checkWarDecks'), onPress: onOpenWarDecks}}
      />
    );
  }

  const exemption = findExemption(status, groups);
  return (
    <>
      {status.isStale && <StaleBanner fetchedAt={status.fetchedAt} />}
      <StandingsPanel status={status} day={status.day} />
      {exemption && (
        <Banner
          tone="success"
          icon={CircleCheck}
          title={t(`war.exemptions.${exemption}.title`)}
          message={t(`war.exemptions.${exemption}.message`)}
        />
      )}
      <MemberList status={status} groups={groups} />
      <DataStamp
        updatedAt={status.fetchedAt}
        details={t(`war.connectionDetails.${connection}`, {
          seconds: WAR_PULL_INTERVAL_SECONDS,
        })}
        query={query}
      />
    </>
  );
}
