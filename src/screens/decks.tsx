import type {ReactElement} from 'react';
import {View} from 'react-native';

export function DecksScreen(): ReactElement {
  return <View />;
}
