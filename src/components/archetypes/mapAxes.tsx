import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '~/components/ui/appText';
import type {AxisTick} from '~/domain/archetypeMap/mapLayout';
import {formatDecimal, formatPercent} from '~/domain/format';

const TICK_WIDTH = 30;
const TICK_HEIGHT = 16;

interface AxisProps {
  ticks: AxisTick[];
}

export function ThreeCrownAxis({ticks}: AxisProps): ReactElement {
  return (
    <View aria-hidden style={styles.verticalAxis}>
      {ticks.map(({value, position}) => (
        <AppText
          key={value}
          variant="caption"
          isCentered
          allowFontScaling={false}
          style={[styles.tick, {top: position - TICK_HEIGHT / 2}]}>
          {formatPercent(value, 0)}
        </AppText>
      ))}
    </View>
  );
}

export function ElixirAxis({ticks}: AxisProps): ReactElement {
  return (
    <View aria-hidden style={styles.horizontalAxis}>
      {ticks.map(({value, position}) => (
        <AppText
          key={value}
          variant="caption"
          color="elixir"
          isCentered
          allowFontScaling={false}
          style={[styles.tick, {left: position - TICK_WIDTH / 2}]}>
          {formatDecimal(value)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  verticalAxis: {width: TICK_WIDTH},
  horizontalAxis: {height: TICK_HEIGHT, marginLeft: TICK_WIDTH},
  tick: {position: 'absolute', width: TICK_WIDTH, fontSize: 11},
});
