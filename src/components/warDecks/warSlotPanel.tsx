import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import {DeckStrip} from '~/components/decks/deckStrip';
import {AppText} from '~/components/ui/appText';
import {Button} from '~/components/ui/button';
import {IconButton} from '~/components/ui/iconButton';
import {Panel} from '~/components/ui/panel';
import {
  ScalePressable,
  WIDE_PRESSED_SCALE,
} from '~/components/ui/scalePressable';
import {getCardIds} from '~/domain/deck';
import {calculateAverageElixir} from '~/domain/elixir';
import {formatDecimal} from '~/domain/format';
import {
  findWarDeckConflicts,
  getWarDeckName,
  type WarDeck,
  type WarDeckSlots,
} from '~/domain/warDecks/warDeckSet';
import {useCopyDeck} from '~/hooks/useCopyDeck';
import {useUnownedCardIds} from '~/hooks/useUnownedCardIds';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {spacing} from '~/theme';
import {ConflictRow} from './conflictRow';
import {DeckHeading} from './deckHeading';

interface WarSlotPanelProps {
  deck: WarDeck;
  slotIndex: number;
  slots: WarDeckSlots;
  onChange(): void;
}

export function WarSlotPanel({
  deck,
  slotIndex,
  slots,
  onChange,
}: WarSlotPanelProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCardCatalog();
  const copyDeck = useCopyDeck();
  const unownedIds = useUnownedCardIds(deck);
  const number = slotIndex + 1;
  const name = getWarDeckName(deck, catalog);
  const cardIds = getCardIds(deck);
  const elixir = formatDecimal(calculateAverageElixir(cardIds, catalog));
  const conflicts = findWarDeckConflicts(slots);

  return (
    <Panel testID="war-deck" style={styles.panel}>
      <DeckHeading
        number={number}
        name={name}
        details={t('warDecks.elixir', {elixir})}>
        <IconButton
          variant="plain"
          icon={Pencil}
          label={t('warDecks.check.changeDeck', {number})}
          onPress={onChange}
        />
        <Button
          size="small"
          label={t('warDecks.copy')}
          accessibilityLabel={t('warDecks.copyLabel', {number})}
          onPress={() => copyDeck(deck)}
        />
      </DeckHeading>
      <ScalePressable
        aria-label={t('warDecks.open', {name})}
        pressedScale={WIDE_PRESSED_SCALE}
        onPress={() => navigation.navigate('DeckDetail', {deck})}>
        <DeckStrip
          cards={deck.cards}
          getTileProps={({cardId}) => ({
            hasConflict: conflicts.includes(cardId),
            isDimmed: unownedIds.includes(cardId),
          })}
        />
      </ScalePressable>
      {unownedIds.length > 0 && (
        <AppText variant="caption" color="gold">
          {t('warDecks.check.unowned', {
            names: unownedIds.map(id => catalog.getCard(id).name).join(', '),
          })}
        </AppText>
      )}
      {cardIds
        .filter(cardId => conflicts.includes(cardId))
        .map(cardId => (
          <ConflictRow
            key={cardId}
            cardId={cardId}
            deck={deck}
            slotIndex={slotIndex}
            slots={slots}
          />
        ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.sm},
});
