import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {WarDeckOption} from '~/api/schema';
import {AppText} from '~/components/ui/appText';
import {DeckHeading} from '~/components/warDecks/deckHeading';
import {EVEN_CHANCE} from '~/domain/battle';
import {formatDecimal, formatPercent, joinDetails} from '~/domain/format';
import {i18n} from '~/i18n/i18n';
import {getWinRateColor} from '~/theme';

interface OptionHeadingProps {
  option: WarDeckOption;
  number?: number;
}

export function OptionHeading({
  option,
  number,
}: OptionHeadingProps): ReactElement {
  const {t} = useTranslation();
  return (
    <DeckHeading
      number={number}
      name={option.name}
      details={joinDetails(
        t('warDecks.elixir', {elixir: formatDecimal(option.avgElixir)}),
        t('warDecks.builder.level', {level: formatDecimal(option.meanLevel)}),
      )}>
      <View style={styles.figure}>
        <AppText
          variant="figure"
          color={getWinRateColor(option.expectedWinRate, EVEN_CHANCE)}>
          {formatPercent(option.expectedWinRate)}
        </AppText>
        <AppText variant="caption">{t('warDecks.builder.expected')}</AppText>
      </View>
    </DeckHeading>
  );
}

/** Where the deck comes from, and how many battles back its figure. */
export function OptionEvidence({option}: OptionHeadingProps): ReactElement {
  const {t} = useTranslation();
  const sampleKey = option.isLowData
    ? 'decks.lowDataBattles'
    : 'common.battleCount';
  return (
    <AppText variant="caption" color={option.isLowData ? 'gold' : undefined}>
      {joinDetails(
        describeOrigin(option.changedCardCount),
        option.battles === 0
          ? t('warDecks.builder.untested')
          : t(sampleKey, {count: option.battles}),
      )}
    </AppText>
  );
}

function describeOrigin(changedCardCount: number | null): string {
  if (changedCardCount === null) {
    return i18n.t('warDecks.builder.assembled');
  }
  return changedCardCount === 0
    ? i18n.t('warDecks.builder.metaDeck')
    : i18n.t('warDecks.builder.changed', {count: changedCardCount});
}

const styles = StyleSheet.create({
  figure: {alignItems: 'flex-end'},
});
