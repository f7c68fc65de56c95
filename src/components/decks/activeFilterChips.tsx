import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import {
  CARD_RULES,
  type DeckFilter,
  toggleArchetype,
  toggleCardRule,
} from '~/domain/deckList';
import {Chip, ChipRow} from '../ui/chip';

interface ActiveFilterChipsProps {
  filter: DeckFilter;
  onChange(filter: DeckFilter): void;
}

/** One chip per term of `filter`; pressing a chip removes its term. */
export function ActiveFilterChips({
  filter,
  onChange,
}: ActiveFilterChipsProps): ReactElement | null {
  const {t} = useTranslation();
  const {getCard} = useCardCatalog();
  const terms = [
    ...CARD_RULES.flatMap(rule =>
      filter[rule].map(cardId => ({
        key: `${rule}${cardId}`,
        label: t(`decks.filter.terms.${rule}`, {name: getCard(cardId).name}),
        remainingFilter: toggleCardRule(filter, rule, cardId),
      })),
    ),
    ...filter.archetypes.map(archetype => ({
      key: archetype,
      label: archetype,
      remainingFilter: toggleArchetype(filter, archetype),
    })),
  ];
  if (terms.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      {terms.map(({key, label, remainingFilter}) => (
        <Chip
          key={key}
          label={label}
          accessibilityLabel={t('decks.filter.remove', {label})}
          isSelected
          trailingIcon={X}
          onPress={() => onChange(remainingFilter)}
        />
      ))}
    </ChipRow>
  );
}
