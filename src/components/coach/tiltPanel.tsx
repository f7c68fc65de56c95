import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CoachTilt} from '~/api/schema';
import {AppText} from '~/components/ui/appText';
import {Panel} from '~/components/ui/panel';
import {Row} from '~/components/ui/row';
import {SegmentedBar} from '~/components/ui/segmentedBar';
import {spacing} from '~/theme';
import {CitationLink} from './citationLink';
import {countBattles, formatBucketRange} from './coachLabels';
import {TiltColumn} from './tiltColumn';

const VIEWS = ['byPriorLosses', 'byBattleNumber'] as const;
const APPEARANCE_BY_VERDICT = {
  afterLosses: {color: 'loss', flaggedView: 'byPriorLosses'},
  lateInSession: {color: 'loss', flaggedView: 'byBattleNumber'},
  normal: {color: 'win', flaggedView: null},
  lowData: {color: 'text', flaggedView: null},
} as const;

interface TiltPanelProps {
  tilt: CoachTilt;
  note: string;
  hasChart: boolean;
}

export function TiltPanel({
  tilt,
  note,
  hasChart,
}: TiltPanelProps): ReactElement {
  const {t} = useTranslation();
  const {color, flaggedView} = APPEARANCE_BY_VERDICT[tilt.verdict];
  const [view, setView] = useState(flaggedView ?? VIEWS[0]);
  const verdict = t(`coach.tilt.verdicts.${tilt.verdict}`);

  return (
    <Panel title={t('coach.tilt.title')} info={t('coach.tilt.info')}>
      <View style={styles.texts}>
        <AppText variant="figure" color={color}>
          {verdict}
        </AppText>
        <AppText color="textSecondary">{note}</AppText>
      </View>
      {hasChart && (
        <>
          <SegmentedBar<(typeof VIEWS)[number]>
            options={VIEWS.map(value => ({
              value,
              label: t(`coach.tilt.views.${value}`),
            }))}
            value={view}
            onChange={setView}
          />
          <Row gap="xs" style={styles.columns}>
            {tilt[view].map(bucket => (
              <TiltColumn
                key={bucket.first}
                bucket={bucket}
                title={t(`coach.tilt.columns.${view}`, {
                  range: formatBucketRange(bucket),
                })}
                isFlagged={
                  view === flaggedView && bucket.first >= tilt.threshold
                }
              />
            ))}
          </Row>
          <AppText variant="caption" isCentered>
            {t(`coach.tilt.axes.${view}`)}
          </AppText>
        </>
      )}
      {tilt.record && (
        <CitationLink
          label={t('coach.seeBattles', {count: countBattles(tilt.record)})}
          title={verdict}
          citation={tilt.record}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  texts: {gap: spacing.xs},
  columns: {alignItems: 'flex-start'},
});
