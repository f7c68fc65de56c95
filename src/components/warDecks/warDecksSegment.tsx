import type {ReactElement} from 'react';
import {View} from 'react-native';

/** The "War decks" segment of the Clan War screen, which scrolls it. */
export function WarDecksSegment(): ReactElement {
  return <View />;
}
