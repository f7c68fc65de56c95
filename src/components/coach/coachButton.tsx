import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '~/components/ui/button';
import {getSessionId, type Session} from '~/domain/sessions';
import {useCoachRequest} from '~/hooks/useCoachRequest';

interface CoachButtonProps {
  session: Session;
  isFlexible?: boolean;
}

export function CoachButton({
  session,
  isFlexible,
}: CoachButtonProps): ReactElement {
  const {t} = useTranslation();
  const request = useCoachRequest(getSessionId(session));
  return (
    <Button
      variant="gold"
      label={t('session.coachMe')}
      isFlexible={isFlexible}
      {...request}
    />
  );
}
