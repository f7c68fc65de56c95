import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MetaDeckList} from '~/api/schema';
import {
  formatCompactCount,
  formatCount,
  formatPercent,
  joinDetails,
} from '~/domain/format';
import {formatPeriod} from '~/domain/metaLabels';
import {useIsNarrowScreen} from '~/hooks/useIsNarrowScreen';
import {AppText} from '../ui/appText';
import {Banner} from '../ui/banner';
import {DataStamp} from '../ui/dataStamp';
import {InfoButton} from '../ui/infoButton';
import type {QueryState} from '../ui/queryView';
import {Row} from '../ui/row';

interface DeckListSummaryProps {
  list: MetaDeckList;
  matchCount: number;
  query: QueryState;
}

/** Where the list's figures come from, and how old they are. */
export function DeckListSummary({
  list,
  matchCount,
  query,
}: DeckListSummaryProps): ReactElement {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const period = formatPeriod(list);
  const count = list.items.length;
  const average = formatPercent(list.averageWinRate);
  return (
    <>
      {list.isBandFallback && (
        <Banner
          title={t('decks.bands.fallbackTitle')}
          message={t('decks.bands.fallbackMessage')}
        />
      )}
      <View style={styles.lines}>
        {list.battleCount > 0 && (
          <Row gap="xs">
            <AppText variant="caption" color="text" style={styles.summary}>
              {joinDetails(
                matchCount === count
                  ? t('decks.list.deckCount', {count})
                  : t('decks.list.matchCount', {matchCount, count}),
                t('decks.list.battles', {
                  battles: formatCompactCount(list.battleCount),
                }),
                isNarrow ? period : t('decks.list.average', {average}),
              )}
            </AppText>
            <InfoButton
              title={t('decks.list.infoTitle')}
              message={t('decks.list.info', {
                average,
                minBattles: formatCount(list.minBattles),
              })}
            />
          </Row>
        )}
        <DataStamp
          updatedAt={list.updatedAt}
          details={isNarrow ? undefined : period}
          isSampleData={list.isSampleData}
          query={query}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lines: {marginVertical: -2},
  summary: {flexShrink: 1},
});
