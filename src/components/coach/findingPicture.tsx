import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD_ASPECT_RATIO, CardTile} from '~/components/cards/cardTile';
import {colors, radii, type ColorName} from '~/theme';

const WIDTH = 40;

interface FindingPictureProps {
  cardId: number | null;
  /** Shown, in a tile of the same size, when there is no card. */
  icon: LucideIcon;
  iconColor?: ColorName;
}

export function FindingPicture({
  cardId,
  icon: Icon,
  iconColor = 'gold',
}: FindingPictureProps): ReactElement {
  return (
    <View aria-hidden>
      {cardId === null ? (
        <View style={styles.tile}>
          <Icon size={22} color={colors[iconColor]} strokeWidth={2.4} />
        </View>
      ) : (
        <CardTile cardId={cardId} width={WIDTH} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: WIDTH,
    aspectRatio: CARD_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.panelHighlight,
    borderRadius: radii.sm,
    backgroundColor: colors.track,
  },
});
