/** Drawing primitives of the shared image. */
import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TileMode,
  type SkCanvas,
  type SkPaint,
  type SkTypeface,
} from '@shopify/react-native-skia';
import type {Gradient} from '~/theme';

export const IMAGE_SIZE = 1080;

export function createFill(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  return paint;
}

export function createStroke(color: string, width: number): SkPaint {
  const paint = createFill(color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

/** Fills the image's full width from `top` to `bottom`. */
export function drawBand(
  canvas: SkCanvas,
  gradient: Gradient,
  top: number,
  bottom: number,
): void {
  const paint = Skia.Paint();
  const stops = gradient.map(color => Skia.Color(color));
  paint.setShader(
    Skia.Shader.MakeLinearGradient(
      {x: 0, y: top},
      {x: 0, y: bottom},
      stops,
      null,
      TileMode.Clamp,
    ),
  );
  canvas.drawRect(Skia.XYWHRect(0, top, IMAGE_SIZE, bottom - top), paint);
}

interface TextOptions {
  typeface: SkTypeface;
  size: number;
  baseline: number;
  color: string;
  outlineColor?: string;
}

export function drawCenteredText(
  canvas: SkCanvas,
  text: string,
  {typeface, size, baseline, color, outlineColor}: TextOptions,
): void {
  const font = Skia.Font(typeface, size);
  const width = font
    .getGlyphWidths(font.getGlyphIDs(text))
    .reduce((total, advance) => total + advance, 0);
  const left = (IMAGE_SIZE - width) / 2;
  if (outlineColor) {
    canvas.drawText(
      text,
      left,
      baseline,
      createStroke(outlineColor, size / 6),
      font,
    );
  }
  canvas.drawText(text, left, baseline, createFill(color), font);
}
