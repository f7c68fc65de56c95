import Funnel from 'lucide-react-native/icons/funnel';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Card} from '~/api/schema';
import {CardPickerSheet} from '~/components/cards/cardPicker';
import {Chip} from '~/components/ui/chip';

interface CardFilterChipProps {
  card: Card | null;
  onChange(card: Card | null): void;
}

export function CardFilterChip({
  card,
  onChange,
}: CardFilterChipProps): ReactElement {
  const {t} = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  if (card) {
    return (
      <Chip
        isSelected
        icon={Funnel}
        trailingIcon={X}
        label={card.name}
        accessibilityLabel={t('cards.map.clearCard', {name: card.name})}
        onPress={() => onChange(null)}
      />
    );
  }
  return (
    <>
      <Chip
        icon={Funnel}
        label={t('cards.map.filterByCard')}
        onPress={() => setIsPicking(true)}
      />
      <CardPickerSheet
        isVisible={isPicking}
        title={t('cards.map.filterByCard')}
        onPick={pickedCard => {
          setIsPicking(false);
          onChange(pickedCard);
        }}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
