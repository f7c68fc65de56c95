import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CARD_CATEGORIES, type CardCategory} from '~/domain/cardCategories';
import {Chip, ChipRow} from '../ui/chip';

interface CardCategoryChipsProps {
  selectedCategory: CardCategory;
  onChange(category: CardCategory): void;
}

export function CardCategoryChips({
  selectedCategory,
  onChange,
}: CardCategoryChipsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ChipRow>
      {CARD_CATEGORIES.map(category => (
        <Chip
          key={category}
          label={t(`decks.picker.categories.${category}`)}
          isSelected={category === selectedCategory}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipRow>
  );
}
