import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLLECTION_STATUSES, type CollectionOptions} from '~/domain/collection';
import {colors, spacing} from '~/theme';
import {Chip, ChipRow} from '../ui/chip';
import {SearchField} from '../ui/searchField';
import {SortChips} from '../ui/sortChips';

const RARITIES = ['common', 'rare', 'epic', 'legendary', 'champion'] as const;

const SORT_OPTIONS = [
  {value: 'level', startsAscending: false},
  {value: 'progress', startsAscending: false},
  {value: 'mastery', startsAscending: false},
  {value: 'elixir', startsAscending: true},
  {value: 'name', startsAscending: true},
] as const;

interface CollectionControlsProps {
  options: CollectionOptions;
  onChange(options: CollectionOptions): void;
}

export function CollectionControls({
  options,
  onChange,
}: CollectionControlsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.controls}>
      <SearchField
        value={options.searchText}
        onChangeText={searchText => onChange({...options, searchText})}
        placeholder={t('decks.picker.search')}
      />
      <ChipRow>
        {COLLECTION_STATUSES.map(status => (
          <Chip
            key={status}
            label={t(`stats.collection.filters.${status}`)}
            isSelected={status === options.status}
            onPress={() => onChange({...options, status})}
          />
        ))}
        <View style={styles.divider} />
        {RARITIES.map(rarity => (
          <Chip
            key={rarity}
            label={t(`cards.rarities.${rarity}`)}
            isSelected={rarity === options.rarity}
            onPress={() =>
              onChange({
                ...options,
                rarity: rarity === options.rarity ? null : rarity,
              })
            }
          />
        ))}
      </ChipRow>
      <ChipRow>
        <SortChips
          options={SORT_OPTIONS.map(option => ({
            ...option,
            label: t(`stats.collection.sort.${option.value}`),
          }))}
          order={options.order}
          onChange={order => onChange({...options, order})}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {gap: spacing.sm},
  divider: {
    alignSelf: 'center',
    width: 2,
    height: spacing.xl,
    backgroundColor: colors.panelHighlight,
  },
});
