import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import type {ArchetypeList} from '~/api/schema';
import {AppText} from '~/components/ui/appText';
import {IconButton} from '~/components/ui/iconButton';
import {InfoButton} from '~/components/ui/infoButton';
import {Panel} from '~/components/ui/panel';
import {Row} from '~/components/ui/row';
import {
  computeMapLayout,
  findArchetypeAt,
} from '~/domain/archetypeMap/mapLayout';
import {MAX_ZOOM} from '~/domain/archetypeMap/viewport';
import {useMeasuredWidth} from '~/hooks/useMeasuredWidth';
import {colors, radii, spacing} from '~/theme';
import {ElixirAxis, ThreeCrownAxis} from './mapAxes';
import {MapCanvas} from './mapCanvas';
import {MapLabels} from './mapLabels';
import {MapLegend} from './mapLegend';
import {useMapGestures} from './useMapGestures';

const ESTIMATED_SIDE_MARGINS = 70;
const ZOOM_STEP = 2;
const DIMMED_OPACITY = 0.2;

interface ArchetypeScatterProps {
  list: ArchetypeList;
  height: number;
  playerArchetype: string | null;
  /** When set, all other archetypes are dimmed. */
  matchingArchetypes: string[] | null;
  onSelect(archetype: string): void;
}

export function ArchetypeScatter({
  list,
  height,
  playerArchetype,
  matchingArchetypes,
  onSelect,
}: ArchetypeScatterProps): ReactElement {
  const {t} = useTranslation();
  const [width, handleLayout] = useMeasuredWidth(ESTIMATED_SIDE_MARGINS);
  const size = {width, height};
  const {viewport, gesture, zoomAt} = useMapGestures(size, point => {
    const archetype = findArchetypeAt(layout, point);
    if (archetype !== null) {
      onSelect(archetype);
    }
  });
  const layout = computeMapLayout(
    list.items,
    size,
    viewport,
    matchingArchetypes ?? [playerArchetype ?? ''],
  );
  // The centre of the map can be empty, so the zoom buttons keep the largest bubble in view.
  const zoomFocus = layout.bubbles[0] ?? {x: width / 2, y: height / 2};
  const emphasis = {
    playerArchetype,
    getOpacity: (archetype: string) =>
      matchingArchetypes?.includes(archetype) === false ? DIMMED_OPACITY : 1,
  };

  return (
    <Panel style={styles.panel}>
      <Row gap="xs">
        <AppText variant="caption" color="text" style={styles.axisTitle}>
          {t('cards.map.threeCrownAxis')}
        </AppText>
        <InfoButton
          title={t('cards.map.infoTitle')}
          message={t('cards.map.info')}
        />
        <View style={styles.spacer} />
        <IconButton
          variant="plain"
          icon={ZoomOut}
          label={t('cards.map.zoomOut')}
          isDisabled={viewport.zoom === 1}
          onPress={() => zoomAt(1 / ZOOM_STEP, zoomFocus)}
        />
        <IconButton
          variant="plain"
          icon={ZoomIn}
          label={t('cards.map.zoomIn')}
          isDisabled={viewport.zoom === MAX_ZOOM}
          onPress={() => zoomAt(ZOOM_STEP, zoomFocus)}
        />
      </Row>
      <View style={styles.plotRow}>
        <ThreeCrownAxis ticks={layout.threeCrownTicks} />
        <GestureDetector
          gesture={gesture}
          touchAction={viewport.zoom > 1 ? 'none' : 'pan-y'}>
          <View
            accessible
            role="img"
            aria-label={t('cards.map.description')}
            onLayout={handleLayout}
            // In a browser, the click that follows a tap would land on the sheet that the tap opened.
            onTouchEnd={event => event.cancelable && event.preventDefault()}
            style={[styles.plot, {height}]}>
            <MapCanvas
              layout={layout}
              size={size}
              averageWinRate={list.averageWinRate}
              {...emphasis}
            />
            <MapLabels labels={layout.labels} {...emphasis} />
          </View>
        </GestureDetector>
      </View>
      <ElixirAxis ticks={layout.elixirTicks} />
      <AppText variant="caption" color="elixir" isCentered>
        {t('cards.map.elixirAxis')}
      </AppText>
      <MapLegend
        averageWinRate={list.averageWinRate}
        hasPlayerDeck={list.items.some(
          stat => stat.archetype === playerArchetype,
        )}
        hasLowData={list.items.some(stat => stat.isLowData)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: 0, paddingTop: 0, paddingHorizontal: 6},
  axisTitle: {flexShrink: 1, marginLeft: spacing.xs},
  spacer: {flexGrow: 1},
  plotRow: {flexDirection: 'row', marginBottom: 2},
  plot: {
    flex: 1,
    borderRadius: radii.inset,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
});
