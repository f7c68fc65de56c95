import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, fonts, radii} from '~/theme';
import {AppText} from '../ui/appText';

const SURFACE_BY_STATE = {
  collecting: colors.panelHighlight,
  ready: colors.win,
  maxed: colors.gold,
};

interface CopiesBarProps {
  label: string;
  /** Copies held over copies needed; null at the maximum level. */
  progress: number | null;
}

/** A labelled progress bar, like the one under a card in the game. */
export function CopiesBar({label, progress}: CopiesBarProps): ReactElement {
  const isFull = progress === null || progress >= 1;
  const fullState = progress === null ? 'maxed' : 'ready';
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.fill,
          {
            width: `${Math.min(progress ?? 1, 1) * 100}%`,
            backgroundColor:
              SURFACE_BY_STATE[isFull ? fullState : 'collecting'],
          },
        ]}
      />
      <AppText
        color={isFull ? 'outline' : 'text'}
        allowFontScaling={false}
        numberOfLines={1}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.sm,
    backgroundColor: colors.track,
  },
  fill: {position: 'absolute', top: 0, bottom: 0, left: 0},
  label: {fontFamily: fonts.extraBold, fontSize: 10, lineHeight: 15},
});
