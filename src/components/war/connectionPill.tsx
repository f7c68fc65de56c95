import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {WAR_PULL_INTERVAL_SECONDS} from '~/api/clans';
import type {WarConnection} from '~/hooks/useLiveWar';
import {colors, radii, type ColorName} from '~/theme';
import {AppText} from '../ui/appText';
import {Row} from '../ui/row';

const COLOR_BY_CONNECTION: Record<WarConnection, ColorName> = {
  live: 'win',
  connecting: 'textOnWood',
  pulling: 'gold',
  offline: 'textOnWood',
};

interface ConnectionPillProps {
  connection: WarConnection;
}

export function ConnectionPill({
  connection,
}: ConnectionPillProps): ReactElement {
  const {t} = useTranslation();
  const color = COLOR_BY_CONNECTION[connection];
  return (
    <Row accessible role="status" gap="xs" style={styles.pill}>
      <View style={[styles.dot, {backgroundColor: colors[color]}]} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.15}>
        {t(`war.connection.${connection}`, {
          seconds: WAR_PULL_INTERVAL_SECONDS,
        })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.woodOutline,
  },
  dot: {width: 7, height: 7, borderRadius: radii.pill},
});
