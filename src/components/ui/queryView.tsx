import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '~/hooks/useIsOnline';
import {getErrorMessage} from '~/i18n/getErrorMessage';
import {Banner} from './banner';
import {ErrorState} from './errorState';
import {OfflineBanner} from './offlineBanner';
import {SkeletonGroup, SkeletonRows} from './skeleton';

export type QueryState<Data = unknown> = Pick<
  UseQueryResult<Data, unknown>,
  'error' | 'isFetching'
> & {
  data: Data | undefined;
  refetch(): Promise<unknown>;
};

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** `Skeleton` blocks in the final layout. */
  skeleton?: ReactNode;
  /** Pass false when the screen already shows a `QueryBanner`. */
  hasBanner?: boolean;
  children(data: Data): ReactNode;
}

/** Renders a query's loading, error and offline states, or its data under a `QueryBanner`. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonRows />,
  hasBanner = true,
  children,
}: QueryViewProps<Data>): ReactElement {
  const isOnline = useIsOnline();
  if (query.data !== undefined) {
    return (
      <>
        {hasBanner && <QueryBanner query={query} />}
        {children(query.data)}
      </>
    );
  }
  if (!query.isFetching && (query.error || !isOnline)) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}

interface QueryBannerProps {
  query: QueryState;
}

/** Says why the data on screen may be stale: the device is offline, or the last refetch failed. */
export function QueryBanner({query}: QueryBannerProps): ReactElement | null {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  if (query.data === undefined) {
    return null;
  }
  if (!isOnline) {
    return <OfflineBanner message={t('common.offlineCached')} />;
  }
  if (!query.error) {
    return null;
  }
  return (
    <Banner
      tone="notice"
      title={t('common.refreshFailed')}
      message={getErrorMessage(query.error)}
      action={{
        label: t('common.retry'),
        onPress: () => query.refetch(),
        isLoading: query.isFetching,
      }}
    />
  );
}
