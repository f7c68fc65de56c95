import type {ReactElement} from 'react';
import {View} from 'react-native';

export function SessionScreen(): ReactElement {
  return <View />;
}
