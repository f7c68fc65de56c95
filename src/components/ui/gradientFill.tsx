import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Gradient} from '~/theme';

interface GradientFillProps {
  gradient: Gradient;
}

/** Paints a vertical gradient behind its siblings. The parent needs `overflow: 'hidden'`. */
export function GradientFill({gradient}: GradientFillProps): ReactElement {
  const image = `linear-gradient(${gradient.join(', ')})`;
  return <View style={[styles.fill, {experimental_backgroundImage: image}]} />;
}

const styles = StyleSheet.create({
  fill: {position: 'absolute', inset: 0, zIndex: -1, pointerEvents: 'none'},
});
