import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLinkedProfile} from '~/api/players';
import type {TrophyBand, TrophyBandRange} from '~/api/schema';
import {formatTrophyBand} from '~/domain/metaLabels';
import {Chip, ChipRow} from '../ui/chip';

interface TrophyBandChipsProps {
  bands: TrophyBandRange[];
  selectedBand: TrophyBand | null;
  onChange(band: TrophyBand | null): void;
}

export function TrophyBandChips({
  bands,
  selectedBand,
  onChange,
}: TrophyBandChipsProps): ReactElement {
  const {t} = useTranslation();
  const playerBand = useLinkedProfile()?.trophyBand;
  const ownBands = bands.filter(band => band.id === playerBand);
  const otherBands = bands.filter(band => band.id !== playerBand);
  return (
    <ChipRow>
      <Chip
        icon={Trophy}
        label={t('decks.bands.all')}
        accessibilityLabel={t('decks.bands.allTrophies')}
        isSelected={selectedBand === null}
        onPress={() => onChange(null)}
      />
      {/* The player's band comes first, so that it is visible without scrolling. */}
      {[...ownBands, ...otherBands].map(band => (
        <Chip
          key={band.id}
          label={
            band.id === playerBand
              ? t('decks.bands.own', {band: formatTrophyBand(band)})
              : formatTrophyBand(band)
          }
          isSelected={band.id === selectedBand}
          onPress={() => onChange(band.id)}
        />
      ))}
    </ChipRow>
  );
}
