import type {ReactElement} from 'react';
import {View} from 'react-native';

export function BuilderScreen(): ReactElement {
  return <View />;
}
