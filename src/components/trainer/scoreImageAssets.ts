import {
  loadData,
  Skia,
  type SkImage,
  type SkTypeface,
} from '@shopify/react-native-skia';
import {artByCardId} from '~/assets/cardArt';
import displayFont from '~/assets/fonts/LuckiestGuy-Regular.ttf';
import textFont from '~/assets/fonts/Nunito-ExtraBold.ttf';

export interface ScoreImageAssets {
  displayTypeface: SkTypeface;
  textTypeface: SkTypeface;
  /** Null for a card without bundled art. */
  cardImages: (SkImage | null)[];
}

export async function loadScoreImageAssets(
  cardIds: number[],
): Promise<ScoreImageAssets> {
  const [displayTypeface, textTypeface, cardImages] = await Promise.all([
    loadTypeface(displayFont),
    loadTypeface(textFont),
    Promise.all(
      cardIds.map(id =>
        loadData(artByCardId[id], data =>
          Skia.Image.MakeImageFromEncoded(data),
        ),
      ),
    ),
  ]);
  return {displayTypeface, textTypeface, cardImages};
}

async function loadTypeface(assetId: number): Promise<SkTypeface> {
  const typeface = await loadData(assetId, data =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  if (!typeface) {
    throw new Error(`Font asset ${assetId} could not be decoded.`);
  }
  return typeface;
}
