import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatDecimal} from '~/domain/format';
import {countOverCommits, sumLeakedSeconds} from '~/domain/trainer/mistakes';
import {countStoppedPushes} from '~/domain/trainer/round';
import type {TrainerResult} from '~/domain/trainer/trainerResult';
import {useTrainerStore} from '~/store/trainerStore';
import {spacing} from '~/theme';
import {Panel} from '../ui/panel';
import {Row} from '../ui/row';
import {ScoreRing} from '../ui/scoreRing';
import {StatRow, StatTile} from '../ui/statTile';

interface RoundSummaryProps {
  result: TrainerResult;
}

export function RoundSummary({
  result: {score, mistakes, round},
}: RoundSummaryProps): ReactElement {
  const {t} = useTranslation();
  const bestScore = useTrainerStore(state => state.bestScore);
  const leakedSeconds = formatDecimal(sumLeakedSeconds(mistakes));

  return (
    <Panel>
      <Row gap="md" isWrapping style={styles.summary}>
        <ScoreRing score={score} label={t('trainer.round.score')} />
        <View style={styles.tiles}>
          <StatRow>
            <StatTile
              value={t('trainer.result.seconds', {seconds: leakedSeconds})}
              label={t('trainer.result.leaked')}
              color="elixir"
            />
            <StatTile
              value={countOverCommits(mistakes)}
              label={t('trainer.result.overCommits')}
            />
          </StatRow>
          <StatRow>
            <StatTile
              value={`${countStoppedPushes(round)}/${round.pushes.length}`}
              label={t('trainer.result.stopped')}
            />
            <StatTile
              value={bestScore}
              label={t('trainer.result.best')}
              color="gold"
            />
          </StatRow>
        </View>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: {justifyContent: 'center'},
  tiles: {flexGrow: 1, flexBasis: 200, gap: spacing.sm},
});
