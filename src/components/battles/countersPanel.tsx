import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {BattleRound} from '~/api/schema';
import {CardTile} from '~/components/cards/cardTile';
import {AppText} from '~/components/ui/appText';
import {Badge} from '~/components/ui/badge';
import {Panel} from '~/components/ui/panel';
import {Row} from '~/components/ui/row';
import {useAppNavigation} from '~/navigation/navigationHooks';

const TILE_WIDTH = 60;

interface CountersPanelProps {
  round: BattleRound;
}

export function CountersPanel({round}: CountersPanelProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {counters, isCounterDataLow} = round.insight;
  return (
    <Panel
      title={t('session.battle.counters.title')}
      info={t('session.battle.counters.info')}
      action={
        isCounterDataLow && <Badge tone="warning" label={t('common.lowData')} />
      }>
      {counters.length === 0 ? (
        <AppText color="textSecondary">
          {t(
            isCounterDataLow
              ? 'session.battle.counters.lowData'
              : 'session.battle.counters.none',
          )}
        </AppText>
      ) : (
        <Row isWrapping>
          {counters.map(cardId => (
            <CardTile
              key={cardId}
              cardId={cardId}
              width={TILE_WIDTH}
              onPress={() => navigation.push('CardDetail', {cardId})}
            />
          ))}
        </Row>
      )}
    </Panel>
  );
}
