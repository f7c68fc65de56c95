import {useId, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, Path, Pattern, Rect} from 'react-native-svg';
import {colors, gradients} from '~/theme';
import {GradientFill} from './gradientFill';

const DIAMOND_SIZE = 52;
const DIAMOND_PATH = 'M26 0 52 26 26 52 0 26Z';

interface BackgroundProps {
  children?: ReactNode;
}

export function Background({children}: BackgroundProps): ReactElement {
  const patternId = useId();
  return (
    <View style={styles.background}>
      <GradientFill gradient={gradients.background} />
      <View aria-hidden style={styles.pattern}>
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern
              id={patternId}
              width={DIAMOND_SIZE}
              height={DIAMOND_SIZE}
              patternUnits="userSpaceOnUse">
              <Path d={DIAMOND_PATH} fill={colors.backgroundPattern} />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: {flex: 1, overflow: 'hidden', backgroundColor: colors.background},
  pattern: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
