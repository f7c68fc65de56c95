import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CardStatList} from '~/api/schema';
import {DataStamp} from '~/components/ui/dataStamp';
import type {QueryState} from '~/components/ui/queryView';
import {joinDetails} from '~/domain/format';
import {formatPeriod} from '~/domain/metaLabels';

type MetaContext = Omit<CardStatList, 'items'>;

interface MetaStampProps {
  query: QueryState<MetaContext>;
}

/** The sample size, period and age of a meta response. */
export function MetaStamp({query}: MetaStampProps): ReactElement | null {
  const {t} = useTranslation();
  if (!query.data) {
    return null;
  }
  const {battleCount, updatedAt, isSampleData} = query.data;
  return (
    <DataStamp
      details={joinDetails(
        t('common.battleCount', {count: battleCount}),
        formatPeriod(query.data),
      )}
      updatedAt={updatedAt}
      isSampleData={isSampleData}
      query={query}
    />
  );
}
