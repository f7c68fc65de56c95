import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Card} from '~/api/schema';
import {CardPickerSheet} from '~/components/cards/cardPicker';
import {CardTile} from '~/components/cards/cardTile';
import {AppText} from '~/components/ui/appText';
import {Row} from '~/components/ui/row';

const BEST_FIT_COUNT = 4;
const TILE_WIDTH = 64;

interface ReplacementSheetProps {
  /** The card that is being replaced. */
  cardName: string;
  /** Best first. */
  replacements: Card[];
  onPick(card: Card): void;
  onClose(): void;
}

export function ReplacementSheet({
  cardName,
  replacements,
  onPick,
  onClose,
}: ReplacementSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <CardPickerSheet
      isVisible
      title={t('warDecks.conflict.sheetTitle', {name: cardName})}
      header={
        <>
          <AppText variant="label">{t('warDecks.conflict.bestFits')}</AppText>
          <Row>
            {replacements.slice(0, BEST_FIT_COUNT).map(card => (
              <CardTile
                key={card.id}
                cardId={card.id}
                width={TILE_WIDTH}
                onPress={() => onPick(card)}
              />
            ))}
          </Row>
          <AppText variant="label">{t('warDecks.conflict.allUnused')}</AppText>
        </>
      }
      cards={replacements}
      onPick={onPick}
      onClose={onClose}
    />
  );
}
