import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, Text, View} from 'react-native';
import {getSignColor} from '~/components/battles/battleLabels';
import {TrophyChange} from '~/components/battles/trophyChange';
import {Panel} from '~/components/ui/panel';
import {Row} from '~/components/ui/row';
import {Skeleton} from '~/components/ui/skeleton';
import {StatRow, StatTile} from '~/components/ui/statTile';
import {formatDecimal, MISSING_FIGURE} from '~/domain/format';
import type {Session} from '~/domain/sessions';
import {colors, radii, spacing} from '~/theme';
import {SessionScoreButton, useScoreRingSize} from './sessionScoreButton';

interface SessionSummaryProps {
  session: Session;
  title: string;
  /** Shown under the figures. */
  children?: ReactNode;
}

export function SessionSummary({
  session,
  title,
  children,
}: SessionSummaryProps): ReactElement {
  const {t} = useTranslation();
  const {streak, netTrophies} = session;
  const streakText = t(
    streak > 0 ? 'session.stats.winStreak' : 'session.stats.lossStreak',
    {count: Math.abs(streak)},
  );
  return (
    <Panel
      title={title}
      action={netTrophies !== null && <TrophyChange change={netTrophies} />}>
      <Row>
        <SessionScoreButton session={session} />
        <View style={styles.tiles}>
          <StatRow>
            <StatTile
              label={t('session.stats.record')}
              value={
                <>
                  <Text style={styles.wins}>{session.wins}</Text>
                  {' – '}
                  <Text style={styles.losses}>{session.losses}</Text>
                </>
              }
            />
            <StatTile
              label={t('session.stats.streak')}
              value={streak === 0 ? MISSING_FIGURE : streakText}
              color={getSignColor(streak)}
            />
          </StatRow>
          <StatRow>
            <StatTile
              label={t('session.stats.threeCrowns')}
              value={session.threeCrowns}
            />
            <StatTile
              label={t(
                session.averageLeak === null
                  ? 'session.stats.noLeak'
                  : 'session.stats.leak',
              )}
              value={formatDecimal(session.averageLeak)}
              color="elixir"
            />
          </StatRow>
        </View>
      </Row>
      {children}
    </Panel>
  );
}

export function SessionSummarySkeleton(): ReactElement {
  const ringSize = useScoreRingSize();
  return (
    <Panel>
      <Skeleton width="40%" height={20} />
      <Row>
        <Skeleton width={ringSize} height={ringSize} radius={radii.pill} />
        <View style={styles.tiles}>
          <Skeleton height={54} radius={radii.inset} />
          <Skeleton height={54} radius={radii.inset} />
        </View>
      </Row>
      <Skeleton height={52} radius={radii.inset} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  tiles: {flex: 1, gap: spacing.sm},
  wins: {color: colors.win},
  losses: {color: colors.loss},
});
