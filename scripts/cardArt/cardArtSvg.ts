import gameIcons from '@iconify-json/game-icons/icons.json';
import type {CardArt} from './artTable';
import palettes from './palettes.json';

type GlyphPlacement = [centerX: number, centerY: number, size: number];

const GLYPH_SOURCE_SIZE = 512;
const OUTLINE_WIDTH = 11;
const SHADOW_OFFSET = 4;
const RAY_COUNT = 12;
const PLACEMENTS_BY_GLYPH_COUNT: Record<CardArt[2], GlyphPlacement[]> = {
  1: [[75, 80, 122]],
  2: [
    [50, 68, 88],
    [96, 92, 96],
  ],
  3: [
    [38, 58, 70],
    [112, 58, 70],
    [75, 98, 92],
  ],
};

/** Wraps `content` in the 150 × 180 coordinate system of a card. */
export function buildCardSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 150 180">${content}</svg>`;
}

export function buildGradientStops(colors: readonly string[]): string {
  return colors
    .map(
      (color, index) =>
        `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
    )
    .join('');
}

export function buildCardArtSvg([
  glyphName,
  paletteName,
  glyphCount,
]: CardArt): string {
  const palette = palettes[paletteName];
  const glyphs = PLACEMENTS_BY_GLYPH_COUNT[glyphCount].map(placement =>
    buildGlyph(getGlyphBody(glyphName), placement, palette.outline),
  );
  return buildCardSvg(`
    <radialGradient id="background" cy="0.42" r="0.72">${buildGradientStops(palette.background)}</radialGradient>
    <linearGradient id="glyph" x2="0" y2="1">${buildGradientStops(palette.glyph)}</linearGradient>
    <rect width="150" height="180" fill="url(#background)"/>
    ${buildRays()}${glyphs.join('')}`);
}

function getGlyphBody(glyphName: string): string {
  const icons: Record<string, {body: string}> = gameIcons.icons;
  const icon = icons[glyphName];
  if (!icon) {
    throw new Error(`game-icons has no glyph named "${glyphName}".`);
  }
  return icon.body.replaceAll(' fill="currentColor"', '');
}

function buildRays(): string {
  return Array.from(
    {length: RAY_COUNT},
    (_, index) =>
      `<path d="M0 0L-18 -140H18Z" fill="#fff" opacity="0.08" transform="translate(75 80) rotate(${(index * 360) / RAY_COUNT})"/>`,
  ).join('');
}

function buildGlyph(
  body: string,
  [centerX, centerY, size]: GlyphPlacement,
  outlineColor: string,
): string {
  const scale = size / GLYPH_SOURCE_SIZE;
  const outline = `fill="${outlineColor}" stroke="${outlineColor}" stroke-width="${OUTLINE_WIDTH / scale}" stroke-linejoin="round"`;
  const buildLayer = (offsetY: number, paint: string): string =>
    `<g transform="translate(${centerX - size / 2} ${centerY - size / 2 + offsetY}) scale(${scale})" ${paint}>${body}</g>`;
  return [
    buildLayer(SHADOW_OFFSET, `${outline} opacity="0.4"`),
    buildLayer(0, outline),
    buildLayer(0, 'fill="url(#glyph)"'),
  ].join('');
}
