import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Repeat from 'lucide-react-native/icons/repeat';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import {CardTile} from '~/components/cards/cardTile';
import {IconButton} from '~/components/ui/iconButton';
import {ListRow} from '~/components/ui/listRow';
import {Row} from '~/components/ui/row';
import {DECK_SIZE, type DeckCard} from '~/domain/deck';
import {listSpecialForms} from '~/domain/deckDraft';
import {createDeckCard, getCardForm, SPECIAL_SLOTS} from '~/domain/deckSlots';
import {joinDetails} from '~/domain/format';
import {useBuilderCollection} from '~/hooks/useBuilderCollection';
import {useDraftEditor} from '~/hooks/useDraftEditor';

interface ArrangeRowProps {
  card: DeckCard | null;
  slotIndex: number;
}

export function ArrangeRow({card, slotIndex}: ArrangeRowProps): ReactElement {
  const {t} = useTranslation();
  const catalog = useCardCatalog();
  const editor = useDraftEditor();
  const {getSlotRuleCard} = useBuilderCollection();
  const specialSlot = SPECIAL_SLOTS[slotIndex];
  const slotName = specialSlot
    ? t(`builder.arrange.specialSlots.${specialSlot}`)
    : t('builder.arrange.slot', {number: slotIndex + 1});

  if (card === null) {
    return (
      <ListRow
        index={slotIndex}
        title={t('builder.arrange.empty')}
        titleColor="textSecondary"
        subtitle={slotName}
      />
    );
  }

  const {name} = catalog.getCard(card.cardId);
  const form = getCardForm(card);
  const specialForms = listSpecialForms(
    card.cardId,
    slotIndex,
    getSlotRuleCard,
  );
  const nextForm = specialForms[specialForms.indexOf(form) + 1] ?? 'base';
  const canChangeForm = nextForm !== form;

  return (
    <ListRow
      index={slotIndex}
      title={name}
      subtitle={joinDetails(
        slotName,
        canChangeForm && t(`builder.forms.${form}`),
      )}
      leading={<CardTile {...card} width={32} />}
      action={
        <Row style={styles.buttons}>
          {canChangeForm && (
            <IconButton
              variant="plain"
              color="gold"
              icon={Repeat}
              label={t('builder.arrange.changeForm', {
                name,
                form: t(`builder.forms.${nextForm}`),
              })}
              onPress={() =>
                editor.setSlot(slotIndex, createDeckCard(card.cardId, nextForm))
              }
            />
          )}
          <IconButton
            variant="plain"
            color="text"
            icon={ChevronUp}
            label={t('builder.arrange.moveUp', {name})}
            isDisabled={slotIndex === 0}
            onPress={() => editor.swapSlots(slotIndex, slotIndex - 1)}
          />
          <IconButton
            variant="plain"
            color="text"
            icon={ChevronDown}
            label={t('builder.arrange.moveDown', {name})}
            isDisabled={slotIndex === DECK_SIZE - 1}
            onPress={() => editor.swapSlots(slotIndex, slotIndex + 1)}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: {columnGap: 0},
});
