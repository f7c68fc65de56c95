import type {Size} from './geometry';

export const LABEL_FONT_SIZE = 11;
export const LABEL_LINE_HEIGHT = 13;

const LABEL_PADDING = 6;

export interface LabelShape extends Size {
  lines: string[];
}

/** The name on one line and, if it has several words, on the narrowest two lines. */
export function listLabelShapes(name: string): LabelShape[] {
  const words = name.split(' ');
  const twoLineShapes = words
    .slice(1)
    .map((_word, index) =>
      createShape([
        words.slice(0, index + 1).join(' '),
        words.slice(index + 1).join(' '),
      ]),
    )
    .sort((first, second) => first.width - second.width);
  return [createShape([name]), ...twoLineShapes.slice(0, 1)];
}

function createShape(lines: string[]): LabelShape {
  return {
    lines,
    width: Math.max(...lines.map(estimateLineWidth)),
    height: lines.length * LABEL_LINE_HEIGHT,
  };
}

/** An upper estimate from Nunito ExtraBold's advance widths, by class of character. */
function estimateLineWidth(line: string): number {
  const widthInEm = Array.from(line).reduce(
    (sum, character) => sum + getCharacterWidth(character),
    0,
  );
  return Math.ceil(widthInEm * LABEL_FONT_SIZE) + LABEL_PADDING;
}

function getCharacterWidth(character: string): number {
  if ('mwMW'.includes(character)) {
    return 1;
  }
  if (' .iljI'.includes(character)) {
    return 0.3;
  }
  if ('frt-'.includes(character)) {
    return 0.43;
  }
  return character >= 'a' ? 0.59 : 0.72;
}
