import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {buttonPalettes, colors, radii, spacing} from '~/theme';
import {GradientFill} from './gradientFill';

const OUTLINE_WIDTH = 2;
const EDGE_HEIGHT = 4;

export type BevelVariant = keyof typeof buttonPalettes;

interface BevelProps {
  variant: BevelVariant;
  isPressed?: boolean;
  style?: StyleProp<ViewStyle>;
  faceStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The raised surface of buttons and selected tabs. Its bottom edge collapses while pressed. */
export function Bevel({
  variant,
  isPressed = false,
  style,
  faceStyle,
  children,
}: BevelProps): ReactElement {
  const {face, edge, outline} = buttonPalettes[variant];
  return (
    <View style={style}>
      <View
        style={[
          styles.body,
          {borderColor: outline, backgroundColor: edge},
          isPressed && styles.pressedBody,
        ]}>
        <View style={[styles.face, faceStyle]}>
          <GradientFill gradient={face} />
          <View style={styles.gloss} />
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: radii.button,
    paddingBottom: EDGE_HEIGHT,
  },
  pressedBody: {marginTop: EDGE_HEIGHT - 1, paddingBottom: 1},
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.button - OUTLINE_WIDTH,
    overflow: 'hidden',
  },
  gloss: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.gloss,
  },
});
