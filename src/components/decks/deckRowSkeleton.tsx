import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '~/theme';
import {CARD_ASPECT_RATIO} from '../cards/cardTile';
import {Panel} from '../ui/panel';
import {Row} from '../ui/row';
import {Skeleton} from '../ui/skeleton';
import {GRID_GAP} from './deckGrid';
import {ROW_PADDING, useDeckRowLayout} from './deckRowLayout';

export function DeckRowSkeleton(): ReactElement {
  const {isStacked, figuresWidth} = useDeckRowLayout();
  const cardRow = (
    <Row style={styles.cardRow}>
      {[0, 1, 2, 3].map(column => (
        <View key={column} style={styles.card}>
          <Skeleton style={styles.fill} />
        </View>
      ))}
    </Row>
  );
  return (
    <Panel style={styles.panel}>
      <Row>
        <Skeleton width={25} height={25} />
        <Skeleton width="45%" height={16} />
      </Row>
      <View style={[styles.body, !isStacked && styles.sideBySide]}>
        <View style={[styles.body, !isStacked && styles.fill]}>
          {cardRow}
          {cardRow}
        </View>
        <View style={[styles.figures, isStacked && styles.sideBySide]}>
          <Skeleton width={figuresWidth * 0.8} height={28} />
          <Skeleton width={figuresWidth * 0.7} />
          <Skeleton width={figuresWidth} height={40} radius={radii.button} />
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {padding: ROW_PADDING, gap: ROW_PADDING},
  fill: {flex: 1},
  body: {gap: spacing.sm},
  sideBySide: {flexDirection: 'row'},
  cardRow: {columnGap: GRID_GAP},
  card: {flex: 1, aspectRatio: CARD_ASPECT_RATIO},
  figures: {justifyContent: 'space-between'},
});
