import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSuggestions, type PartialDeck} from '~/api/suggestions';
import {DataStamp} from '~/components/ui/dataStamp';
import {ScreenList} from '~/components/ui/screenList';
import {usePullToRefresh} from '~/components/ui/usePullToRefresh';
import {DECK_SIZE} from '~/domain/deck';
import {addCard} from '~/domain/deckDraft';
import {createDeckCard, type Slots} from '~/domain/deckSlots';
import {useBuilderCollection} from '~/hooks/useBuilderCollection';
import {useDraftEditor} from '~/hooks/useDraftEditor';
import {useIsOnline} from '~/hooks/useIsOnline';
import {spacing} from '~/theme';
import {SuggestionRow} from './suggestionRow';
import {SuggestionsHeader} from './suggestionsHeader';
import {SuggestionsPlaceholder} from './suggestionsPlaceholder';

interface SuggestionsListProps {
  slots: Slots;
  partialDeck: PartialDeck;
  /** Scrolls with the suggestions, and is all that the list shows for a full deck. */
  header: ReactNode;
  onPressAllCards(): void;
}

export function SuggestionsList({
  slots,
  partialDeck,
  header,
  onPressAllCards,
}: SuggestionsListProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const editor = useDraftEditor();
  const {getSlotRuleCard} = useBuilderCollection();
  const hasEmptySlot = partialDeck.cardIds.length < DECK_SIZE;
  const query = useSuggestions(partialDeck, hasEmptySlot);
  const list = isOnline ? query.data : undefined;
  const refreshControl = usePullToRefresh(async () =>
    hasEmptySlot ? query.refetch() : undefined,
  );

  return (
    <ScreenList
      data={list?.items ?? []}
      keyExtractor={suggestion => String(suggestion.cardId)}
      refreshControl={refreshControl}
      header={
        <>
          {header}
          {hasEmptySlot && (
            <SuggestionsHeader
              partialDeck={partialDeck}
              list={list}
              onPressAllCards={onPressAllCards}
            />
          )}
        </>
      }
      renderItem={({item: suggestion}) => {
        const card = createDeckCard(suggestion.cardId, suggestion.form);
        const addedCard = addCard(slots, card, getSlotRuleCard).find(
          slot => slot?.cardId === card.cardId,
        );
        return (
          <SuggestionRow
            suggestion={suggestion}
            card={addedCard ?? card}
            averageWinRate={list?.averageWinRate}
            onAdd={() => editor.addCard(card)}
          />
        );
      }}
      empty={hasEmptySlot && <SuggestionsPlaceholder query={query} />}
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={
        list && (
          <DataStamp
            updatedAt={list.updatedAt}
            details={t('common.battleCount', {count: list.battleCount})}
            isSampleData={list.isSampleData}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: {paddingTop: spacing.md},
});
