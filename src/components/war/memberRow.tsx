import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {WarParticipant, WarPlayer} from '~/api/schema';
import {joinDetails} from '~/domain/format';
import {formatRole} from '~/domain/war/labels';
import type {MemberGroupKind} from '~/domain/war/memberGroups';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {useExcusedMembersStore} from '~/store/excusedMembersStore';
import {useLinkedTag} from '~/store/profileStore';
import {AppText} from '../ui/appText';
import {IconButton} from '../ui/iconButton';
import {ListRow} from '../ui/listRow';
import {showUndoToast} from '../ui/toast';
import {DeckPips} from './deckPips';

interface MemberRowProps {
  member: WarParticipant | WarPlayer;
  kind: MemberGroupKind | 'former';
  index: number;
  dayKey: string;
  /** Formatted, so that the row renders again only when the text changes. */
  lastSeen?: string;
}

export const MemberRow = memo(function MemberRowContent({
  member,
  kind,
  index,
  dayKey,
  lastSeen,
}: MemberRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isLinkedPlayer = useLinkedTag() === member.tag;
  const details = joinDetails(
    'role' in member && formatRole(member.role),
    (kind !== 'exempt' || member.fame > 0) &&
      t('war.member.medals', {count: member.fame}),
  );
  const seen = lastSeen && t('war.member.seen', {time: lastSeen});

  return (
    <ListRow
      testID="memberRow"
      index={index}
      title={member.name}
      titleColor={isLinkedPlayer ? 'gold' : undefined}
      badge={seen ? <AppText variant="caption">{seen}</AppText> : undefined}
      subtitle={details}
      accessibilityLabel={joinDetails(
        member.name,
        t('war.member.decksUsed', {count: member.decksUsedToday}),
        details,
        seen,
      )}
      onPress={() =>
        navigation.navigate('PlayerProfile', {playerTag: member.tag})
      }
      trailing={
        <DeckPips
          usedCount={member.decksUsedToday}
          isOverdue={kind === 'notAttacked'}
        />
      }
      action={
        'decksOwed' in member && member.decksOwed > 0 ? (
          <ExcuseButton
            member={member}
            dayKey={dayKey}
            isExcused={kind === 'excused'}
          />
        ) : undefined
      }
    />
  );
});

interface ExcuseButtonProps {
  member: WarPlayer;
  dayKey: string;
  isExcused: boolean;
}

function ExcuseButton({
  member: {tag, name},
  dayKey,
  isExcused,
}: ExcuseButtonProps): ReactElement {
  const {t} = useTranslation();
  const setIsExcused = useExcusedMembersStore(state => state.setIsExcused);

  function toggleExcuse(): void {
    setIsExcused(dayKey, tag, !isExcused);
    if (!isExcused) {
      showUndoToast(t('war.member.excused', {name}), () =>
        setIsExcused(dayKey, tag, false),
      );
    }
  }

  return (
    <IconButton
      variant="plain"
      icon={isExcused ? BellOff : Bell}
      color={isExcused ? 'gold' : 'textSecondary'}
      label={t(isExcused ? 'war.member.remind' : 'war.member.excuse', {name})}
      onPress={toggleExcuse}
      style={styles.excuse}
    />
  );
}

const styles = StyleSheet.create({excuse: {marginLeft: -8, marginRight: -12}});
