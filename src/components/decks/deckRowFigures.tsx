import Droplet from 'lucide-react-native/icons/droplet';
import Swords from 'lucide-react-native/icons/swords';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {MetaDeck} from '~/api/schema';
import {hasFewBattles} from '~/domain/deckDetail';
import {formatCount, formatDecimal, formatPercent} from '~/domain/format';
import {i18n} from '~/i18n/i18n';
import {colors, getWinRateColor, MAX_CONTROL_FONT_SCALE} from '~/theme';
import {AppText} from '../ui/appText';
import {Row} from '../ui/row';

const TEXT_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
};

interface DeckRowFiguresProps {
  deck: MetaDeck;
  averageWinRate: number;
}

/** Two blocks, which the parent lays out in a column or a row. */
export function DeckRowFigures({
  deck,
  averageWinRate,
}: DeckRowFiguresProps): ReactElement {
  const isLowData = hasFewBattles(deck);
  return (
    <>
      <View>
        <AppText
          variant="figureLarge"
          color={getWinRateColor(deck.winRate, averageWinRate)}
          {...TEXT_PROPS}>
          {formatPercent(deck.winRate)}
        </AppText>
        <AppText
          variant="caption"
          color={isLowData ? 'gold' : undefined}
          style={styles.caption}
          {...TEXT_PROPS}>
          {i18n.t(isLowData ? 'common.lowData' : 'common.winRate')}
        </AppText>
      </View>
      <View style={styles.details}>
        <Row gap="xs">
          <Swords size={14} color={colors.textSecondary} strokeWidth={2.4} />
          <AppText variant="label" {...TEXT_PROPS}>
            {formatCount(deck.battles)}
          </AppText>
        </Row>
        <Row gap="xs">
          <Droplet size={14} color={colors.elixir} fill={colors.elixir} />
          <AppText variant="label" {...TEXT_PROPS}>
            {formatDecimal(deck.avgElixir)}
          </AppText>
          <AppText variant="caption" {...TEXT_PROPS}>
            {i18n.t('decks.row.average')}
          </AppText>
        </Row>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  caption: {marginTop: -3},
  details: {gap: 2},
});
