import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {WarStatus} from '~/api/schema';
import {formatTimeAgo} from '~/domain/format';
import {
  findOwnStanding,
  isScoringDay,
  MEMBER_GROUP_KINDS,
  type MemberGroups,
} from '~/domain/war/memberGroups';
import {useNow} from '~/hooks/useNow';
import {getWarDayKey} from '~/store/excusedMembersStore';
import {Panel} from '../ui/panel';
import {SectionHeader} from '../ui/sectionHeader';
import {MemberRow} from './memberRow';

interface MemberListProps {
  status: WarStatus;
  groups: MemberGroups;
}

export function MemberList({status, groups}: MemberListProps): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const dayKey = getWarDayKey(status);
  const {decksUsedToday = 0, decksLeftToday = 0} =
    findOwnStanding(status) ?? {};
  const deckSummary = isScoringDay(status)
    ? t('war.groups.decksLeft', {count: decksLeftToday})
    : t('war.groups.decksPlayed', {count: decksUsedToday});
  const kinds = MEMBER_GROUP_KINDS.filter(kind => groups[kind].length > 0);
  const {formerParticipants} = status;

  return (
    <>
      {kinds.map((kind, groupIndex) => (
        <Fragment key={kind}>
          <SectionHeader
            title={t(`war.groups.${kind}`, {count: groups[kind].length})}
            caption={groupIndex === 0 ? deckSummary : undefined}
            info={
              groupIndex === 0 && isScoringDay(status)
                ? t('war.groups.info')
                : undefined
            }
          />
          <Panel isFlush>
            {groups[kind].map((member, index) => (
              <MemberRow
                key={member.tag}
                member={member}
                kind={kind}
                index={index}
                dayKey={dayKey}
                lastSeen={
                  member.lastSeen
                    ? formatTimeAgo(member.lastSeen, now)
                    : undefined
                }
              />
            ))}
          </Panel>
        </Fragment>
      ))}
      {formerParticipants.length > 0 && (
        <>
          <SectionHeader
            title={t('war.groups.former', {count: formerParticipants.length})}
            caption={t('war.groups.formerCaption')}
          />
          <Panel isFlush>
            {formerParticipants.map((member, index) => (
              <MemberRow
                key={member.tag}
                member={member}
                kind="former"
                index={index}
                dayKey={dayKey}
              />
            ))}
          </Panel>
        </>
      )}
    </>
  );
}
