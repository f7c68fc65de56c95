import PartyPopper from 'lucide-react-native/icons/party-popper';
import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {PlayerProfile} from '~/api/schema';
import {
  countByStatus,
  DEFAULT_COLLECTION_OPTIONS,
  selectCollectionCards,
  type CollectionCard,
  type CollectionOptions,
} from '~/domain/collection';
import {joinDetails} from '~/domain/format';
import {spacing} from '~/theme';
import {NoCardMatchState} from '../cards/noCardMatchState';
import {DataStamp} from '../ui/dataStamp';
import {EmptyState} from '../ui/emptyState';
import type {QueryState} from '../ui/queryView';
import {ScreenList} from '../ui/screenList';
import {Skeleton} from '../ui/skeleton';
import {CollectionCell} from './collectionCell';
import {CollectionControls} from './collectionControls';
import {OwnedCardSheet} from './ownedCardSheet';
import {TowerTroopsPanel} from './towerTroopsPanel';

const MIN_CELL_WIDTH = 72;
const CELL_GAP = 7;

interface CollectionGridProps {
  query: QueryState<PlayerProfile>;
  /** Empty until the profile has loaded. */
  collection: CollectionCard[];
  options: CollectionOptions;
  onChangeOptions(options: CollectionOptions): void;
  /** Shown above the controls. */
  header: ReactNode;
}

export function CollectionGrid({
  query,
  collection,
  options,
  onChangeOptions,
  header,
}: CollectionGridProps): ReactElement {
  const {t} = useTranslation();
  const [openedCard, setOpenedCard] = useState<CollectionCard | null>(null);
  const gridWidth = useWindowDimensions().width - 2 * spacing.md;
  const columnCount = Math.floor(gridWidth / MIN_CELL_WIDTH);
  const cellWidth = Math.floor(gridWidth / columnCount) - CELL_GAP;
  const cards = useMemo(
    () => selectCollectionCards(collection, options),
    [collection, options],
  );
  const profile = query.data;
  const isFiltered = cards.length < collection.length;
  const isComplete =
    options.status === 'missing' && countByStatus(collection, 'missing') === 0;

  function showAllCards(): void {
    onChangeOptions({...DEFAULT_COLLECTION_OPTIONS, order: options.order});
  }

  return (
    <>
      <ScreenList
        query={query}
        header={
          <>
            {header}
            <CollectionControls options={options} onChange={onChangeOptions} />
            {profile && (
              <DataStamp
                query={query}
                updatedAt={profile.fetchedAt}
                details={
                  isFiltered
                    ? joinDetails(
                        t('stats.collection.shownCount', {count: cards.length}),
                        options.rarity && t(`cards.rarities.${options.rarity}`),
                      )
                    : t('stats.collection.cardCount', {
                        owned: profile.cards.length,
                        total: collection.length,
                      })
                }
              />
            )}
          </>
        }
        data={cards}
        numColumns={columnCount}
        ItemSeparatorComponent={null}
        keyExtractor={card => String(card.id)}
        renderItem={({item}) => (
          <CollectionCell
            card={item}
            width={cellWidth}
            onPress={setOpenedCard}
          />
        )}
        skeleton={[0, 1, 2].map(row => (
          <Skeleton key={row} height={cellWidth * 1.8} />
        ))}
        empty={
          isComplete ? (
            <EmptyState
              icon={PartyPopper}
              title={t('stats.collection.complete')}
              action={{
                label: t('decks.picker.showAll'),
                variant: 'blue',
                onPress: showAllCards,
              }}
            />
          ) : (
            <NoCardMatchState onShowAll={showAllCards} />
          )
        }
        ListFooterComponent={
          profile && !isFiltered ? <TowerTroopsPanel profile={profile} /> : null
        }
        ListFooterComponentStyle={styles.footer}
      />
      {openedCard && (
        <OwnedCardSheet card={openedCard} onClose={() => setOpenedCard(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({footer: {marginTop: spacing.sm}});
