import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '~/components/ui/appText';
import type {MapLabel} from '~/domain/archetypeMap/labelPlacement';
import {
  LABEL_FONT_SIZE,
  LABEL_LINE_HEIGHT,
} from '~/domain/archetypeMap/labelShapes';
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
      {labels.map(({name, lines, x, y, width}) => (
        <AppText
          key={name}
          testID="mapLabel"
          isCentered
          numberOfLines={lines.length}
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
          {lines.join('\n')}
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
    lineHeight: LABEL_LINE_HEIGHT,
  },
  playerLabel: {
    color: colors.textOnGold,
    backgroundColor: colors.gold,
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
});
