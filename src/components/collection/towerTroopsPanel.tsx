import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import type {PlayerProfile} from '~/api/schema';
import {CardTile} from '../cards/cardTile';
import {AppText} from '../ui/appText';
import {Badge} from '../ui/badge';
import {ListRow} from '../ui/listRow';
import {Panel} from '../ui/panel';

const TILE_WIDTH = 36;

interface TowerTroopsPanelProps {
  profile: PlayerProfile;
}

export function TowerTroopsPanel({
  profile,
}: TowerTroopsPanelProps): ReactElement {
  const {t} = useTranslation();
  const {towerTroops} = useCardCatalog();
  return (
    <Panel isFlush title={t('stats.collection.towerTroops')}>
      {towerTroops.map(({id, name}, index) => {
        const owned = profile.towerTroops.find(
          troop => troop.towerTroopId === id,
        );
        return (
          <ListRow
            key={id}
            index={index + 1}
            title={name}
            leading={
              <CardTile cardId={id} width={TILE_WIDTH} isDimmed={!owned} />
            }
            badge={
              id === profile.towerTroopId && (
                <Badge tone="win" label={t('stats.collection.equipped')} />
              )
            }
            trailing={
              <AppText variant="label" color={owned ? 'text' : 'textSecondary'}>
                {owned
                  ? t('decks.card.level', {level: owned.level})
                  : t('stats.collection.notFound')}
              </AppText>
            }
          />
        );
      })}
    </Panel>
  );
}
