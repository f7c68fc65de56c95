import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import type {AdvisedDeck, UpgradeAdvice} from '~/api/schema';
import {formatDecimal, joinDetails} from '~/domain/format';
import {useCopyDeck} from '~/hooks/useCopyDeck';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {getSignColor} from '../battles/battleLabels';
import {DeckGrid} from '../decks/deckGrid';
import {AppText} from '../ui/appText';
import {Badge} from '../ui/badge';
import {Button} from '../ui/button';
import {Panel} from '../ui/panel';
import {Row} from '../ui/row';
import {formatFormName, formatPoints, getLevelledCards} from './advisorLabels';
import {DeckHeading} from './deckHeading';

interface PlayableDeckPanelProps {
  deck: AdvisedDeck;
  rank: number;
  advice: Pick<UpgradeAdvice, 'currentDeck' | 'averageWinRate'>;
}

export function PlayableDeckPanel({
  deck,
  rank,
  advice: {currentDeck, averageWinRate},
}: PlayableDeckPanelProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCardCatalog();
  const copyDeck = useCopyDeck();
  const isCurrent = deck.deckKey === currentDeck?.deckKey;
  const difference =
    currentDeck && !isCurrent
      ? deck.expectedWinRate - currentDeck.expectedWinRate
      : null;
  const gameDeck = {cards: deck.cards, towerTroopId: deck.towerTroopId};

  return (
    <Panel testID="playableDeck">
      <DeckHeading
        rank={rank}
        name={deck.name}
        badge={
          isCurrent && <Badge tone="gold" label={t('decks.row.yourDeck')} />
        }
        details={joinDetails(
          deck.isLowData
            ? t('common.lowData')
            : t('common.battleCount', {count: deck.battles}),
          t('decks.row.elixir', {elixir: formatDecimal(deck.avgElixir)}),
        )}
        winRate={deck.expectedWinRate}
        winRateLabel={t(
          deck.isLowData ? 'advisor.estimated' : 'advisor.atLevels',
        )}
        averageWinRate={averageWinRate}
      />
      <DeckGrid cards={getLevelledCards(deck)} />
      {deck.missingForms.length > 0 && (
        <AppText variant="caption">
          {t('advisor.decks.withoutForms', {
            forms: deck.missingForms
              .map(card => formatFormName(card, catalog))
              .join(', '),
          })}
        </AppText>
      )}
      <Row>
        <AppText
          variant="caption"
          color={getSignColor(difference ?? 0)}
          style={styles.comparison}>
          {difference !== null &&
            t('advisor.decks.versusCurrent', {
              points: formatPoints(difference),
            })}
        </AppText>
        <Button
          size="small"
          variant="blue"
          label={t('players.decks.details')}
          onPress={() =>
            navigation.push('DeckDetail', {deck: gameDeck, mode: 'ladder'})
          }
        />
        <Button
          size="small"
          label={t('decks.copy.short')}
          accessibilityLabel={t('decks.copy.named', {name: deck.name})}
          onPress={() => copyDeck(gameDeck)}
          style={styles.copy}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  comparison: {flex: 1},
  copy: {minWidth: 84},
});
