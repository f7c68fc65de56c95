import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {WarDeckPlan} from '~/api/schema';
import {Panel} from '~/components/ui/panel';
import {StatRow, StatTile} from '~/components/ui/statTile';
import {calculateMeanLevel, EVEN_CHANCE} from '~/domain/battle';
import {formatDecimal, formatPercent} from '~/domain/format';
import {getWinRateColor} from '~/theme';

interface PlanSummaryProps {
  plan: Pick<WarDeckPlan, 'decks' | 'expectedWinRate' | 'opponentLevel'>;
}

export function PlanSummary({plan}: PlanSummaryProps): ReactElement | null {
  const {t} = useTranslation();
  if (plan.expectedWinRate === null) {
    return null;
  }
  const meanLevel = calculateMeanLevel(plan.decks.flatMap(deck => deck.cards));
  return (
    <Panel
      title={t('warDecks.builder.summaryTitle')}
      info={t('warDecks.builder.info')}>
      <StatRow>
        <StatTile
          value={formatPercent(plan.expectedWinRate)}
          color={getWinRateColor(plan.expectedWinRate, EVEN_CHANCE)}
          label={t('warDecks.builder.expectedWinRate')}
        />
        <StatTile
          value={formatDecimal(meanLevel)}
          label={t('warDecks.builder.meanLevel')}
        />
        <StatTile
          value={formatDecimal(plan.opponentLevel)}
          label={t('warDecks.builder.opponentLevel')}
        />
      </StatRow>
    </Panel>
  );
}
