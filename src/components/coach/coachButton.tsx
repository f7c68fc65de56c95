import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '~/components/ui/button';
import type {Session} from '~/domain/sessions';
import {useAppNavigation} from '~/navigation/navigationHooks';

interface CoachButtonProps {
  session: Pick<Session, 'id' | 'startedAt' | 'battleIds'>;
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
