import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MemberEfficiency} from '~/api/schema';
import {formatDecimal, formatSigned, joinDetails} from '~/domain/format';
import {describeEfficiency, formatAttendance} from '~/domain/war/efficiency';
import {useIsNarrowScreen} from '~/hooks/useIsNarrowScreen';
import {useLinkedTag} from '~/store/profileStore';
import type {ColorName} from '~/theme';
import {AppText} from '../ui/appText';
import {Badge, RankBadge} from '../ui/badge';
import {ListRow} from '../ui/listRow';
import {WeekBars} from './weekBars';

/** A smaller change in medals per deck is within the week-to-week noise. */
const MIN_NOTABLE_TREND = 10;

interface EfficiencyRowProps {
  member: MemberEfficiency;
  index: number;
  onPress(): void;
}

export function EfficiencyRow({
  member,
  index,
  onPress,
}: EfficiencyRowProps): ReactElement {
  const {t} = useTranslation();
  const isLinkedPlayer = useLinkedTag() === member.tag;
  const isNarrow = useIsNarrowScreen();
  return (
    <ListRow
      testID="efficiencyRow"
      index={index}
      title={member.name}
      titleColor={isLinkedPlayer ? 'gold' : undefined}
      leading={<RankBadge rank={index + 1} isHighlighted={isLinkedPlayer} />}
      badge={
        member.isLowData && member.decksUsed > 0 ? (
          <Badge tone="warning" label={t('common.lowData')} />
        ) : undefined
      }
      subtitle={joinDetails(
        formatAttendance(member),
        !isNarrow &&
          member.decksUsed > 0 &&
          t('war.standings.decksUsed', {count: member.decksUsed}),
      )}
      accessibilityLabel={describeEfficiency(member)}
      onPress={onPress}
      trailing={
        <>
          <WeekBars weeks={member.weeks} />
          <View style={styles.figures}>
            <AppText variant="figure">
              {formatDecimal(member.medalsPerDeck, 0)}
            </AppText>
            {member.trend !== null && (
              <AppText variant="caption" color={getTrendColor(member.trend)}>
                {formatSigned(member.trend, 0)}
              </AppText>
            )}
          </View>
        </>
      }
    />
  );
}

function getTrendColor(trend: number): ColorName {
  if (Math.abs(trend) < MIN_NOTABLE_TREND) {
    return 'textSecondary';
  }
  return trend > 0 ? 'win' : 'loss';
}

const styles = StyleSheet.create({
  figures: {minWidth: 36, alignItems: 'flex-end'},
});
