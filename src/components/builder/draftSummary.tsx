import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import {AppText} from '~/components/ui/appText';
import {DECK_SIZE} from '~/domain/deck';
import {calculateAverageElixir} from '~/domain/elixir';
import {formatDecimal} from '~/domain/format';

/** The window width, at normal font scale, from which the full texts fit beside three buttons. */
const MIN_FULL_TEXT_WIDTH = 380;

interface DraftSummaryProps {
  cardIds: number[];
}

export function DraftSummary({cardIds}: DraftSummaryProps): ReactElement {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const elixir = formatDecimal(
    calculateAverageElixir(cardIds, useCardCatalog()),
  );
  const count = cardIds.length;
  const isFull = count === DECK_SIZE;
  const isShort = !isFull && width / fontScale < MIN_FULL_TEXT_WIDTH;

  function describeElixir(): string {
    if (count === 0) {
      return t(isShort ? 'builder.shortEmptyHint' : 'builder.emptyHint');
    }
    if (isFull) {
      return t('builder.averageElixir', {elixir});
    }
    return t(isShort ? 'builder.shortAverageElixir' : 'builder.elixirSoFar', {
      elixir,
    });
  }

  return (
    <View accessible aria-live="polite" style={styles.summary}>
      <AppText variant="label">
        {t(isShort ? 'builder.shortCardCount' : 'builder.cardCount', {
          count,
          total: DECK_SIZE,
        })}
      </AppText>
      <AppText variant="caption">{describeElixir()}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {flex: 1},
});
