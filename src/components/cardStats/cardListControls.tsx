import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CardCategoryChips} from '~/components/cards/cardCategoryChips';
import {ChipRow} from '~/components/ui/chip';
import {SearchField} from '~/components/ui/searchField';
import {SortChips} from '~/components/ui/sortChips';
import type {CardListOptions} from '~/domain/cardList';

const SORT_OPTIONS = [
  {value: 'usage', startsAscending: false},
  {value: 'winRate', startsAscending: false},
  {value: 'elixir', startsAscending: true},
  {value: 'name', startsAscending: true},
] as const;

interface CardListControlsProps {
  options: CardListOptions;
  onChange(options: CardListOptions): void;
}

export function CardListControls({
  options,
  onChange,
}: CardListControlsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <SearchField
        value={options.searchText}
        onChangeText={searchText => onChange({...options, searchText})}
        placeholder={t('decks.picker.search')}
      />
      <CardCategoryChips
        selectedCategory={options.category}
        onChange={category => onChange({...options, category})}
      />
      <ChipRow>
        <SortChips
          options={SORT_OPTIONS.map(option => ({
            ...option,
            label: t(`cards.list.sort.${option.value}`),
          }))}
          order={options.order}
          onChange={order => onChange({...options, order})}
        />
      </ChipRow>
    </>
  );
}
