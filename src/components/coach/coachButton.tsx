import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '~/components/ui/button';
import {useAppNavigation} from '~/navigation/navigationHooks';

interface CoachButtonProps {
  sessionId: string;
  startedAt: string;
  /** Newest first. */
  battleIds: string[];
}

export function CoachButton(_props: CoachButtonProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="gold"
      label={t('session.coachMe')}
      onPress={() => navigation.navigate('CoachReports')}
    />
  );
}
