import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import type {CardSuggestion} from '~/api/schema';
import {CardTile} from '~/components/cards/cardTile';
import {AppText} from '~/components/ui/appText';
import {Badge} from '~/components/ui/badge';
import {IconButton} from '~/components/ui/iconButton';
import {Panel} from '~/components/ui/panel';
import {Row} from '~/components/ui/row';
import type {DeckCard} from '~/domain/deck';
import {
  formatCompactCount,
  formatDecimal,
  formatPercent,
  formatSigned,
} from '~/domain/format';
import {getWinRateColor, spacing} from '~/theme';

interface SuggestionRowProps {
  suggestion: CardSuggestion;
  /** The card in the form that it would take in the deck. */
  card: DeckCard;
  averageWinRate?: number;
  onAdd(): void;
}

export function SuggestionRow({
  suggestion,
  card,
  averageWinRate,
  onAdd,
}: SuggestionRowProps): ReactElement {
  const {t} = useTranslation();
  const {name} = useCardCatalog().getCard(card.cardId);
  const {winRate, isLowData, collectionFit} = suggestion;
  const battles = t('builder.suggestions.battles', {
    count: suggestion.battles,
    battles: formatCompactCount(suggestion.battles),
  });

  return (
    <Panel testID="suggestion" style={styles.panel}>
      <Row>
        <Row accessible style={styles.fill}>
          <CardTile {...card} width={38} />
          <View style={styles.fill}>
            <Row gap="xs" isWrapping>
              <AppText variant="heading" style={styles.name}>
                {name}
              </AppText>
              {isLowData && (
                <Badge tone="warning" label={t('common.lowData')} />
              )}
            </Row>
            <AppText variant="caption">
              <AppText variant="caption" color="elixir">
                {t('builder.suggestions.cost', {
                  cost: suggestion.elixir ?? '?',
                })}
              </AppText>
              {` · ${t('builder.shortAverageElixir', {elixir: formatDecimal(suggestion.avgElixir)})}`}
            </AppText>
            {collectionFit && (
              <AppText
                variant="caption"
                color={getWinRateColor(collectionFit.winRateChange, 0)}>
                {t('builder.suggestions.fit', {
                  level: collectionFit.level,
                  change: formatSigned(collectionFit.winRateChange * 100),
                })}
              </AppText>
            )}
          </View>
          <View style={styles.figures}>
            <AppText
              variant="figure"
              color={
                isLowData ? 'text' : getWinRateColor(winRate, averageWinRate)
              }>
              {formatPercent(winRate)}
            </AppText>
            <AppText variant="caption">{battles}</AppText>
            {suggestion.basis === 'pairs' && (
              <AppText variant="caption">
                {t('builder.suggestions.perPair')}
              </AppText>
            )}
          </View>
        </Row>
        <IconButton
          variant="gold"
          icon={Plus}
          label={t('builder.suggestions.add', {name})}
          onPress={onAdd}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {paddingVertical: spacing.sm, paddingHorizontal: spacing.sm},
  fill: {flex: 1},
  name: {flexShrink: 1},
  figures: {alignItems: 'flex-end'},
});
