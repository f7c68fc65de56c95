import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import {type Deck, getCardIds} from '~/domain/deck';
import {isLowDataDeck} from '~/domain/deckDetail';
import {calculateAverageElixir, calculateCycleCost} from '~/domain/elixir';
import {
  formatCompactCount,
  formatDecimal,
  formatPercent,
  MISSING_FIGURE,
} from '~/domain/format';
import type {DeckFigures} from '~/hooks/useDeckFigures';
import {useIsNarrowScreen} from '~/hooks/useIsNarrowScreen';
import {getWinRateColor} from '~/theme';
import {StatRow, StatTile} from '../ui/statTile';

interface DeckStatTilesProps {
  deck: Deck;
  /** Without figures, the elixir costs are still shown. */
  figures: DeckFigures | undefined;
}

export function DeckStatTiles({
  deck,
  figures,
}: DeckStatTilesProps): ReactElement {
  const {t} = useTranslation();
  const catalog = useCardCatalog();
  const isNarrow = useIsNarrowScreen();
  const cardIds = getCardIds(deck);
  const record = figures?.record;
  const winRate = record?.winRate ?? null;

  const recordTiles = (
    <>
      <StatTile
        value={formatPercent(winRate)}
        color={
          figures && isLowDataDeck(figures)
            ? 'textSecondary'
            : getWinRateColor(winRate, figures?.averageWinRate)
        }
        label={
          record
            ? t('decks.detail.margin', {
                margin: formatDecimal(record.margin * 100),
              })
            : t('common.winRate')
        }
      />
      <StatTile
        value={
          figures ? formatCompactCount(record?.battles ?? 0) : MISSING_FIGURE
        }
        label={t('common.battles')}
      />
    </>
  );
  const elixirTiles = (
    <>
      <StatTile
        value={formatDecimal(calculateAverageElixir(cardIds, catalog))}
        color="elixir"
        label={t('decks.detail.averageElixir')}
      />
      <StatTile
        value={String(calculateCycleCost(cardIds, catalog))}
        label={t('decks.detail.cycle')}
      />
    </>
  );

  return isNarrow ? (
    <View style={styles.rows}>
      <StatRow>{recordTiles}</StatRow>
      <StatRow>{elixirTiles}</StatRow>
    </View>
  ) : (
    <StatRow>
      {recordTiles}
      {elixirTiles}
    </StatRow>
  );
}

const styles = StyleSheet.create({rows: {gap: 6}});
