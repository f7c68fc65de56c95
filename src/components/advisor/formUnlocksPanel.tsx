import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import type {FormUnlock} from '~/api/schema';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {CardTile} from '../cards/cardTile';
import {ListRow} from '../ui/listRow';
import {Panel} from '../ui/panel';
import {formatFormName} from './advisorLabels';

const TILE_WIDTH = 36;

interface FormUnlocksPanelProps {
  unlocks: FormUnlock[];
}

export function FormUnlocksPanel({
  unlocks,
}: FormUnlocksPanelProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCardCatalog();
  if (unlocks.length === 0) {
    return null;
  }
  return (
    <Panel
      isFlush
      title={t('advisor.upgrades.formsTitle')}
      info={t('advisor.upgrades.formsInfo')}>
      {unlocks.map(({deckNames, ...card}, index) => (
        <ListRow
          key={index}
          index={index + 1}
          leading={<CardTile {...card} width={TILE_WIDTH} />}
          title={formatFormName(card, catalog)}
          subtitle={t('advisor.upgrades.formDecks', {
            names: deckNames.join(', '),
          })}
          onPress={() =>
            navigation.push('CardDetail', {cardId: card.cardId, mode: 'ladder'})
          }
        />
      ))}
    </Panel>
  );
}
