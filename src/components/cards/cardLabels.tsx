/** Texts on a card tile. They scale with the tile, so the system font scale does not apply. */
import type {ReactElement} from 'react';
import {Image, StyleSheet, Text, View} from 'react-native';
import elixirDrop from '~/assets/cardFrames/elixirDrop.webp';
import type {CardForm} from '~/domain/deckSlots';
import {i18n} from '~/i18n/i18n';
import {colors, fonts, getDisplayTextStyle, radii} from '~/theme';

const MAX_NAME_SIZE = 13;
const NAME_SIZE_RATIO = 0.18;
const MIN_ONE_LINE_SIZE = 9.5;
const MAX_TWO_LINE_SIZE = 10.5;
const NAME_WIDTH_RATIO = 0.88;
const MEAN_LETTER_WIDTH_EM = 0.56;
const MAX_DROP_WIDTH = 22;

interface CardNameProps {
  name: string;
  tileWidth: number;
}

export function CardName({name, tileWidth}: CardNameProps): ReactElement {
  const fontSize = getNameSize(name, tileWidth);
  return (
    <Text
      numberOfLines={2}
      allowFontScaling={false}
      style={[styles.name, {fontSize, lineHeight: fontSize * 1.12}]}>
      {name}
    </Text>
  );
}

/** Shrinks a name to one line if it stays legible, and otherwise until its longest word fits. */
function getNameSize(name: string, tileWidth: number): number {
  const fitLetters = (letterCount: number): number =>
    Math.min(
      MAX_NAME_SIZE,
      tileWidth * NAME_SIZE_RATIO,
      (tileWidth * NAME_WIDTH_RATIO) / (letterCount * MEAN_LETTER_WIDTH_EM),
    );
  const longestWordLength = Math.max(
    ...name.split(' ').map(word => word.length),
  );
  const oneLineSize = fitLetters(name.length);
  return oneLineSize >= MIN_ONE_LINE_SIZE
    ? oneLineSize
    : Math.min(MAX_TWO_LINE_SIZE, fitLetters(longestWordLength));
}

interface ElixirDropProps {
  /** Null for Mirror. */
  cost: number | null;
  tileWidth: number;
}

export function ElixirDrop({cost, tileWidth}: ElixirDropProps): ReactElement {
  const width = Math.min(MAX_DROP_WIDTH, Math.round(tileWidth * 0.31));
  return (
    <View style={[styles.drop, {width, height: width * 1.2}]}>
      <Image source={elixirDrop} fadeDuration={0} style={styles.dropImage} />
      <Text
        allowFontScaling={false}
        style={[styles.cost, getDisplayTextStyle(Math.round(width * 0.7))]}>
        {cost ?? '?'}
      </Text>
    </View>
  );
}

interface FormBadgeProps {
  form: Exclude<CardForm, 'base'>;
}

export function FormBadge({form}: FormBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, form === 'hero' && styles.heroBadge]}>
      <Text
        allowFontScaling={false}
        style={[styles.badgeText, form === 'hero' && styles.heroText]}>
        {i18n.t(`decks.card.badges.${form}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  name: {
    position: 'absolute',
    left: '2%',
    right: '2%',
    bottom: '7%',
    color: colors.text,
    fontFamily: fonts.extraBold,
    includeFontPadding: false,
    textAlign: 'center',
  },
  drop: {
    position: 'absolute',
    top: -5,
    left: -3,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 3,
  },
  dropImage: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
  },
  cost: {color: colors.text, includeFontPadding: false},
  badge: {
    position: 'absolute',
    top: -4,
    right: -2,
    paddingHorizontal: 4,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    backgroundColor: colors.evolution,
  },
  heroBadge: {backgroundColor: colors.gold},
  badgeText: {
    color: colors.text,
    fontFamily: fonts.extraBold,
    fontSize: 9,
    lineHeight: 12,
    includeFontPadding: false,
  },
  heroText: {color: colors.textOnGold},
});
