import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import {Chip} from '~/components/ui/chip';
import {Row} from '~/components/ui/row';
import {showUndoToast} from '~/components/ui/toast';
import {DeckPickerSheet} from '~/components/warDecks/deckPickerSheet';
import {
  EMPTY_PLAN_OPTIONS,
  listLockedCardIds,
  lockDeck,
  type PlanOptions,
  toggleExclusion,
} from '~/domain/warDecks/planOptions';
import {useIsOnline} from '~/hooks/useIsOnline';
import {ExclusionSheet} from './exclusionSheet';

interface PlanControlsProps {
  options: PlanOptions;
  onChange(options: PlanOptions): void;
}

export function PlanControls({
  options,
  onChange,
}: PlanControlsProps): ReactElement {
  const {t} = useTranslation();
  const {getCard} = useCardCatalog();
  const isDisabled = !useIsOnline();
  const [sheet, setSheet] = useState<'lock' | 'exclude' | null>(null);
  const {lockedDeckKeys, excludedCardIds} = options;

  function applyOptions(newOptions: PlanOptions): void {
    onChange(newOptions);
    setSheet(null);
  }

  function resetOptions(): void {
    onChange(EMPTY_PLAN_OPTIONS);
    showUndoToast(t('warDecks.builder.resetDone'), () => onChange(options));
  }

  return (
    <Row isWrapping>
      <Chip
        icon={Lock}
        label={t('warDecks.builder.lockOwnDeck')}
        isDisabled={isDisabled}
        onPress={() => setSheet('lock')}
      />
      <Chip
        icon={Ban}
        label={t('warDecks.builder.exclude')}
        isDisabled={isDisabled}
        onPress={() => setSheet('exclude')}
      />
      {lockedDeckKeys.length + excludedCardIds.length > 0 && (
        <Chip
          icon={RotateCcw}
          label={t('warDecks.builder.reset')}
          isDisabled={isDisabled}
          onPress={resetOptions}
        />
      )}
      {excludedCardIds.map(getCard).map(({id, name}) => (
        <Chip
          key={id}
          isSelected
          label={name}
          trailingIcon={X}
          accessibilityLabel={t('warDecks.builder.include', {name})}
          isDisabled={isDisabled}
          onPress={() => onChange(toggleExclusion(options, id))}
        />
      ))}
      {sheet === 'lock' && (
        <DeckPickerSheet
          isOwnedOnly
          title={t('warDecks.builder.lockOwnDeckTitle')}
          usedCardIds={listLockedCardIds(options)}
          onPick={deck => applyOptions(lockDeck(options, deck))}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'exclude' && (
        <ExclusionSheet initialOptions={options} onClose={applyOptions} />
      )}
    </Row>
  );
}
