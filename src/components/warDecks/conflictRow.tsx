import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import type {Card} from '~/api/schema';
import {CardTile} from '~/components/cards/cardTile';
import {AppText} from '~/components/ui/appText';
import {Button} from '~/components/ui/button';
import {Inset} from '~/components/ui/inset';
import {Row} from '~/components/ui/row';
import {
  ScalePressable,
  WIDE_PRESSED_SCALE,
} from '~/components/ui/scalePressable';
import {showUndoToast} from '~/components/ui/toast';
import {getCardIds} from '~/domain/deck';
import {replaceCard} from '~/domain/warDecks/replacements';
import type {WarDeck, WarDeckSlots} from '~/domain/warDecks/warDeckSet';
import {useIsNarrowScreen} from '~/hooks/useIsNarrowScreen';
import {useReplacements} from '~/hooks/useReplacements';
import {useWarDecksStore} from '~/store/warDecksStore';
import {colors, MIN_TOUCH_SIZE, spacing} from '~/theme';
import {ReplacementSheet} from './replacementSheet';

const TILE_WIDTH = 30;

interface ConflictRowProps {
  cardId: number;
  deck: WarDeck;
  slotIndex: number;
  slots: WarDeckSlots;
}

/** A repeated card of `deck` with its suggested replacement. The text opens all replacements. */
export function ConflictRow({
  cardId,
  deck,
  slotIndex,
  slots,
}: ConflictRowProps): ReactElement {
  const {t} = useTranslation();
  const {getCard} = useCardCatalog();
  const isNarrow = useIsNarrowScreen();
  const setSlot = useWarDecksStore(state => state.setSlot);
  const replacements = useReplacements(deck, cardId);
  const [isChoosing, setIsChoosing] = useState(false);
  const suggestion = replacements?.[0];
  const {name} = getCard(cardId);
  const number = slotIndex + 1;
  const otherNumbers = slots.flatMap((other, index) =>
    other && index !== slotIndex && getCardIds(other).includes(cardId)
      ? index + 1
      : [],
  );

  function swapCard(replacement: Card): void {
    // The old name may describe the removed card or the old average cost.
    const newDeck = replaceCard(deck, cardId, replacement.id, getCard);
    setSlot(slotIndex, {...newDeck, name: null});
    showUndoToast(
      t('warDecks.conflict.swapped', {removed: name, added: replacement.name}),
      () => setSlot(slotIndex, deck),
    );
  }

  return (
    <Inset style={styles.row}>
      <ScalePressable
        aria-label={t('warDecks.conflict.choose', {name, number})}
        disabled={!suggestion}
        pressedScale={WIDE_PRESSED_SCALE}
        onPress={() => setIsChoosing(true)}
        style={styles.summary}>
        <Row gap="xs">
          {!(isNarrow && suggestion) && (
            <CardTile cardId={cardId} width={TILE_WIDTH} />
          )}
          {!isNarrow && suggestion && (
            <ArrowRight
              size={14}
              color={colors.textSecondary}
              strokeWidth={3}
            />
          )}
          {suggestion && <CardTile cardId={suggestion.id} width={TILE_WIDTH} />}
        </Row>
        <View style={styles.texts}>
          <AppText variant="caption" color="loss">
            {t('warDecks.conflict.title', {
              name,
              count: otherNumbers.length,
              numbers: otherNumbers.join(', '),
            })}
          </AppText>
          <Row gap="xs">
            <AppText variant="label" style={styles.suggestion}>
              {suggestion
                ? t('warDecks.conflict.suggestion', {name: suggestion.name})
                : t(
                    `warDecks.conflict.${replacements ? 'noSuggestion' : 'searching'}`,
                  )}
            </AppText>
            {suggestion && (
              <ChevronDown size={16} color={colors.blue} strokeWidth={3} />
            )}
          </Row>
        </View>
      </ScalePressable>
      {suggestion && (
        <Button
          size="small"
          variant="gold"
          label={t('warDecks.conflict.swap')}
          accessibilityLabel={t('warDecks.conflict.swapLabel', {
            removed: name,
            added: suggestion.name,
            number,
          })}
          onPress={() => swapCard(suggestion)}
        />
      )}
      {isChoosing && replacements && (
        <ReplacementSheet
          cardName={name}
          replacements={replacements}
          onPick={swapCard}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Inset>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  texts: {flex: 1},
  suggestion: {flexShrink: 1},
});
