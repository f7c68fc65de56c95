import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import {useLinkedProfile} from '~/api/players';
import {CardPickerSheet} from '~/components/cards/cardPicker';
import {Button} from '~/components/ui/button';
import {type PlanOptions, toggleExclusion} from '~/domain/warDecks/planOptions';

interface ExclusionSheetProps {
  initialOptions: PlanOptions;
  /** Receives all edits at once, so that they cause one request. */
  onClose(options: PlanOptions): void;
}

export function ExclusionSheet({
  initialOptions,
  onClose,
}: ExclusionSheetProps): ReactElement {
  const {t} = useTranslation();
  const {getCard} = useCardCatalog();
  const ownedCards = useLinkedProfile()?.cards;
  const [options, setOptions] = useState(initialOptions);
  const cards = useMemo(
    () => ownedCards?.map(({cardId}) => getCard(cardId)),
    [getCard, ownedCards],
  );

  return (
    <CardPickerSheet
      isVisible
      title={t('warDecks.builder.excludeTitle')}
      cards={cards}
      getTileProps={({id}) => ({
        isExcluded: options.excludedCardIds.includes(id),
        level: ownedCards?.find(({cardId}) => cardId === id)?.level,
      })}
      onPick={({id}) => setOptions(toggleExclusion(options, id))}
      onClose={() => onClose(options)}
      actions={
        <Button
          isFlexible
          label={t('common.done')}
          onPress={() => onClose(options)}
        />
      }
    />
  );
}
