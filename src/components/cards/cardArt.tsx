import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import type {Card} from '~/api/schema';
import {artByCardId} from '~/assets/cardArt';
import champion from '~/assets/cardFrames/champion.webp';
import common from '~/assets/cardFrames/common.webp';
import epic from '~/assets/cardFrames/epic.webp';
import legendary from '~/assets/cardFrames/legendary.webp';
import rare from '~/assets/cardFrames/rare.webp';
import {colors, fonts} from '~/theme';
import {AppText} from '../ui/appText';

const FRAME_BY_RARITY = {common, rare, epic, legendary, champion};

/** The corner radius of the frame image, as a share of the tile's width. */
export const CORNER_RADIUS_RATIO = 0.145;

interface CardArtProps {
  card: Card;
  width: number;
}

/** Fills its parent with the card's picture in its rarity frame. */
export function CardArt({card, width}: CardArtProps): ReactElement {
  const bundledArt = artByCardId[card.id];
  const source = bundledArt ?? (card.iconUrl ? {uri: card.iconUrl} : null);
  const corners = {borderRadius: width * CORNER_RADIUS_RATIO + 1};
  return (
    <>
      {bundledArt === undefined && (
        <View style={[styles.layer, styles.neutralArt, corners]}>
          <AppText
            color="textSecondary"
            allowFontScaling={false}
            style={[styles.mark, {fontSize: width / 2, lineHeight: width}]}>
            ?
          </AppText>
        </View>
      )}
      {source !== null && (
        <Image
          source={source}
          fadeDuration={0}
          style={[styles.layer, corners]}
        />
      )}
      <Image
        source={FRAME_BY_RARITY[card.rarity]}
        resizeMode="stretch"
        fadeDuration={0}
        style={styles.layer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', width: '100%', height: '100%'},
  neutralArt: {alignItems: 'center', backgroundColor: colors.panelHighlight},
  mark: {fontFamily: fonts.extraBold},
});
