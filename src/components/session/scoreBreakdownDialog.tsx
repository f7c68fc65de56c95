import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getSignColor} from '~/components/battles/battleLabels';
import {AppText} from '~/components/ui/appText';
import {InfoDialog} from '~/components/ui/infoDialog';
import {Inset} from '~/components/ui/inset';
import {Row} from '~/components/ui/row';
import {getScoreColor} from '~/components/ui/scoreRing';
import {formatSigned} from '~/domain/format';
import {SESSION_GAP_MINUTES} from '~/domain/sessions';
import {
  BASE_SCORE,
  MAX_LEAK_PENALTY,
  POINTS_PER_NET_WIN,
  POINTS_PER_THREE_CROWN,
  type ScoreBreakdown,
} from '~/domain/sessionScore';
import {spacing, type ColorName} from '~/theme';

interface ScoreBreakdownDialogProps {
  isVisible: boolean;
  breakdown: ScoreBreakdown;
  onClose(): void;
}

export function ScoreBreakdownDialog({
  breakdown,
  ...dialogProps
}: ScoreBreakdownDialogProps): ReactElement {
  const {t} = useTranslation();
  const {wins, losses, threeCrowns, averageLeakSeconds, score} = breakdown;
  const adjustments = [
    {
      label: t('session.score.results', {wins, losses}),
      rule: t('session.score.resultsRule', {points: POINTS_PER_NET_WIN}),
      points: breakdown.resultPoints,
    },
    {
      label: t('session.score.threeCrowns', {count: threeCrowns}),
      rule: t('session.score.threeCrownsRule', {
        points: POINTS_PER_THREE_CROWN,
      }),
      points: breakdown.threeCrownPoints,
    },
    {
      label:
        averageLeakSeconds === null
          ? t('session.score.noLeak')
          : t('session.score.leak', {seconds: Math.round(averageLeakSeconds)}),
      rule: t('session.score.leakRule', {points: MAX_LEAK_PENALTY}),
      points: -breakdown.leakPenalty,
    },
  ];

  return (
    <InfoDialog {...dialogProps} title={t('session.score.title')}>
      <View style={styles.rows}>
        <PointsRow
          label={t('session.score.base')}
          figure={String(BASE_SCORE)}
        />
        {adjustments.map(({points, ...texts}) => (
          <PointsRow
            key={texts.rule}
            {...texts}
            figure={formatSigned(points, 0)}
            color={getSignColor(points)}
          />
        ))}
      </View>
      <Inset style={styles.total}>
        <PointsRow
          label={t('session.score.label')}
          rule={t('session.score.totalRule')}
          figure={String(score)}
          color={getScoreColor(score)}
        />
      </Inset>
      <AppText variant="caption" isCentered>
        {t('session.score.sessionRule', {minutes: SESSION_GAP_MINUTES})}
      </AppText>
    </InfoDialog>
  );
}

interface PointsRowProps {
  label: string;
  rule?: string;
  figure: string;
  color?: ColorName;
}

function PointsRow({label, rule, figure, color}: PointsRowProps): ReactElement {
  return (
    <Row accessible gap="md">
      <View style={styles.texts}>
        <AppText variant="label">{label}</AppText>
        {rule !== undefined && <AppText variant="caption">{rule}</AppText>}
      </View>
      <AppText variant="figure" color={color}>
        {figure}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  rows: {gap: spacing.md, paddingHorizontal: spacing.md},
  total: {padding: spacing.md},
  texts: {flex: 1},
});
