import Swords from 'lucide-react-native/icons/swords';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CoachMatchup, CoachMatchups} from '~/api/schema';
import {AppText} from '~/components/ui/appText';
import {Panel} from '~/components/ui/panel';
import {formatPercent, joinDetails} from '~/domain/format';
import {getWinRateColor} from '~/theme';
import {countBattles, getWinRate} from './coachLabels';
import {ComparisonRow} from './comparisonRow';
import {FindingPicture} from './findingPicture';
import {useOpenCitation} from './useOpenCitation';

interface WeakMatchupsPanelProps {
  matchups: CoachMatchups | null;
}

export function WeakMatchupsPanel({
  matchups,
}: WeakMatchupsPanelProps): ReactElement {
  const {t} = useTranslation();
  const {archetypes = [], cards = [], bestArchetype} = matchups ?? {};
  return (
    <Panel title={t('coach.matchups.title')} info={t('coach.matchups.info')}>
      {archetypes.length + cards.length === 0 && (
        <AppText color="textSecondary">
          {t(matchups ? 'coach.matchups.none' : 'coach.matchups.lowData')}
        </AppText>
      )}
      <MatchupGroup title={t('coach.matchups.archetypes')} items={archetypes} />
      <MatchupGroup title={t('coach.matchups.cards')} items={cards} />
      <MatchupGroup
        title={t('coach.matchups.best')}
        items={bestArchetype ? [bestArchetype] : []}
      />
    </Panel>
  );
}

interface MatchupGroupProps {
  title: string;
  items: CoachMatchup[];
}

function MatchupGroup({title, items}: MatchupGroupProps): ReactElement | null {
  const {t} = useTranslation();
  const openCitation = useOpenCitation();
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <AppText variant="figureSmall" color="textSecondary">
        {title}
      </AppText>
      {items.map(({name, cardId, record, isSignificant}) => (
        <ComparisonRow
          key={name}
          picture={<FindingPicture cardId={cardId} icon={Swords} />}
          title={name}
          figure={formatPercent(getWinRate(record), 0)}
          details={joinDetails(
            t('coach.wonOf', {wins: record.wins, count: countBattles(record)}),
            t('coach.expected', {
              rate: formatPercent(record.expectedWinRate, 0),
            }),
          )}
          color={getWinRateColor(getWinRate(record), record.expectedWinRate)}
          share={getWinRate(record)}
          referenceShare={record.expectedWinRate}
          isSignificant={isSignificant}
          onPress={() => openCitation(name, record)}
        />
      ))}
    </>
  );
}
