import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ArchetypeList, ArchetypeStat} from '~/api/schema';
import {UsageRow} from '~/components/cardStats/usageRow';
import {Badge} from '~/components/ui/badge';
import {formatDecimal, formatPercent, joinDetails} from '~/domain/format';

interface ArchetypeRowProps {
  stat: ArchetypeStat;
  list: ArchetypeList;
  isPlayerArchetype: boolean;
  onPress(): void;
}

export function ArchetypeRow({
  stat,
  list,
  isPlayerArchetype,
  onPress,
}: ArchetypeRowProps): ReactElement {
  const {t} = useTranslation();
  return (
    <UsageRow
      cardId={stat.cardId}
      title={stat.archetype}
      subtitle={joinDetails(
        t('cards.elixirCost', {elixir: formatDecimal(stat.avgElixir)}),
        t('cards.map.threeCrownShare', {
          share: formatPercent(stat.threeCrownRate, 0),
        }),
      )}
      badge={
        isPlayerArchetype && (
          <Badge tone="gold" label={t('cards.map.yourDeck')} />
        )
      }
      stat={stat}
      maxUsage={list.items[0]?.usage ?? 0}
      averageWinRate={list.averageWinRate}
      onPress={onPress}
    />
  );
}
