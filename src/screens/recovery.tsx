import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {clearResponseCache} from '~/api/queryClient';
import {Background} from '~/components/ui/background';
import {EmptyState} from '~/components/ui/emptyState';

/** Replaces the app after a render error or a failed startup. */
export function RecoveryScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const {t} = useTranslation();

  function restartApp(): void {
    // A cached response may have caused the error. If storage still fails, startup reports it again.
    clearResponseCache().then(resetErrorBoundary, resetErrorBoundary);
  }

  return (
    <Background>
      <EmptyState
        icon={LifeBuoy}
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
        action={{
          label: t('common.recovery.action'),
          onPress: restartApp,
        }}
      />
    </Background>
  );
}
