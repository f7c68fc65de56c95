import {
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
} from '@shopify/react-native-skia';
import {i18n} from '~/i18n/i18n';
import {colors, gradients} from '~/theme';
import {getScoreColor} from '../ui/scoreRing';
import {
  createFill,
  createStroke,
  drawBand,
  drawCenteredText,
  IMAGE_SIZE,
} from './canvasDrawing';
import type {ScoreImageAssets} from './scoreImageAssets';

const HEADER_HEIGHT = 160;
const RING = {centerY: 470, radius: 160, thickness: 38};
const CARD = {top: 810, width: 112, height: 134, gap: 12, radius: 16};

export interface ScoreImageContent {
  headline: string;
  score: number;
  /** At most two. They hold no player names: the bundled fonts lack most scripts. */
  lines: string[];
  cardIds: number[];
}

/** Draws a square image offscreen and returns its PNG as base64. */
export function renderScoreImage(
  content: ScoreImageContent,
  assets: ScoreImageAssets,
): string {
  const surface = Skia.Surface.Make(IMAGE_SIZE, IMAGE_SIZE);
  if (!surface) {
    throw new Error(`Skia could not allocate a ${IMAGE_SIZE} px surface.`);
  }
  const canvas = surface.getCanvas();
  drawFrame(canvas, assets);
  drawScore(canvas, content, assets);
  drawDeck(canvas, assets);
  const pngBase64 = surface.makeImageSnapshot().encodeToBase64();
  surface.dispose();
  return pngBase64;
}

function drawFrame(
  canvas: SkCanvas,
  {displayTypeface, textTypeface}: ScoreImageAssets,
): void {
  drawBand(canvas, gradients.background, 0, IMAGE_SIZE);
  drawBand(canvas, gradients.header, 0, HEADER_HEIGHT);
  canvas.drawLine(
    0,
    HEADER_HEIGHT,
    IMAGE_SIZE,
    HEADER_HEIGHT,
    createStroke(colors.woodOutline, 10),
  );
  drawCenteredText(canvas, i18n.t('trainer.share.brand').toUpperCase(), {
    typeface: displayTypeface,
    size: 100,
    baseline: 115,
    color: colors.title,
    outlineColor: colors.woodOutline,
  });
  drawCenteredText(canvas, i18n.t('trainer.share.notice'), {
    typeface: textTypeface,
    size: 28,
    baseline: 1025,
    color: colors.textSecondary,
  });
}

function drawScore(
  canvas: SkCanvas,
  {headline, score, lines}: ScoreImageContent,
  {displayTypeface, textTypeface}: ScoreImageAssets,
): void {
  const {centerY, radius, thickness} = RING;
  const bounds = Skia.XYWHRect(
    IMAGE_SIZE / 2 - radius,
    centerY - radius,
    radius * 2,
    radius * 2,
  );
  canvas.drawOval(bounds, createFill(colors.inset));
  canvas.drawOval(bounds, createStroke(colors.outline, thickness + 14));
  canvas.drawArc(
    bounds,
    -90,
    score * 3.6,
    false,
    createStroke(colors[getScoreColor(score)], thickness),
  );

  const displayText = {
    typeface: displayTypeface,
    color: colors.text,
    outlineColor: colors.outline,
  };
  drawCenteredText(canvas, headline.toUpperCase(), {
    ...displayText,
    size: 56,
    baseline: 250,
  });
  drawCenteredText(canvas, String(score), {
    ...displayText,
    size: 136,
    baseline: centerY + 30,
  });
  drawCenteredText(canvas, i18n.t('trainer.share.outOf'), {
    typeface: textTypeface,
    size: 30,
    baseline: centerY + 80,
    color: colors.textSecondary,
  });
  lines.forEach((line, index) =>
    drawCenteredText(canvas, line, {
      typeface: textTypeface,
      size: 36,
      baseline: 718 + index * 50,
      color: colors.text,
    }),
  );
}

function drawDeck(canvas: SkCanvas, {cardImages}: ScoreImageAssets): void {
  const {top, width, height, gap, radius} = CARD;
  const left = (IMAGE_SIZE - cardImages.length * (width + gap) + gap) / 2;
  cardImages.forEach((image, index) => {
    const bounds = Skia.XYWHRect(
      left + index * (width + gap),
      top,
      width,
      height,
    );
    const frame = Skia.RRectXY(bounds, radius, radius);
    canvas.drawRRect(frame, createFill(colors.panel));
    if (image) {
      canvas.save();
      canvas.clipRRect(frame, ClipOp.Intersect, true);
      const source = Skia.XYWHRect(0, 0, image.width(), image.height());
      canvas.drawImageRectOptions(
        image,
        source,
        bounds,
        FilterMode.Linear,
        MipmapMode.Linear,
      );
      canvas.restore();
    }
    canvas.drawRRect(frame, createStroke(colors.outline, 6));
  });
}
