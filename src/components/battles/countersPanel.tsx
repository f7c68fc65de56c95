import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import type {BattleInsight} from '~/api/schema';
import {CardTile} from '~/components/cards/cardTile';
import {AppText} from '~/components/ui/appText';
import {Badge} from '~/components/ui/badge';
import {ListRow} from '~/components/ui/listRow';
import {Panel} from '~/components/ui/panel';
import {useAppNavigation} from '~/navigation/navigationHooks';

const TILE_WIDTH = 38;

interface CountersPanelProps {
  insight: BattleInsight;
}

export function CountersPanel({
  insight: {counters, isCounterDataLow},
}: CountersPanelProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {getCard} = useCardCatalog();
  return (
    <Panel
      isFlush={counters.length > 0}
      title={t('session.battle.counters.title')}
      info={t('session.battle.counters.info')}
      action={
        isCounterDataLow && <Badge tone="warning" label={t('common.lowData')} />
      }>
      {counters.length === 0 && (
        <AppText color="textSecondary">
          {t(
            isCounterDataLow
              ? 'session.battle.counters.lowData'
              : 'session.battle.counters.none',
          )}
        </AppText>
      )}
      {counters.map((cardId, index) => (
        <ListRow
          key={cardId}
          index={index + 1}
          leading={<CardTile cardId={cardId} width={TILE_WIDTH} />}
          title={getCard(cardId).name}
          subtitle={t(
            index === 0
              ? 'session.battle.counters.strongest'
              : 'session.battle.counters.other',
          )}
          onPress={() => navigation.push('CardDetail', {cardId})}
        />
      ))}
    </Panel>
  );
}
