import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import type {MetaDeck} from '~/api/schema';
import type {CardCatalog} from '~/domain/cardCatalog';
import {formatCount, formatDecimal, formatPercent} from '~/domain/format';
import {i18n} from '~/i18n/i18n';
import {MIN_TOUCH_SIZE, spacing} from '~/theme';
import {AppText} from '../ui/appText';
import {Badge, RankBadge} from '../ui/badge';
import {Button} from '../ui/button';
import {Row} from '../ui/row';
import {ScalePressable, WIDE_PRESSED_SCALE} from '../ui/scalePressable';
import {surfaceStyles} from '../ui/surfaceStyles';
import {DeckGrid} from './deckGrid';
import {DeckRowFigures} from './deckRowFigures';
import {ROW_PADDING, useDeckRowLayout} from './deckRowLayout';
import {describeWinRateChange, WinRateChange} from './winRateChange';

const HIGHLIGHTED_RANK_COUNT = 3;

interface DeckRowProps {
  deck: MetaDeck;
  averageWinRate: number;
  rank?: number;
  /** The linked player plays this deck. */
  isCurrentDeck?: boolean;
  onOpen(deck: MetaDeck): void;
  onCopy(deck: MetaDeck): void;
}

export const DeckRow = memo(DeckRowView);

function DeckRowView({
  deck,
  averageWinRate,
  rank,
  isCurrentDeck = false,
  onOpen,
  onCopy,
}: DeckRowProps): ReactElement {
  const catalog = useCardCatalog();
  const {isStacked, figuresWidth, gridMargin, titleLength} = useDeckRowLayout();
  const family = i18n.t(`decks.families.${deck.family}`);
  const hasRoomForFamily = deck.name.length + family.length <= titleLength;
  return (
    <View
      testID="deckRow"
      style={[surfaceStyles.raised, surfaceStyles.highlight]}>
      <ScalePressable
        aria-label={describeDeck(deck, catalog)}
        onPress={() => onOpen(deck)}
        pressedScale={WIDE_PRESSED_SCALE}
        style={styles.content}>
        <Row>
          {rank !== undefined && (
            <RankBadge
              rank={rank}
              isHighlighted={rank <= HIGHLIGHTED_RANK_COUNT}
            />
          )}
          <Row isWrapping style={styles.fill}>
            <AppText testID="deckName" variant="heading" style={styles.name}>
              {deck.name}
            </AppText>
            {isCurrentDeck ? (
              <Badge tone="gold" label={i18n.t('decks.row.yourDeck')} />
            ) : (
              hasRoomForFamily && <Badge label={family} />
            )}
          </Row>
          {deck.winRateChange !== null && (
            <WinRateChange change={deck.winRateChange} />
          )}
        </Row>
        <View style={[styles.body, !isStacked && styles.sideBySide]}>
          <View aria-hidden style={!isStacked && styles.fill}>
            <DeckGrid cards={deck.deck.cards} estimatedMargin={gridMargin} />
          </View>
          <View
            style={
              isStacked
                ? [styles.figureRow, {marginRight: figuresWidth}]
                : [styles.figureColumn, {width: figuresWidth}]
            }>
            <DeckRowFigures deck={deck} averageWinRate={averageWinRate} />
          </View>
        </View>
      </ScalePressable>
      <Button
        size="small"
        label={i18n.t('decks.copy.short')}
        accessibilityLabel={i18n.t('decks.copy.named', {name: deck.name})}
        onPress={() => onCopy(deck)}
        style={[styles.copy, {width: figuresWidth}]}
      />
    </View>
  );
}

function describeDeck(deck: MetaDeck, catalog: CardCatalog): string {
  return [
    i18n.t('decks.row.summary', {
      name: deck.name,
      winRate: formatPercent(deck.winRate),
      battles: formatCount(deck.battles),
      elixir: formatDecimal(deck.avgElixir),
    }),
    deck.winRateChange !== null && describeWinRateChange(deck.winRateChange),
    deck.deck.cards.map(card => catalog.getCard(card.cardId).name).join(', '),
  ]
    .filter(Boolean)
    .join('. ');
}

const styles = StyleSheet.create({
  content: {padding: ROW_PADDING, gap: ROW_PADDING},
  fill: {flex: 1},
  name: {flexShrink: 1},
  body: {gap: spacing.sm},
  sideBySide: {flexDirection: 'row'},
  figureColumn: {
    justifyContent: 'space-between',
    marginTop: -3,
    paddingBottom: MIN_TOUCH_SIZE + 2,
  },
  figureRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  copy: {position: 'absolute', right: ROW_PADDING, bottom: ROW_PADDING - 2},
});
