import Crosshair from 'lucide-react-native/icons/crosshair';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useMetaDecks} from '~/api/metaDecks';
import type {ArchetypeList, Card} from '~/api/schema';
import {Chip} from '~/components/ui/chip';
import {Row} from '~/components/ui/row';
import {EMPTY_DECK_FILTER, filterDecks} from '~/domain/deckList';
import {usePlayerArchetype} from '~/hooks/usePlayerArchetype';
import {spacing} from '~/theme';
import {ArchetypeRow} from './archetypeRow';
import {ArchetypeScatter} from './archetypeScatter';
import {ArchetypeSheet} from './archetypeSheet';
import {CardFilterChip} from './cardFilterChip';
import {MatchingDecks} from './matchingDecks';

/** With a card filter the map is shorter, so that the card's decks start on screen. */
const FILTERED_MAP_HEIGHT = 320;

interface ArchetypeExplorerProps {
  list: ArchetypeList;
  isMapShown: boolean;
  mapHeight: number;
  filterCard: Card | null;
  onChangeFilterCard(card: Card | null): void;
}

export function ArchetypeExplorer({
  list,
  isMapShown,
  mapHeight,
  filterCard,
  onChangeFilterCard,
}: ArchetypeExplorerProps): ReactElement {
  const {t} = useTranslation();
  const playerArchetype = usePlayerArchetype(list.mode);
  const playerStat = list.items.find(
    stat => stat.archetype === playerArchetype,
  );
  const decks = useMetaDecks(list.mode).data?.items;
  const [selectedArchetype, setSelectedArchetype] = useState<string | null>(
    null,
  );
  const filter = {
    ...EMPTY_DECK_FILTER,
    includedCardIds: filterCard ? [filterCard.id] : [],
  };
  const matchingArchetypes =
    filterCard && decks
      ? filterDecks(decks, filter).map(deck => deck.archetype)
      : null;

  return (
    <>
      <Row isWrapping style={styles.chips}>
        <CardFilterChip card={filterCard} onChange={onChangeFilterCard} />
        {playerStat && (
          <Chip
            icon={Crosshair}
            label={t('cards.map.yourArchetype', {
              archetype: playerStat.archetype,
            })}
            onPress={() => setSelectedArchetype(playerArchetype)}
          />
        )}
      </Row>
      {isMapShown ? (
        <ArchetypeScatter
          list={list}
          height={filterCard ? FILTERED_MAP_HEIGHT : mapHeight}
          playerArchetype={playerArchetype}
          matchingArchetypes={matchingArchetypes}
          onSelect={setSelectedArchetype}
        />
      ) : (
        <View style={styles.rows}>
          {list.items
            .filter(
              stat => matchingArchetypes?.includes(stat.archetype) ?? true,
            )
            .map(stat => (
              <ArchetypeRow
                key={stat.archetype}
                stat={stat}
                list={list}
                isPlayerArchetype={stat.archetype === playerArchetype}
                onPress={() => setSelectedArchetype(stat.archetype)}
              />
            ))}
        </View>
      )}
      {filterCard && (
        <MatchingDecks
          title={t('cards.map.decksWithCard', {name: filterCard.name})}
          mode={list.mode}
          filter={filter}
        />
      )}
      <ArchetypeSheet
        list={list}
        archetype={selectedArchetype}
        isPlayerArchetype={selectedArchetype === playerArchetype}

        onClose={() => setSelectedArchetype(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: {marginVertical: -spacing.sm, rowGap: 0},
  rows: {gap: spacing.sm},
});
