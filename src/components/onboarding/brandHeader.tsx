import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import {colors, gradients, spacing} from '~/theme';
import {CardArt} from '../cards/cardArt';
import {CARD_ASPECT_RATIO, CardTile} from '../cards/cardTile';
import {AppText} from '../ui/appText';
import {GradientFill} from '../ui/gradientFill';
import {OutlinedText} from '../ui/outlinedText';

const KNIGHT_ID = 26000000;
const HOG_RIDER_ID = 26000021;
const FIREBALL_ID = 28000000;

/** Below this window height the header shrinks, so that the form stays in view. */
const MIN_REGULAR_HEIGHT = 720;

/** A hand of cards behind a wooden sign with the app's name. */
export function BrandHeader(): ReactElement {
  const {t} = useTranslation();
  const {getCard} = useCardCatalog();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const cardWidth = isCompact ? 62 : 92;
  const sideCardSize = {width: cardWidth * 0.9, aspectRatio: CARD_ASPECT_RATIO};
  return (
    <View>
      <View aria-hidden style={styles.hand}>
        <View style={[styles.leftCard, sideCardSize]}>
          <CardArt card={getCard(KNIGHT_ID)} width={sideCardSize.width} />
        </View>
        <View style={styles.middleCard}>
          <CardTile cardId={HOG_RIDER_ID} width={cardWidth} />
        </View>
        <View style={[styles.rightCard, sideCardSize]}>
          <CardArt card={getCard(FIREBALL_ID)} width={sideCardSize.width} />
        </View>
      </View>
      <View style={[styles.sign, isCompact && styles.compactSign]}>
        <GradientFill gradient={gradients.header} />
        <View style={styles.plank} />
        <OutlinedText role="heading" size={isCompact ? 38 : 50}>
          {t('onboarding.appName')}
        </OutlinedText>
      </View>
      <AppText
        variant={isCompact ? 'label' : 'heading'}
        isCentered
        style={isCompact ? styles.compactTagline : styles.tagline}>
        {t('onboarding.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hand: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginBottom: -4,
  },
  leftCard: {
    transform: [{translateX: 16}, {translateY: 12}, {rotate: '-14deg'}],
  },
  middleCard: {zIndex: 1},
  rightCard: {
    transform: [{translateX: -16}, {translateY: 12}, {rotate: '14deg'}],
  },
  sign: {
    minHeight: 100,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderWidth: 4,
    borderBottomWidth: 9,
    borderColor: colors.woodOutline,
    borderRadius: 24,
    overflow: 'hidden',
    boxShadow: `0 6px 10px ${colors.shadow}`,
  },
  compactSign: {minHeight: 72},
  plank: {
    position: 'absolute',
    inset: 0,
    top: '32%',
    bottom: '32%',
    borderTopWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.woodOutline,
    opacity: 0.25,
  },
  tagline: {marginTop: spacing.xl, marginBottom: spacing.xs},
  compactTagline: {marginTop: spacing.md},
});
