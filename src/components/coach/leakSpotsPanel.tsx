import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CoachLeak} from '~/api/schema';
import {AppText} from '~/components/ui/appText';
import {Panel} from '~/components/ui/panel';
import {StatRow, StatTile} from '~/components/ui/statTile';
import {formatDecimal, joinDetails} from '~/domain/format';
import {CitationLink} from './citationLink';
import {ComparisonRow} from './comparisonRow';
import {FindingPicture} from './findingPicture';
import {useOpenCitation} from './useOpenCitation';

/** The share of its track that the longest bar fills. */
const LONGEST_BAR_SHARE = 0.9;

interface LeakSpotsPanelProps {
  leak: CoachLeak;
  /** Whether there were enough battles to look for hotspots. */
  hasSearched: boolean;
}

export function LeakSpotsPanel({
  leak,
  hasSearched,
}: LeakSpotsPanelProps): ReactElement {
  const {t} = useTranslation();
  const openCitation = useOpenCitation();
  const {hotspots} = leak;
  const fullScale =
    Math.max(...hotspots.map(item => item.medianLeak)) / LONGEST_BAR_SHARE;

  return (
    <Panel
      title={t('coach.leak.title')}
      info={t('coach.leak.info')}
      caption={t('coach.leak.unit')}>
      <StatRow>
        <StatTile
          value={formatDecimal(leak.medianLeak)}
          label={t('coach.leak.now', {count: leak.battleCount})}
          color="elixir"
        />
        {leak.earlierMedianLeak !== null && (
          <StatTile
            value={formatDecimal(leak.earlierMedianLeak)}
            label={t('coach.leak.earlier')}
          />
        )}
        <StatTile
          value={formatDecimal(leak.typicalLeak)}
          label={t('coach.leak.typical')}
        />
      </StatRow>
      {hotspots.map(hotspot => {
        const title = t(`coach.leak.dimensions.${hotspot.dimension}`, {
          name: hotspot.name,
        });
        return (
          <ComparisonRow
            key={hotspot.dimension}
            picture={
              <FindingPicture
                cardId={hotspot.cardId}
                icon={Hourglass}
                iconColor="elixir"
              />
            }
            title={title}
            figure={formatDecimal(hotspot.medianLeak)}
            details={joinDetails(
              t('common.battleCount', {count: hotspot.battleCount}),
              t('coach.leak.otherwise', {
                leak: formatDecimal(hotspot.otherMedianLeak),
              }),
            )}
            color="elixir"
            share={hotspot.medianLeak / fullScale}
            referenceShare={hotspot.otherMedianLeak / fullScale}
            isSignificant={hotspot.isSignificant}
            onPress={() => openCitation(title, hotspot)}
          />
        );
      })}
      {hasSearched && hotspots.length === 0 && (
        <AppText color="textSecondary">{t('coach.leak.even')}</AppText>
      )}
      <CitationLink
        label={t('coach.leak.worst')}
        citation={{battleIds: leak.worstBattleIds}}
      />
    </Panel>
  );
}
