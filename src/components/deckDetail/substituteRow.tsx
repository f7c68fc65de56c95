import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Copy from 'lucide-react-native/icons/copy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import type {DeckSubstitute} from '~/api/schema';
import {formatPercent} from '~/domain/format';
import {useIsNarrowScreen} from '~/hooks/useIsNarrowScreen';
import {colors, getWinRateColor, MIN_TOUCH_SIZE, spacing} from '~/theme';
import {CardTile} from '../cards/cardTile';
import {SMALL_TILE_WIDTH} from '../decks/matchupRow';
import {RecordLabel} from '../decks/recordLabel';
import {AppText} from '../ui/appText';
import {IconButton} from '../ui/iconButton';
import {Row} from '../ui/row';
import {ScalePressable, WIDE_PRESSED_SCALE} from '../ui/scalePressable';

interface SubstituteRowProps {
  substitute: DeckSubstitute;
  averageWinRate: number;
  onOpen(): void;
  onCopy(): void;
}

export function SubstituteRow({
  substitute: {removedCardId, addedCardId, winRate, battles, isLowData},
  averageWinRate,
  onOpen,
  onCopy,
}: SubstituteRowProps): ReactElement {
  const {t} = useTranslation();
  const {getCard} = useCardCatalog();
  const isNarrow = useIsNarrowScreen();
  const title = t('decks.detail.substitutes.swap', {
    added: getCard(addedCardId).name,
    removed: getCard(removedCardId).name,
  });
  return (
    <Row>
      <ScalePressable
        onPress={() => onOpen()}
        pressedScale={WIDE_PRESSED_SCALE}
        style={styles.content}>
        <Row aria-hidden style={styles.swap}>
          <CardTile cardId={removedCardId} width={SMALL_TILE_WIDTH} />
          <ArrowRight size={14} color={colors.text} strokeWidth={2.8} />
          <CardTile cardId={addedCardId} width={SMALL_TILE_WIDTH} />
        </Row>
        <View style={[styles.texts, !isNarrow && styles.sideBySide]}>
          <RecordLabel
            title={title}
            battles={battles}
            isLowData={isLowData}
            style={!isNarrow && styles.texts}
          />
          <AppText
            variant="label"
            color={getWinRateColor(winRate, averageWinRate)}>
            {formatPercent(winRate)}
          </AppText>
        </View>
      </ScalePressable>
      <IconButton
        variant="green"
        icon={Copy}
        label={t('decks.detail.substitutes.copy', {swap: title})}
        onPress={onCopy}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  swap: {columnGap: 1},
  texts: {flex: 1},
  sideBySide: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
