import Medal from 'lucide-react-native/icons/medal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClanEfficiency} from '~/api/schema';
import type {EfficiencyOrder} from '~/domain/war/efficiency';
import {useIsPro} from '~/hooks/useIsPro';
import {LockedPreview} from '../account/lockedPreview';
import {DataStamp} from '../ui/dataStamp';
import {EmptyState} from '../ui/emptyState';
import type {QueryState} from '../ui/queryView';
import {ClanQueryView} from '../war/clanQueryView';
import {StaleBanner} from '../war/staleBanner';
import {EfficiencyTable} from './efficiencyTable';
import {EXAMPLE_EFFICIENCY} from './exampleEfficiency';

interface EfficiencySegmentProps {
  query: QueryState<ClanEfficiency>;
  order: EfficiencyOrder;
  onOrderChange(order: EfficiencyOrder): void;
}

export function EfficiencySegment({
  query,
  ...orderProps
}: EfficiencySegmentProps): ReactElement {
  const {t} = useTranslation();

  if (!useIsPro()) {
    return (
      <LockedPreview
        title={t('war.efficiency.lockedTitle')}
        body={t('war.efficiency.lockedBody')}>
        <EfficiencyTable efficiency={EXAMPLE_EFFICIENCY} {...orderProps} />
      </LockedPreview>
    );
  }
  return (
    <ClanQueryView query={query}>
      {efficiency =>
        efficiency.weeks.length === 0 ? (
          <EmptyState
            icon={Medal}
            title={t('war.efficiency.emptyTitle')}
            message={t('war.efficiency.emptyMessage', {
              clan: efficiency.clanName,
            })}
          />
        ) : (
          <>
            {efficiency.isStale && (
              <StaleBanner fetchedAt={efficiency.fetchedAt} />
            )}
            <EfficiencyTable efficiency={efficiency} {...orderProps} />
            <DataStamp updatedAt={efficiency.fetchedAt} query={query} />
          </>
        )
      }
    </ClanQueryView>
  );
}
