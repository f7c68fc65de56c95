import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isClanUnavailable, useClanEfficiency} from '~/api/clans';
import {useLinkedProfile} from '~/api/players';
import {EfficiencySegment} from '~/components/efficiency/efficiencySegment';
import {Screen} from '~/components/ui/screen';
import {SegmentedBar} from '~/components/ui/segmentedBar';
import {ClanQueryView} from '~/components/war/clanQueryView';
import {ConnectionPill} from '~/components/war/connectionPill';
import {SharePreviewButton} from '~/components/war/sharePreviewButton';
import {ShareStatusButton} from '~/components/war/shareStatusButton';
import {TodaySegment} from '~/components/war/todaySegment';
import {WarSkeleton} from '~/components/war/warSkeleton';
import {WarDecksSegment} from '~/components/warDecks/warDecksSegment';
import {
  buildEfficiencyText,
  type EfficiencyOrder,
} from '~/domain/war/efficiency';
import {useIsPro} from '~/hooks/useIsPro';
import {useLiveWar} from '~/hooks/useLiveWar';
import {useRouteParams} from '~/navigation/navigationHooks';
import type {WarSegment} from '~/navigation/routes/warRoutes';

const SEGMENTS: WarSegment[] = ['today', 'warDecks', 'efficiency'];

export function ClanWarScreen(): ReactElement {
  const {t} = useTranslation();
  const params = useRouteParams<'ClanWar'>();
  const [segment, setSegment] = useState(params?.segment ?? 'today');
  const [order, setOrder] = useState<EfficiencyOrder>({
    key: 'medalsPerDeck',
    isDescending: true,
  });
  const clan = useLinkedProfile()?.clan;
  const clanTag = clan?.tag ?? null;
  const showsEfficiency = useIsPro() && segment === 'efficiency';
  const {query: warQuery, connection} = useLiveWar(clanTag);
  const efficiencyQuery = useClanEfficiency(showsEfficiency ? clanTag : null);
  const hasClan = clanTag !== null && !isClanUnavailable(warQuery.error);
  const status = hasClan && segment === 'today' ? warQuery.data : undefined;

  async function refreshClan(): Promise<void> {
    if (clanTag !== null) {
      await (showsEfficiency ? efficiencyQuery : warQuery).refetch();
    }
  }

  function renderShareButton(): ReactNode {
    if (status?.day) {
      return <ShareStatusButton status={status} day={status.day} />;
    }
    return efficiencyQuery.data?.weeks.length ? (
      <SharePreviewButton
        label={t('war.efficiency.share')}
        text={buildEfficiencyText(efficiencyQuery.data, order)}
      />
    ) : null;
  }

  return (
    <Screen
      title={t('war.title')}
      subtitle={hasClan ? clan?.name : undefined}
      headerRight={status && <ConnectionPill connection={connection} />}
      actionBar={renderShareButton()}
      onRefresh={refreshClan}>
      <SegmentedBar<WarSegment>
        options={SEGMENTS.map(value => ({
          value,
          label: t(`war.segments.${value}`),
        }))}
        value={segment}
        onChange={setSegment}
      />
      {segment === 'today' && (
        <ClanQueryView query={warQuery} skeleton={<WarSkeleton />}>
          {data => (
            <TodaySegment
              status={data}
              query={warQuery}
              connection={connection}
              onOpenWarDecks={() => setSegment('warDecks')}
            />
          )}
        </ClanQueryView>
      )}
      {segment === 'warDecks' && <WarDecksSegment />}
      {segment === 'efficiency' && (
        <EfficiencySegment
          query={efficiencyQuery}
          order={order}
          onOrderChange={setOrder}
        />
      )}
    </Screen>
  );
}
