import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '~/hooks/useIsOnline';
import {getErrorMessage} from '~/i18n/getErrorMessage';
import {EmptyState} from './emptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

/** Names the cause of a failed load and offers Retry, which is disabled offline. */
export function ErrorState({error, onRetry}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? CloudAlert : WifiOff}
      title={t(isOnline ? 'common.loadFailed' : 'common.offlineTitle')}
      message={isOnline ? getErrorMessage(error) : t('common.offlineEmpty')}
      action={{
        label: t('common.retry'),
        onPress: onRetry,
        variant: 'blue',
        isDisabled: !isOnline,
      }}
    />
  );
}
