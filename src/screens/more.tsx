import type {ReactElement} from 'react';
import {View} from 'react-native';

export function MoreScreen(): ReactElement {
  return <View />;
}
