import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatPercent, joinDetails} from '~/domain/format';
import {MIN_RESULT_BATTLES, type ModeResults} from '~/domain/playerResults';
import {colors, radii} from '~/theme';
import {AppText} from '../ui/appText';
import {Panel} from '../ui/panel';
import {Row} from '../ui/row';
import {formatRecord, getRecordColor} from './resultLabels';

interface ModeResultsPanelProps {
  results: ModeResults[];
}

export function ModeResultsPanel({
  results,
}: ModeResultsPanelProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Panel
      title={t('stats.modes.title')}
      info={t('stats.modes.info', {count: MIN_RESULT_BATTLES})}
      caption={t('common.battleCount', {
        count: results.reduce((total, {battles}) => total + battles, 0),
      })}>
      {results.map(record => (
        <Row key={record.mode} accessible testID="modeResults">
          <View style={styles.label}>
            <AppText variant="label">
              {t(`session.battle.modes.${record.mode}`)}
            </AppText>
            <AppText variant="caption">
              {joinDetails(
                formatRecord(record),
                record.isLowData && t('common.lowData'),
              )}
            </AppText>
          </View>
          <View
            aria-hidden
            style={[styles.bar, record.isLowData && styles.dimmed]}>
            <View style={[styles.wins, {flex: record.wins}]} />
            <View style={[styles.losses, {flex: record.losses}]} />
          </View>
          <AppText
            variant="figureSmall"
            color={getRecordColor(record)}
            style={styles.figure}>
            {formatPercent(record.winRate, 0)}
          </AppText>
        </Row>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  label: {width: '48%'},
  bar: {
    flex: 1,
    flexDirection: 'row',
    height: 12,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  dimmed: {opacity: 0.5},
  wins: {backgroundColor: colors.win},
  losses: {backgroundColor: colors.loss},
  figure: {minWidth: 44, textAlign: 'right'},
});
