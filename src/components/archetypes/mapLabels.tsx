import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '~/components/ui/appText';
import {
  LABEL_FONT_SIZE,
  LABEL_HEIGHT,
  type MapLabel,
} from '~/domain/archetypeMap/labelPlacement';
import {colors, fonts, radii} from '~/theme';

interface MapLabelsProps {
  labels: MapLabel[];
  playerArchetype: string | null;
  getOpacity(archetype: string): number;
}

export function MapLabels({
  labels,
  playerArchetype,
  getOpacity,
}: MapLabelsProps): ReactElement {
  return (
    <View style={styles.layer}>
      {labels.map(({name, x, y, width}) => (
        <AppText
          key={name}
          testID="mapLabel"
          isCentered
          numberOfLines={1}
          allowFontScaling={false}
          style={[
            styles.label,
            name === playerArchetype && styles.playerLabel,
            {
              width,
              opacity: getOpacity(name),
              transform: [{translateX: x}, {translateY: y}],
            },
          ]}>
          {name}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  label: {
    position: 'absolute',
    fontFamily: fonts.extraBold,
    fontSize: LABEL_FONT_SIZE,
    lineHeight: LABEL_HEIGHT,
  },
  playerLabel: {
    color: colors.textOnGold,
    backgroundColor: colors.gold,
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
});
