import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import {getCardForm} from '~/domain/deckSlots';
import {i18n} from '~/i18n/i18n';
import {colors, type ColorName} from '~/theme';
import {AppText} from '../ui/appText';
import {ScalePressable} from '../ui/scalePressable';
import {CardArt, CORNER_RADIUS_RATIO} from './cardArt';
import {CardName, ElixirDrop, FormBadge} from './cardLabels';
import {CardMark, type CardMarkKind} from './cardMark';

export const CARD_ASPECT_RATIO = 5 / 6;

/** From this width a tile shows its name, cost and form badge. */
export const MIN_LABELLED_WIDTH = 52;

/** How a tile marks its card. */
export interface CardTileState {
  evolutionLevel?: number;
  isHero?: boolean;
  /** Shown under the tile, unless there is a `caption`. */
  level?: number;
  /** A short text under the tile. */
  caption?: string;
  captionColor?: ColorName;
  /** For a card that the player lacks or cannot choose. */
  isDimmed?: boolean;
  isSelected?: boolean;
  isExcluded?: boolean;
  hasConflict?: boolean;
  accessibilityLabel?: string;
}

interface CardTileProps extends CardTileState {
  /** A card or a tower troop. */
  cardId: number;
  width: number;
  /** Shares the width of its row; `width` then only sizes the labels. */
  isFlexible?: boolean;
  onPress?(): void;
  onLongPress?(): void;
}

export const CardTile = memo(CardTileView);

function CardTileView({
  cardId,
  width,
  isFlexible = false,
  onPress,
  onLongPress,
  ...state
}: CardTileProps): ReactElement {
  const card = useCardCatalog().getCard(cardId);
  const isLabelled = width >= MIN_LABELLED_WIDTH;
  const form = getCardForm({
    cardId,
    evolutionLevel: state.evolutionLevel ? 1 : 0,
    isHero: state.isHero ?? false,
  });
  const mark = getMarkKind(state);
  const caption = state.caption ?? formatLevel(state.level, isLabelled);
  const label =
    state.accessibilityLabel ??
    [
      card.name,
      form !== 'base' && i18n.t(`decks.card.forms.${form}`),
      state.caption ?? formatLevel(state.level, true),
      mark && mark !== 'selected' && i18n.t(`decks.card.marks.${mark}`),
    ]
      .filter(Boolean)
      .join(', ');
  const style = isFlexible ? styles.flexible : {width};

  const content = (
    <>
      <View style={styles.picture}>
        <View
          style={[
            styles.face,
            {borderRadius: width * CORNER_RADIUS_RATIO},
            form === 'evolution' && styles.evolutionGlow,
            form === 'hero' && styles.heroGlow,
            state.isDimmed && styles.dimmed,
          ]}>
          <CardArt card={card} width={width} />
          {isLabelled && <CardName name={card.name} tileWidth={width} />}
        </View>
        {isLabelled && form !== 'base' && !mark && <FormBadge form={form} />}
        {mark && <CardMark kind={mark} tileWidth={width} />}
        {isLabelled && <ElixirDrop cost={card.elixir} tileWidth={width} />}
      </View>
      {caption !== undefined && (
        <AppText
          variant="caption"
          color={state.captionColor}
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={styles.caption}>
          {caption}
        </AppText>
      )}
    </>
  );

  return onPress || onLongPress ? (
    <ScalePressable
      aria-label={label}
      aria-selected={state.isSelected}
      onPress={onPress && (() => onPress())}
      onLongPress={onLongPress && (() => onLongPress())}
      style={style}>
      {content}
    </ScalePressable>
  ) : (
    <View accessible role="img" aria-label={label} style={style}>
      {content}
    </View>
  );
}

function getMarkKind(state: CardTileState): CardMarkKind | null {
  if (state.hasConflict) {
    return 'conflict';
  }
  if (state.isExcluded) {
    return 'excluded';
  }
  return state.isSelected ? 'selected' : null;
}

function formatLevel(
  level: number | undefined,
  isLabelled: boolean,
): string | undefined {
  if (level === undefined) {
    return undefined;
  }
  return isLabelled ? i18n.t('decks.card.level', {level}) : String(level);
}

const styles = StyleSheet.create({
  flexible: {flex: 1},
  picture: {width: '100%', aspectRatio: CARD_ASPECT_RATIO},
  face: {position: 'absolute', inset: 0},
  evolutionGlow: {boxShadow: `0 0 6px 1px ${colors.evolution}`},
  heroGlow: {boxShadow: `0 0 5px ${colors.gold}`},
  dimmed: {opacity: 0.35},
  caption: {marginTop: 2, marginHorizontal: -2},
});
