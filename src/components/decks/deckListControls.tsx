import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TrophyBandRange} from '~/api/schema';
import {countFilterTerms, DECK_SORT_KEYS} from '~/domain/deckList';
import {joinDetails} from '~/domain/format';
import {useIsNarrowScreen} from '~/hooks/useIsNarrowScreen';
import {useDeckListStore} from '~/store/deckListStore';
import {spacing} from '~/theme';
import {Chip, ChipRow} from '../ui/chip';
import {ModeBar} from '../ui/modeBar';
import {SortChips} from '../ui/sortChips';
import {ActiveFilterChips} from './activeFilterChips';
import {TrophyBandChips} from './trophyBandChips';

interface DeckListControlsProps {
  bands: TrophyBandRange[];
  onOpenFilters(): void;
}

export function DeckListControls({
  bands,
  onOpenFilters,
}: DeckListControlsProps): ReactElement {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const store = useDeckListStore();
  const termCount = countFilterTerms(store.filter);
  return (
    <View style={styles.controls}>
      <ModeBar mode={store.mode} onChange={store.setMode} />
      <View style={styles.chipRows}>
        <ChipRow>
          <SortChips
            options={DECK_SORT_KEYS.map(value => ({
              value,
              label: t(`decks.sort.${value}`),
              startsAscending: value === 'avgElixir',
            }))}
            order={store.sort}
            onChange={store.setSort}
          />
          <View style={styles.filterChip}>
            <Chip
              icon={SlidersHorizontal}
              label={joinDetails(
                !isNarrow && t('decks.filter.title'),
                termCount > 0 && String(termCount),
              )}
              accessibilityLabel={t('decks.filter.title')}
              isSelected={termCount > 0}
              onPress={onOpenFilters}
            />
          </View>
        </ChipRow>
        {store.mode === 'ladder' && (
          <TrophyBandChips
            bands={bands}
            selectedBand={store.trophyBand}
            onChange={store.setTrophyBand}
          />
        )}
        <ActiveFilterChips filter={store.filter} onChange={store.setFilter} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {gap: spacing.sm},
  chipRows: {gap: 5},
  filterChip: {marginLeft: 'auto'},
});
