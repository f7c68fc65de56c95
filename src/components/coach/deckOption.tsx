import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CoachDeckOption, MetaMode} from '~/api/schema';
import {PANEL_MARGIN} from '~/components/decks/deckGrid';
import {DeckStrip} from '~/components/decks/deckStrip';
import {AppText} from '~/components/ui/appText';
import {Inset} from '~/components/ui/inset';
import {Row} from '~/components/ui/row';
import {
  ScalePressable,
  WIDE_PRESSED_SCALE,
} from '~/components/ui/scalePressable';
import {formatDecimal, formatPercent, joinDetails} from '~/domain/format';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {colors, spacing} from '~/theme';
import {CitationLink} from './citationLink';

const BORDER_WIDTH = 2;

interface DeckOptionProps {
  option: CoachDeckOption;
  label: string;
  mode: MetaMode;
  isRecommended: boolean;
}

export function DeckOption({
  option: {name, deck, meanLevel, winRate, metaBattleCount, record},
  label,
  mode,
  isRecommended,
}: DeckOptionProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Inset style={[styles.option, isRecommended && styles.recommended]}>
      <ScalePressable
        onPress={() => navigation.push('DeckDetail', {deck, mode})}
        pressedScale={WIDE_PRESSED_SCALE}
        style={styles.deck}>
        <Row>
          <View style={styles.names}>
            <AppText variant="label">{name}</AppText>
            <AppText variant="caption">
              {joinDetails(
                label,
                t('coach.deckChoice.level', {level: formatDecimal(meanLevel)}),
              )}
            </AppText>
          </View>
          <View style={styles.figures}>
            <AppText variant="figure" color={isRecommended ? 'win' : 'text'}>
              {formatPercent(winRate, 0)}
            </AppText>
            <AppText variant="caption">
              {t('coach.deckChoice.atYourLevels')}
            </AppText>
          </View>
        </Row>
        <DeckStrip
          cards={deck.cards}
          estimatedMargin={PANEL_MARGIN + 2 * (spacing.sm + BORDER_WIDTH)}
        />
        <AppText variant="caption">
          {t('coach.deckChoice.basis', {count: metaBattleCount})}
        </AppText>
      </ScalePressable>
      {record && (
        <CitationLink
          label={t('coach.deckChoice.ownRecord', {
            wins: record.wins,
            losses: record.losses,
          })}
          title={name}
          citation={record}
        />
      )}
    </Inset>
  );
}

const styles = StyleSheet.create({
  option: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.inset,
  },
  recommended: {borderColor: colors.win},
  deck: {gap: spacing.sm},
  names: {flex: 1},
  figures: {alignItems: 'flex-end'},
});
