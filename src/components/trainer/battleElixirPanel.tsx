import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Battle} from '~/api/schema';
import {formatDecimal} from '~/domain/format';
import {spacing} from '~/theme';
import {AppText} from '../ui/appText';
import {Panel} from '../ui/panel';
import {Row} from '../ui/row';
import {ScoreRing} from '../ui/scoreRing';
import {StatRow, StatTile} from '../ui/statTile';

interface BattleElixirPanelProps {
  battle: Battle;
}

export function BattleElixirPanel({
  battle,
}: BattleElixirPanelProps): ReactElement {
  const {t} = useTranslation();
  const {elixirScore, leakSeconds, oppLeakSeconds} = battle.insight;
  const describeLeak = (label: string, seconds: number | null): string =>
    [
      label,
      seconds === null
        ? t('common.notAvailable')
        : t('trainer.battle.aboutSeconds', {seconds: Math.round(seconds)}),
    ].join('\n');

  return (
    <Panel title={t('trainer.battle.title')} info={t('trainer.battle.info')}>
      <Row gap="md">
        <ScoreRing
          score={elixirScore?.score ?? null}
          label={t('trainer.round.score')}
        />
        <View style={styles.ranking}>
          <AppText variant="heading">
            {elixirScore
              ? t('trainer.battle.ranking', {
                  score: elixirScore.score,
                  mode: t(`common.modes.${elixirScore.mode}`),
                })
              : t('trainer.battle.noScore')}
          </AppText>
          {elixirScore && (
            <AppText variant="caption">
              {t('common.battleCount', {count: elixirScore.battleCount})}
            </AppText>
          )}
        </View>
      </Row>
      <StatRow>
        <StatTile
          value={formatDecimal(battle.elixirLeaked)}
          label={describeLeak(t('trainer.battle.playerLeak'), leakSeconds)}
          color="elixir"
        />
        <StatTile
          value={formatDecimal(battle.oppElixirLeaked)}
          label={describeLeak(t('trainer.battle.opponentLeak'), oppLeakSeconds)}
        />
      </StatRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  ranking: {flex: 1, gap: spacing.xs},
});
