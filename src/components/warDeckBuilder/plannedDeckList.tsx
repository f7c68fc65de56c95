import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import type {PlannedWarDeck, WarDeckOption} from '~/api/schema';
import {AppText} from '~/components/ui/appText';
import {showUndoToast} from '~/components/ui/toast';
import {
  lockDeck,
  type PlanOptions,
  toggleExclusion,
  unlockDeck,
} from '~/domain/warDecks/planOptions';
import {useIsOnline} from '~/hooks/useIsOnline';
import {spacing} from '~/theme';
import {AlternativesSheet} from './alternativesSheet';
import {PlannedDeckPanel} from './plannedDeckPanel';

interface PlannedDeckListProps {
  decks: PlannedWarDeck[];
  /** The plan for the current `options` has not arrived yet. */
  isOutdated: boolean;
  options: PlanOptions;
  onOptionsChange(options: PlanOptions): void;
}

export function PlannedDeckList({
  decks,
  isOutdated,
  options,
  onOptionsChange,
}: PlannedDeckListProps): ReactElement {
  const {t} = useTranslation();
  const {getCard} = useCardCatalog();
  const isOnline = useIsOnline();
  const [comparedDeck, setComparedDeck] = useState<PlannedWarDeck | null>(null);

  function isLocked({deckKey}: PlannedWarDeck): boolean {
    return options.lockedDeckKeys.includes(deckKey);
  }

  function toggleLock(deck: PlannedWarDeck): void {
    onOptionsChange(
      isLocked(deck)
        ? unlockDeck(options, deck.deckKey)
        : lockDeck(options, deck),
    );
  }

  function excludeCard(cardId: number): void {
    onOptionsChange(toggleExclusion(options, cardId));
    showUndoToast(
      t('warDecks.builder.excluded', {name: getCard(cardId).name}),
      () => onOptionsChange(options),
    );
  }

  function replaceDeck(deck: PlannedWarDeck, option: WarDeckOption): void {
    const newDecks = decks.map(each =>
      each.deckKey === deck.deckKey ? option : each,
    );
    onOptionsChange({
      ...options,
      lockedDeckKeys: newDecks.map(each => each.deckKey),
    });
    setComparedDeck(null);
  }

  return (
    <View
      aria-busy={isOutdated}
      style={[styles.list, isOutdated && styles.outdated]}>
      {isOnline && decks.length > 0 && (
        <AppText variant="caption" isCentered>
          {t('warDecks.builder.hint')}
        </AppText>
      )}
      {decks.map((deck, index) => (
        <PlannedDeckPanel
          key={index}
          deck={deck}
          number={index + 1}
          isLocked={isLocked(deck)}
          actions={
            isOnline
              ? {
                  onToggleLock: () => toggleLock(deck),
                  onShowAlternatives: () => setComparedDeck(deck),
                  onExcludeCard: excludeCard,
                }
              : undefined
          }
        />
      ))}
      {comparedDeck && (
        <AlternativesSheet
          alternatives={comparedDeck.alternatives}
          onPick={option => replaceDeck(comparedDeck, option)}
          onClose={() => setComparedDeck(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md},
  outdated: {opacity: 0.55},
});
