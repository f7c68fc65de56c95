import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {WarDay, WarStatus} from '~/api/schema';
import {groupMembers} from '~/domain/war/memberGroups';
import {buildStatusText} from '~/domain/war/statusText';
import {useNow} from '~/hooks/useNow';
import {useExcusedTags} from '~/store/excusedMembersStore';
import {SharePreviewButton} from './sharePreviewButton';

interface ShareStatusButtonProps {
  status: WarStatus;
  day: WarDay;
}

export function ShareStatusButton({
  status,
  day,
}: ShareStatusButtonProps): ReactElement {
  const {t} = useTranslation();
  const groups = groupMembers(status, useExcusedTags(status));
  const excusedCount = groups.excused.length;
  return (
    <SharePreviewButton
      label={t('war.share.status')}
      text={buildStatusText(status, day, groups, useNow())}
      note={
        excusedCount > 0
          ? t('war.share.excusedNote', {count: excusedCount})
          : undefined
      }
    />
  );
}
