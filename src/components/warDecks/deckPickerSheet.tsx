import Layers from 'lucide-react-native/icons/layers';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '~/components/ui/emptyState';
import {ScreenList} from '~/components/ui/screenList';
import {SegmentedBar} from '~/components/ui/segmentedBar';
import {Sheet} from '~/components/ui/sheet';
import {getCardIds} from '~/domain/deck';
import type {WarDeck} from '~/domain/warDecks/warDeckSet';
import {
  DECK_CHOICE_SOURCES,
  type DeckChoice,
  type DeckChoiceSource,
  useDeckChoices,
} from '~/hooks/useDeckChoices';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {useSavedDecksStore} from '~/store/savedDecksStore';
import {spacing} from '~/theme';
import {DeckChoiceRow} from './deckChoiceRow';

interface DeckPickerSheetProps {
  title: string;
  /** The cards of the other decks. Decks that repeat fewer of them are listed first. */
  usedCardIds: number[];
  /** Disables the decks that hold a card which the player does not own. */
  isOwnedOnly?: boolean;
  actions?: ReactNode;
  onPick(deck: WarDeck): void;
  onClose(): void;
}

export function DeckPickerSheet({
  usedCardIds,
  isOwnedOnly = false,
  onPick,
  ...sheetProps
}: DeckPickerSheetProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const hasSavedDecks = useSavedDecksStore(state => state.decks.length > 0);
  const [source, setSource] = useState<DeckChoiceSource>(
    hasSavedDecks ? 'saved' : 'meta',
  );
  const {choices, query} = useDeckChoices(source);
  const countRepeats = ({deck}: DeckChoice): number =>
    getCardIds(deck).filter(cardId => usedCardIds.includes(cardId)).length;

  function openBuilder(): void {
    sheetProps.onClose();
    navigation.popTo('Tabs', {screen: 'Builder'});
  }

  const emptyAction =
    source === 'meta' || source === 'builder'
      ? {label: t('warDecks.picker.openBuilder'), onPress: openBuilder}
      : {
          label: t('warDecks.picker.showMeta'),
          onPress: () => setSource('meta'),
        };

  return (
    <Sheet isVisible isScrollable={false} {...sheetProps}>
      <SegmentedBar<DeckChoiceSource>
        accessibilityLabel={t('warDecks.picker.source')}
        options={DECK_CHOICE_SOURCES.map(value => ({
          value,
          label: t(`warDecks.picker.sources.${value}`),
        }))}
        value={source}
        onChange={setSource}
      />
      <View style={styles.list}>
        <ScreenList
          key={source}
          query={query}
          data={[...choices].sort(
            (first, second) => countRepeats(first) - countRepeats(second),
          )}
          keyExtractor={choice => choice.key}
          renderItem={({item: choice}) => (
            <DeckChoiceRow
              choice={choice}
              usedCardIds={usedCardIds}
              isOwnedOnly={isOwnedOnly}
              onPress={() => onPick(choice.deck)}
            />
          )}
          empty={
            <EmptyState
              icon={Layers}
              title={t(`warDecks.picker.empty.${source}`)}
              action={{...emptyAction, variant: 'blue'}}
            />
          }
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The list has a screen's padding, which the sheet already provides.
  list: {flex: 1, marginHorizontal: -spacing.md, marginTop: -spacing.sm},
});
