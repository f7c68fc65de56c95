import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii} from '~/theme';
import {CORNER_RADIUS_RATIO} from './cardArt';

const APPEARANCE_BY_KIND = {
  selected: {color: colors.win, Icon: Check},
  excluded: {color: colors.loss, Icon: Ban},
  conflict: {color: colors.loss, Icon: TriangleAlert},
};

export type CardMarkKind = keyof typeof APPEARANCE_BY_KIND;

interface CardMarkProps {
  kind: CardMarkKind;
  tileWidth: number;
}

/** A ring around a card tile, with an icon so that the state is not told by colour alone. */
export function CardMark({kind, tileWidth}: CardMarkProps): ReactElement {
  const {color, Icon} = APPEARANCE_BY_KIND[kind];
  const borderRadius = tileWidth * CORNER_RADIUS_RATIO + 1;
  return (
    <View style={[styles.ring, {borderColor: color, borderRadius}]}>
      <View style={[styles.disc, {backgroundColor: color}]}>
        <Icon
          size={Math.min(14, Math.round(tileWidth * 0.3))}
          color={colors.outline}
          strokeWidth={3.2}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {position: 'absolute', inset: -1, borderWidth: 3},
  disc: {
    position: 'absolute',
    top: -7,
    right: -5,
    padding: 2,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radii.pill,
  },
});
