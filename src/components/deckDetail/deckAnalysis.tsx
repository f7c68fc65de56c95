import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {MetaDeckDetail} from '~/api/schema';
import {isLowDataDeck} from '~/domain/deckDetail';
import type {DeckOwnership} from '~/domain/deckOwnership';
import {formatPercent, joinDetails} from '~/domain/format';
import {formatPeriod} from '~/domain/metaLabels';
import {Banner} from '../ui/banner';
import {DataStamp} from '../ui/dataStamp';
import type {QueryState} from '../ui/queryView';
import {HardestCardsPanel} from './hardestCardsPanel';
import {MatchupsPanel} from './matchupsPanel';
import {PlayerLevelsPanel} from './playerLevelsPanel';
import {SubstitutesPanel} from './substitutesPanel';
import {TrendPanel} from './trendPanel';

interface DeckAnalysisProps {
  detail: MetaDeckDetail;
  ownership: DeckOwnership | undefined;
  query: QueryState;
}

/** The parts of the deck detail that need the server's figures. */
export function DeckAnalysis({
  detail,
  ownership,
  query,
}: DeckAnalysisProps): ReactElement {
  const {t} = useTranslation();
  const mode = t(`common.modes.${detail.mode}`);
  return (
    <>
      <DataStamp
        updatedAt={detail.updatedAt}
        details={joinDetails(mode, formatPeriod(detail))}
        isSampleData={detail.isSampleData}
        query={query}
      />
      {isLowDataDeck(detail) && (
        <Banner
          tone="notice"
          title={t('decks.detail.thin.title', {
            count: detail.record?.battles ?? 0,
            mode,
          })}
          message={t('decks.detail.thin.message', {
            winRate: formatPercent(detail.expectedWinRate, 0),
          })}
        />
      )}
      <PlayerLevelsPanel detail={detail} ownership={ownership} />
      <MatchupsPanel detail={detail} />
      <SubstitutesPanel
        detail={detail}
        missingCardIds={ownership?.missingCardIds ?? []}
      />
      <HardestCardsPanel detail={detail} />
      <TrendPanel detail={detail} />
    </>
  );
}
