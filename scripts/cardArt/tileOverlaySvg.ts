/** Gradients that a card tile draws as images, which recycle more cheaply than SVG views. */
import {buildCardSvg, buildGradientStops} from './cardArtSvg';

const OUTLINE_COLOR = '#07132B';

export const FRAME_COLORS_BY_RARITY = {
  common: ['#DCEBFA', '#8FB0D4'],
  rare: ['#FFC56B', '#F07F13'],
  epic: ['#E79BFF', '#9B35DB'],
  legendary: ['#9DF7E5', '#C9B6FF', '#FFA8E2', '#FFF3A0'],
  champion: ['#FFF3A0', '#E9A400'],
};

/** The rarity frame, with the shade behind the card's name. */
export function buildFrameSvg(frameColors: string[]): string {
  return buildCardSvg(`
    <linearGradient id="frame" x2="0.4" y2="1">${buildGradientStops(frameColors)}</linearGradient>
    <linearGradient id="shade" x2="0" y2="1">
      <stop offset="0.48" stop-color="${OUTLINE_COLOR}" stop-opacity="0"/>
      <stop offset="0.7" stop-color="${OUTLINE_COLOR}" stop-opacity="0.62"/>
      <stop offset="0.86" stop-color="${OUTLINE_COLOR}" stop-opacity="0.9"/>
    </linearGradient>
    <rect x="5" y="5" width="140" height="170" rx="17" fill="url(#shade)"/>
    <rect x="4.5" y="4.5" width="141" height="171" rx="17" fill="none" stroke="${OUTLINE_COLOR}" stroke-width="9"/>
    <rect x="5.5" y="5.5" width="139" height="169" rx="16" fill="none" stroke="url(#frame)" stroke-width="5.5"/>`);
}

export function buildElixirDropSvg(): string {
  return buildCardSvg(`
    <radialGradient id="drop" cx="0.38" cy="0.45" r="0.7">${buildGradientStops(['#F07BFF', '#A81CC9'])}</radialGradient>
    <path d="M75 8C96 36 141 66 141 108A66 64 0 0 1 9 108C9 66 54 36 75 8Z" fill="url(#drop)" stroke="#4B0A63" stroke-width="11" stroke-linejoin="round"/>`);
}
