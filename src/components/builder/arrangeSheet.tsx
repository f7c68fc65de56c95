import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '~/components/ui/appText';
import {Button} from '~/components/ui/button';
import {Panel} from '~/components/ui/panel';
import {Sheet} from '~/components/ui/sheet';
import type {Slots} from '~/domain/deckSlots';
import {ArrangeRow} from './arrangeRow';

interface ArrangeSheetProps {
  slots: Slots;
  onClose(): void;
}

/** Reorders cards and selects their forms with buttons, as the alternative to dragging. */
export function ArrangeSheet({
  slots,
  onClose,
}: ArrangeSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      isVisible
      title={t('builder.arrange.title')}
      onClose={onClose}
      actions={
        <Button isFlexible label={t('common.done')} onPress={onClose} />
      }>
      <AppText variant="caption">{t('builder.arrange.hint')}</AppText>
      <Panel isFlush>
        {slots.map((card, slotIndex) => (
          <ArrangeRow
            key={card?.cardId ?? `empty-${slotIndex}`}
            card={card}
            slotIndex={slotIndex}
          />
        ))}
      </Panel>
    </Sheet>
  );
}
