import {useWindowDimensions} from 'react-native';
import {spacing} from '~/theme';
import {MIN_LABELLED_WIDTH} from '../cards/cardTile';
import {GRID_GAP} from './deckGrid';

export const ROW_PADDING = 10;

/** The screen's padding and the row's border and padding, on both sides. */
const ROW_MARGIN = 2 * (spacing.md + 2 + ROW_PADDING);
const MIN_GRID_WIDTH = 4 * MIN_LABELLED_WIDTH + 3 * GRID_GAP;
const MIN_FIGURES_WIDTH = 80;
const MAX_FIGURES_WIDTH = 94;
/** The rank, the change and the badge's padding, with their gaps. */
const TITLE_MARGIN = 118;
const TITLE_LETTER_WIDTH = 7.8;

interface DeckRowLayout {
  /** The figures go under the cards, because beside them the tiles would lose their names. */
  isStacked: boolean;
  figuresWidth: number;
  /** The window's width less the grid's. */
  gridMargin: number;
  /** About how many letters of the deck's name and badge fit on one line. */
  titleLength: number;
}

export function useDeckRowLayout(): DeckRowLayout {
  const {width, fontScale} = useWindowDimensions();
  const titleLength =
    (width - ROW_MARGIN - TITLE_MARGIN) / (TITLE_LETTER_WIDTH * fontScale);
  const freeWidth = width - ROW_MARGIN - MIN_GRID_WIDTH - spacing.sm;
  if (freeWidth < MIN_FIGURES_WIDTH * fontScale) {
    return {
      isStacked: true,
      figuresWidth: MAX_FIGURES_WIDTH,
      gridMargin: ROW_MARGIN,
      titleLength,
    };
  }
  const figuresWidth = Math.min(freeWidth, MAX_FIGURES_WIDTH * fontScale);
  return {
    isStacked: false,
    figuresWidth,
    gridMargin: ROW_MARGIN + spacing.sm + figuresWidth,
    titleLength,
  };
}
