import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import List from 'lucide-react-native/icons/list';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useArchetypes} from '~/api/archetypes';
import type {Card} from '~/api/schema';
import {ArchetypeExplorer} from '~/components/archetypes/archetypeExplorer';
import {MetaStamp} from '~/components/cardStats/metaStamp';
import {Button} from '~/components/ui/button';
import {EmptyState} from '~/components/ui/emptyState';
import {ModeBar} from '~/components/ui/modeBar';
import {Panel} from '~/components/ui/panel';
import {QueryView} from '~/components/ui/queryView';
import {Screen} from '~/components/ui/screen';
import {Skeleton} from '~/components/ui/skeleton';
import {useRouteParams} from '~/navigation/navigationHooks';

/** The header, controls, axes, legend and stamp. */
const HEIGHT_AROUND_MAP = 376;
const MIN_MAP_HEIGHT = 340;

export function ArchetypeMapScreen(): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const safeHeight = useSafeAreaFrame().height - insets.top - insets.bottom;
  const mapHeight = Math.max(safeHeight - HEIGHT_AROUND_MAP, MIN_MAP_HEIGHT);
  const [mode, setMode] = useState(useRouteParams<'ArchetypeMap'>().mode);
  const [isMapShown, setIsMapShown] = useState(true);
  const [filterCard, setFilterCard] = useState<Card | null>(null);
  const query = useArchetypes(mode);

  return (
    <Screen
      title={t('cards.map.title')}
      onRefresh={query.refetch}
      headerRight={
        <Button
          size="small"
          variant="blue"
          icon={isMapShown ? List : ChartScatter}
          label={t(isMapShown ? 'cards.map.showList' : 'cards.map.showMap')}
          onPress={() => setIsMapShown(!isMapShown)}
        />
      }>
      <ModeBar mode={mode} onChange={setMode} />
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton width={130} height={34} radius={17} />
            <Panel>
              <Skeleton width="55%" />
              <Skeleton height={mapHeight} />
              <Skeleton />
            </Panel>
          </>
        }>
        {list =>
          list.items.length === 0 ? (
            <EmptyState
              icon={ChartScatter}
              title={t('cards.map.noBattlesTitle')}
              message={t('cards.map.noBattlesMessage')}
            />
          ) : (
            <ArchetypeExplorer
              list={list}
              isMapShown={isMapShown}
              mapHeight={mapHeight}
              filterCard={filterCard}
              onChangeFilterCard={setFilterCard}
            />
          )
        }
      </QueryView>
      <MetaStamp query={query} />
    </Screen>
  );
}
