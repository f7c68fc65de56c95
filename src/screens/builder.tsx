import Bookmark from 'lucide-react-native/icons/bookmark';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import {DeckCheckPanel} from '~/components/builder/deckCheckPanel';
import {DeckOutlook} from '~/components/builder/deckOutlook';
import {DraftCardPicker} from '~/components/builder/draftCardPicker';
import {DraftPanel} from '~/components/builder/draftPanel';
import {SuggestionsList} from '~/components/builder/suggestionsList';
import {Button} from '~/components/ui/button';
import {Screen} from '~/components/ui/screen';
import {DECK_SIZE, getCardIds} from '~/domain/deck';
import {findDeckProblems} from '~/domain/deckCheck';
import {getDraftDeck} from '~/domain/deckDraft';
import {useBuilderCollection} from '~/hooks/useBuilderCollection';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {useBuilderStore} from '~/store/builderStore';

export function BuilderScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCardCatalog();
  const {draft, mode} = useBuilderStore();
  const {collectionTag} = useBuilderCollection();
  const [picker, setPicker] = useState<{slotIndex?: number} | null>(null);
  const deck = getDraftDeck(draft);
  const partialDeck = {mode, cardIds: getCardIds(deck), collectionTag};
  const problems = findDeckProblems(draft.slots, catalog);

  return (
    <Screen
      title={t('builder.title')}
      isScrollable={false}
      headerRight={
        <Button
          size="small"
          variant="blue"
          icon={Bookmark}
          label={t('builder.myDecks')}
          onPress={() => navigation.navigate('MyDecks')}
        />
      }>
      <SuggestionsList
        slots={draft.slots}
        partialDeck={partialDeck}
        onPressAllCards={() => setPicker({})}
        header={
          <>
            <DraftPanel
              draft={draft}
              partialDeck={partialDeck}
              onPressEmptySlot={slotIndex => setPicker({slotIndex})}
            />
            {problems.length > 0 && (
              <DeckCheckPanel
                problems={problems}
                slots={draft.slots}
                partialDeck={partialDeck}
              />
            )}
            {deck.cards.length === DECK_SIZE && (
              <DeckOutlook
                deck={deck}
                mode={mode}
                hasProblems={problems.length > 0}
              />
            )}
          </>
        }
      />
      {picker && (
        <DraftCardPicker
          cardIds={partialDeck.cardIds}
          slotIndex={picker.slotIndex}
          onPick={() => setPicker({})}
          onClose={() => setPicker(null)}
        />
      )}
    </Screen>
  );
}
