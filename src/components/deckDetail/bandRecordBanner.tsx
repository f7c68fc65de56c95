import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useMetaDecks} from '~/api/metaDecks';
import type {TrophyBand} from '~/api/schema';
import {formatPercent} from '~/domain/format';
import {formatTrophyBand} from '~/domain/metaLabels';
import {Banner} from '../ui/banner';

interface BandRecordBannerProps {
  deckKey: string;
  trophyBand: TrophyBand;
}

/** Repeats the figures of the row that was tapped, because the detail covers all of ladder. */
export function BandRecordBanner({
  deckKey,
  trophyBand,
}: BandRecordBannerProps): ReactElement | null {
  const {t} = useTranslation();
  const list = useMetaDecks('ladder', trophyBand).data;
  const band = list?.trophyBands.find(({id}) => id === list.trophyBand);
  const deck = list?.items.find(item => item.deckKey === deckKey);
  if (!band || !deck) {
    return null;
  }
  return (
    <Banner
      icon={Trophy}
      title={t('decks.detail.band.title', {
        band: formatTrophyBand(band),
        winRate: formatPercent(deck.winRate),
      })}
      message={t('decks.detail.band.message', {count: deck.battles})}
    />
  );
}
