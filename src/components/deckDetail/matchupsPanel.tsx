import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {MetaDeckDetail} from '~/api/schema';
import {selectKeyMatchups} from '~/domain/deckDetail';
import {formatPercent} from '~/domain/format';
import {MatchupRow} from '../decks/matchupRow';
import {AppText} from '../ui/appText';
import {Panel} from '../ui/panel';
import {ShowAllButton} from './showAllButton';

interface MatchupsPanelProps {
  detail: MetaDeckDetail;
}

export function MatchupsPanel({
  detail: {matchups, matchupBasis, archetype, averageWinRate},
}: MatchupsPanelProps): ReactElement {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const keyMatchups = selectKeyMatchups(matchups);
  const average = formatPercent(averageWinRate);
  const isCollapsible = keyMatchups.length < matchups.length;
  const shownMatchups = [...(isExpanded ? matchups : keyMatchups)].sort(
    (first, second) => second.winRate - first.winRate,
  );
  return (
    <Panel
      title={t('decks.detail.matchups.title')}
      caption={t('decks.detail.matchups.average', {average})}
      info={t('decks.detail.matchups.info', {average})}>
      {matchups.length === 0 && (
        <AppText color="textSecondary">
          {t('decks.detail.matchups.empty')}
        </AppText>
      )}
      {matchups.length > 0 && matchupBasis === 'archetype' && (
        <AppText variant="caption" color="gold">
          {t('decks.detail.matchups.archetypeBasis', {archetype})}
        </AppText>
      )}
      {shownMatchups.map(matchup => (
        <MatchupRow
          key={matchup.archetype}
          cardId={matchup.cardId}
          title={matchup.archetype}
          record={matchup}
          isLowData={matchup.isLowData}
          averageWinRate={averageWinRate}
        />
      ))}
      {isCollapsible && (
        <ShowAllButton
          label={t('decks.detail.matchups.showAll', {count: matchups.length})}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </Panel>
  );
}
