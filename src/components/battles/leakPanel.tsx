import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {BattleRound} from '~/api/schema';
import {AppText} from '~/components/ui/appText';
import {Inset} from '~/components/ui/inset';
import {Panel} from '~/components/ui/panel';
import {ProgressBar} from '~/components/ui/progressBar';
import {Row} from '~/components/ui/row';
import {getScoreColor} from '~/components/ui/scoreRing';
import {formatCount, formatDecimal} from '~/domain/format';
import {spacing} from '~/theme';

/** A full elixir bar. Smaller leaks are drawn against it, so that they look small. */
const MIN_FULL_SCALE_LEAK = 10;

interface LeakPanelProps {
  round: BattleRound;
  playerName: string;
  opponentName: string;
}

/** Both players' elixir leak, and the player's elixir score. */
export function LeakPanel({
  round,
  playerName,
  opponentName,
}: LeakPanelProps): ReactElement {
  const {t} = useTranslation();
  const {elixirLeaked, oppElixirLeaked, insight} = round;
  const {elixirScore} = insight;
  const fullScale = Math.max(
    MIN_FULL_SCALE_LEAK,
    elixirLeaked ?? 0,
    oppElixirLeaked ?? 0,
  );
  return (
    <Panel
      title={t('session.battle.leak.title')}
      info={t('session.battle.leak.info')}>
      {elixirLeaked === null ? (
        <AppText color="textSecondary">
          {t('session.battle.leak.unavailable')}
        </AppText>
      ) : (
        <>
          <LeakRow
            name={playerName}
            leak={elixirLeaked}
            seconds={insight.leakSeconds}
            fullScale={fullScale}
          />
          <LeakRow
            name={opponentName}
            leak={oppElixirLeaked}
            seconds={insight.oppLeakSeconds}
            fullScale={fullScale}
          />
        </>
      )}
      {elixirScore && (
        <Inset accessible style={styles.score}>
          <AppText
            variant="figureLarge"
            color={getScoreColor(elixirScore.score)}>
            {elixirScore.score}
          </AppText>
          <View style={styles.flexible}>
            <AppText variant="label">{t('session.battle.leak.score')}</AppText>
            <AppText variant="caption">
              {t('session.battle.leak.scoreBasis', {
                mode: t(`common.modes.${elixirScore.mode}`),
                battleCount: formatCount(elixirScore.battleCount),
              })}
            </AppText>
          </View>
        </Inset>
      )}
    </Panel>
  );
}

interface LeakRowProps {
  name: string;
  leak: number | null;
  seconds: number | null;
  fullScale: number;
}

function LeakRow({name, leak, seconds, fullScale}: LeakRowProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View accessible style={styles.leak}>
      <Row>
        <AppText numberOfLines={1} style={styles.flexible}>
          {name}
        </AppText>
        <AppText variant="figureSmall" color="elixir">
          {formatDecimal(leak)}
        </AppText>
        <AppText variant="caption">
          {seconds === null
            ? t('common.notAvailable')
            : t('session.battle.leak.seconds', {seconds: Math.round(seconds)})}
        </AppText>
      </Row>
      <ProgressBar progress={(leak ?? 0) / fullScale} color="elixir" />
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: {flex: 1},
  leak: {gap: spacing.xs},
  score: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
});
