import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MetaDeck} from '~/api/schema';
import {formatDecimal, formatPercent, joinDetails} from '~/domain/format';
import {colors, getWinRateColor, spacing} from '~/theme';
import {AppText} from '../ui/appText';
import {Row} from '../ui/row';
import {ScalePressable, WIDE_PRESSED_SCALE} from '../ui/scalePressable';
import {DeckStrip} from './deckStrip';

interface CompactDeckRowProps {
  deck: MetaDeck;
  averageWinRate: number;
  /** The position in its list; odd rows are striped. */
  index: number;
  onPress(): void;
}

/** A meta deck as a row of a `<Panel isFlush>`. */
export function CompactDeckRow({
  deck,
  averageWinRate,
  index,
  onPress,
}: CompactDeckRowProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={index % 2 === 1 && styles.striped}>
      <ScalePressable
        onPress={() => onPress()}
        pressedScale={WIDE_PRESSED_SCALE}
        style={styles.content}>
        <Row>
          <View style={styles.texts}>
            <AppText variant="label">{deck.name}</AppText>
            <AppText variant="caption">
              {joinDetails(
                t('common.battleCount', {count: deck.battles}),
                t('decks.row.elixir', {elixir: formatDecimal(deck.avgElixir)}),
              )}
            </AppText>
          </View>
          <AppText
            variant="figure"
            color={getWinRateColor(deck.winRate, averageWinRate)}>
            {formatPercent(deck.winRate)}
          </AppText>
        </Row>
        <DeckStrip cards={deck.deck.cards} />
      </ScalePressable>
    </View>
  );
}

const styles = StyleSheet.create({
  striped: {backgroundColor: colors.panelStripe},
  content: {padding: spacing.md, gap: spacing.sm},
  texts: {flex: 1},
});
