import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClanEfficiency, MemberEfficiency} from '~/api/schema';
import {
  formatCount,
  formatDate,
  formatDecimal,
  formatPercent,
  formatSigned,
  joinDetails,
  MISSING_FIGURE,
} from '~/domain/format';
import {formatRole} from '~/domain/war/labels';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {LineChart} from '../charts/lineChart';
import {Button} from '../ui/button';
import {SectionHeader} from '../ui/sectionHeader';
import {Sheet} from '../ui/sheet';
import {StatRow, StatTile} from '../ui/statTile';

interface MemberEfficiencySheetProps {
  member: MemberEfficiency;
  efficiency: ClanEfficiency;
  onClose(): void;
}

export function MemberEfficiencySheet({
  member,
  efficiency,
  onClose,
}: MemberEfficiencySheetProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const points = efficiency.weeks.map(({endedAt, possibleDecks}, index) => {
    const week = member.weeks[index];
    return {
      label: formatDate(endedAt),
      value: week?.medalsPerDeck ?? null,
      detail: t('war.efficiency.weekDetail', {
        used: week?.decksUsed ?? 0,
        total: possibleDecks,
      }),
    };
  });

  function openProfile(): void {
    onClose();
    navigation.navigate('PlayerProfile', {playerTag: member.tag});
  }

  return (
    <Sheet
      isVisible
      title={t('war.segments.efficiency')}
      onClose={onClose}
      actions={
        <Button
          isFlexible
          variant="blue"
          label={t('war.efficiency.openProfile')}
          onPress={openProfile}
        />
      }>
      <SectionHeader
        title={member.name}
        caption={joinDetails(
          formatRole(member.role),
          t('war.standings.decksUsed', {count: member.decksUsed}),
        )}
      />
      <StatRow>
        <StatTile
          color="gold"
          value={formatDecimal(member.medalsPerDeck, 0)}
          label={t('war.efficiency.medalsPerDeck')}
        />
        <StatTile
          value={formatPercent(member.attendance, 0)}
          label={t('war.efficiency.attendance')}
        />
        <StatTile
          value={
            member.trend === null
              ? MISSING_FIGURE
              : formatSigned(member.trend, 0)
          }
          label={t('war.efficiency.trend')}
        />
      </StatRow>
      <LineChart
        points={points}
        formatValue={formatCount}
        accessibilityLabel={t('war.efficiency.chart')}
        reference={
          efficiency.medalsPerDeck === null
            ? undefined
            : {
                value: efficiency.medalsPerDeck,
                label: t('war.efficiency.clanAverage'),
              }
        }
      />
    </Sheet>
  );
}
