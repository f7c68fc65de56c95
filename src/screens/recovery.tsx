import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {Background} from '~/components/ui/background';
import {EmptyState} from '~/components/ui/emptyState';

/** Replaces the app after a render error or a failed startup. */
export function RecoveryScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Background>
      <EmptyState
        icon={LifeBuoy}
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
        action={{
          label: t('common.recovery.action'),
          onPress: resetErrorBoundary,
        }}
      />
    </Background>
  );
}
