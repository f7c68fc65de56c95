import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import type {Card} from '~/api/schema';
import {type CardCategory, selectCategory} from '~/domain/cardCategories';
import {searchCards} from '~/domain/cardSearch';
import {useMeasuredWidth} from '~/hooks/useMeasuredWidth';
import {spacing} from '~/theme';
import {ListCell} from '../ui/listCell';
import {SearchField} from '../ui/searchField';
import {Sheet} from '../ui/sheet';
import {CardCategoryChips} from './cardCategoryChips';
import {CardTile, type CardTileState} from './cardTile';
import {NoCardMatchState} from './noCardMatchState';

const MIN_CELL_WIDTH = 68;
const CELL_PADDING = 4;

interface CardPickerProps {
  onPick(card: Card): void;
  getTileProps?(card: Card): CardTileState;
  /** Defaults to every card. */
  cards?: Card[];
}

/** A grid of cards under a search field and category chips. It fills its parent's height. */
export function CardPicker({
  onPick,
  getTileProps,
  cards,
}: CardPickerProps): ReactElement {
  const {t} = useTranslation();
  const catalog = useCardCatalog();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<CardCategory>('all');
  const [width, handleLayout] = useMeasuredWidth(2 * spacing.md);
  const listRef = useRef<FlashListRef<Card>>(null);
  const columnCount = Math.max(1, Math.floor(width / MIN_CELL_WIDTH));
  const tileWidth = Math.floor(width / columnCount) - 2 * CELL_PADDING;
  const matchingCards = useMemo(
    () =>
      searchCards(selectCategory(cards ?? catalog.cards, category), searchText),
    [cards, catalog, category, searchText],
  );
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [category, searchText]);

  function showAllCards(): void {
    setSearchText('');
    setCategory('all');
  }

  return (
    <View style={styles.picker}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('decks.picker.search')}
      />
      <CardCategoryChips selectedCategory={category} onChange={setCategory} />
      <View onLayout={handleLayout} style={styles.grid}>
        <FlashList
          CellRendererComponent={ListCell}
          ref={listRef}
          data={matchingCards}
          numColumns={columnCount}
          keyExtractor={card => String(card.id)}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{disabled: true}}
          renderItem={({item: card}) => (
            <View style={styles.cell}>
              <CardTile
                cardId={card.id}
                width={tileWidth}
                onPress={() => onPick(card)}
                {...getTileProps?.(card)}
              />
            </View>
          )}
          ListEmptyComponent={<NoCardMatchState onShowAll={showAllCards} />}
        />
      </View>
    </View>
  );
}

interface CardPickerSheetProps extends CardPickerProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
  /** Shown above the search field. */
  header?: ReactNode;
  actions?: ReactNode;
}

export function CardPickerSheet({
  onPick,
  getTileProps,
  cards,
  header,
  ...sheetProps
}: CardPickerSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} isScrollable={false}>
      {header}
      <CardPicker onPick={onPick} getTileProps={getTileProps} cards={cards} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: {flex: 1, gap: spacing.sm},
  grid: {flex: 1, marginHorizontal: -CELL_PADDING},
  cell: {alignItems: 'center', paddingTop: 6, paddingBottom: 3},
});
