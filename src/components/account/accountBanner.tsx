import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccountQuery} from '~/api/account';
import {Banner} from '~/components/ui/banner';
import {useIsOnline} from '~/hooks/useIsOnline';
import {getErrorMessage} from '~/i18n/getErrorMessage';

/** Shown while the account and entitlement on screen could not be refreshed. */
export function AccountBanner(): ReactElement | null {
  const {t} = useTranslation();
  const {error, refetch, isFetching} = useAccountQuery();
  const isOnline = useIsOnline();
  if (!error) {
    return null;
  }
  const retry = {
    label: t('common.retry'),
    onPress: refetch,
    isLoading: isFetching,
  };
  return (
    <Banner
      tone="notice"
      title={t('account.refreshFailed')}
      message={getErrorMessage(error)}
      action={isOnline ? retry : undefined}
    />
  );
}
