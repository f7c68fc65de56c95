import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {BattleResult, BattleWinChance} from '~/api/schema';
import {AppText} from '~/components/ui/appText';
import {Inset} from '~/components/ui/inset';
import {Panel} from '~/components/ui/panel';
import {Row} from '~/components/ui/row';
import {WinRateBar} from '~/components/ui/winRateBar';
import {EVEN_CHANCE, getOdds} from '~/domain/battle';
import {formatCount, formatPercent, formatSigned} from '~/domain/format';
import {getWinRateColor, spacing} from '~/theme';
import {getSignColor} from './battleLabels';

interface BattleChancePanelProps {
  result: BattleResult;
  winChance: BattleWinChance | null;
}

/** The pre-battle win chance, split into card levels and matchup. */
export function BattleChancePanel({
  result,
  winChance,
}: BattleChancePanelProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Panel
      title={t('session.battle.chance.title')}
      info={t('session.battle.chance.info')}>
      {winChance === null ? (
        <AppText color="textSecondary">
          {t('session.battle.chance.unavailable')}
        </AppText>
      ) : (
        <>
          <Row gap="md">
            <AppText
              variant="figureHuge"
              color={getWinRateColor(winChance.total)}>
              {formatPercent(winChance.total, 0)}
            </AppText>
            <View style={styles.flexible}>
              <AppText variant="label">
                {t(
                  `session.battle.chance.verdicts.${result}.${getOdds(winChance.total)}`,
                )}
              </AppText>
              <AppText variant="caption">
                {t('session.battle.chance.basis', {
                  battleCount: formatCount(winChance.battleCount),
                })}
              </AppText>
            </View>
          </Row>
          <Inset style={styles.effects}>
            <Row>
              <AppText color="textSecondary" style={styles.flexible}>
                {t('session.battle.chance.even')}
              </AppText>
              <AppText variant="label">{formatPercent(EVEN_CHANCE, 0)}</AppText>
            </Row>
            <EffectRow
              label={t('session.battle.chance.levels')}
              effect={winChance.levelEffect}
            />
            <EffectRow
              label={t('session.battle.chance.matchup')}
              effect={winChance.matchupEffect}
            />
          </Inset>
        </>
      )}
    </Panel>
  );
}

interface EffectRowProps {
  label: string;
  effect: number;
}

function EffectRow({label, effect}: EffectRowProps): ReactElement {
  return (
    <Row accessible>
      <AppText style={styles.effectLabel}>{label}</AppText>
      <WinRateBar winRate={EVEN_CHANCE + effect} style={styles.flexible} />
      <AppText
        variant="label"
        color={getSignColor(effect)}
        style={styles.effect}>
        {formatSigned(effect * 100, 0)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  flexible: {flex: 1},
  effects: {gap: spacing.sm, padding: spacing.md},
  effectLabel: {width: '36%'},
  effect: {minWidth: 36, textAlign: 'right'},
});
