import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ArchetypeList} from '~/api/schema';
import {AppText} from '~/components/ui/appText';
import {Badge} from '~/components/ui/badge';
import {Row} from '~/components/ui/row';
import {Sheet} from '~/components/ui/sheet';
import {StatRow, StatTile} from '~/components/ui/statTile';
import {EMPTY_DECK_FILTER} from '~/domain/deckList';
import {formatDecimal, formatPercent, joinDetails} from '~/domain/format';
import {getWinRateColor} from '~/theme';
import {MatchingDecks} from './matchingDecks';

interface ArchetypeSheetProps {
  list: ArchetypeList;
  /** Null hides the sheet. */
  archetype: string | null;
  isPlayerArchetype: boolean;
  onClose(): void;
}

export function ArchetypeSheet({
  list,
  archetype,
  isPlayerArchetype,
  onClose,
}: ArchetypeSheetProps): ReactElement | null {
  const {t} = useTranslation();
  const stat = list.items.find(item => item.archetype === archetype);
  if (!stat) {
    return null;
  }
  return (
    <Sheet isVisible title={stat.archetype} onClose={onClose}>
      <Row isWrapping>
        <AppText color="textSecondary">
          {joinDetails(
            t(`decks.families.${stat.family}`),
            t('common.battleCount', {count: stat.battles}),
          )}
        </AppText>
        {isPlayerArchetype && (
          <Badge tone="gold" label={t('cards.map.yourDeck')} />
        )}
        {stat.isLowData && <Badge tone="warning" label={t('common.lowData')} />}
      </Row>
      <StatRow>
        <StatTile
          value={formatPercent(stat.winRate)}
          color={
            stat.isLowData
              ? 'text'
              : getWinRateColor(stat.winRate, list.averageWinRate)
          }
          label={t('cards.detail.winRateWithMargin', {
            margin: formatDecimal(stat.margin * 100),
          })}
        />
        <StatTile
          value={formatPercent(stat.usage)}
          color="blue"
          label={t('cards.usage')}
        />
        <StatTile
          value={formatDecimal(stat.avgElixir)}
          color="elixir"
          label={t('cards.map.averageElixir')}
        />
        <StatTile
          value={formatPercent(stat.threeCrownRate, 0)}
          color="gold"
          label={t('cards.map.threeCrowns')}
        />
      </StatRow>
      <MatchingDecks
        title={t('cards.map.mostPlayedDecks')}
        mode={list.mode}
        filter={{...EMPTY_DECK_FILTER, archetypes: [stat.archetype]}}
        onBeforeOpen={onClose}
      />
    </Sheet>
  );
}
