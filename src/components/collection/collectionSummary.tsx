import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  countByStatus,
  type CollectionCard,
  type CollectionStatus,
} from '~/domain/collection';
import type {ColorName} from '~/theme';
import {Panel} from '../ui/panel';
import {ProgressBar} from '../ui/progressBar';
import {ScalePressable} from '../ui/scalePressable';
import {StatRow, StatTile} from '../ui/statTile';

const TILES = [
  {status: 'evolution', color: 'elixir'},
  {status: 'hero', color: 'gold'},
  {status: 'maxed', color: 'text'},
  {status: 'upgradable', color: 'win'},
] as const satisfies {status: CollectionStatus; color: ColorName}[];

interface CollectionSummaryProps {
  collection: CollectionCard[];
  /** Opens the collection with a filter. */
  onSelect(status: CollectionStatus): void;
}

export function CollectionSummary({
  collection,
  onSelect,
}: CollectionSummaryProps): ReactElement {
  const {t} = useTranslation();
  const total = collection.length;
  const owned = total - countByStatus(collection, 'missing');
  return (
    <Panel
      title={t('stats.segments.collection')}
      caption={t('stats.collection.cardCount', {owned, total})}>
      <ProgressBar progress={owned / total} color="gold" height={8} />
      <StatRow>
        {TILES.map(({status, color}) => (
          <ScalePressable
            key={status}
            onPress={() => onSelect(status)}
            style={styles.tile}>
            <StatTile
              value={countByStatus(collection, status)}
              label={t(`stats.collection.tiles.${status}`)}
              color={color}
            />
          </ScalePressable>
        ))}
      </StatRow>
    </Panel>
  );
}

const styles = StyleSheet.create({tile: {flex: 1, flexDirection: 'row'}});
