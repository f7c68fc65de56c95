import PartyPopper from 'lucide-react-native/icons/party-popper';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {NearDeck, UpgradeAdvice} from '~/api/schema';
import {
  formatDecimal,
  formatPercent,
  joinDetails,
  MISSING_FIGURE,
} from '~/domain/format';
import {useAppNavigation} from '~/navigation/navigationHooks';
import type {CardTileState} from '../cards/cardTile';
import {DeckStrip} from '../decks/deckStrip';
import {AppText} from '../ui/appText';
import {EmptyState} from '../ui/emptyState';
import {Panel} from '../ui/panel';
import {SectionHeader} from '../ui/sectionHeader';
import {getLevelledCards} from './advisorLabels';
import {DeckHeading} from './deckHeading';
import {DeckRequirements} from './deckRequirements';

interface NearDecksProps {
  advice: UpgradeAdvice;
}

export function NearDecks({advice}: NearDecksProps): ReactElement {
  const {t} = useTranslation();
  const {nearDecks, decks, minLevel} = advice;
  if (nearDecks.length === 0) {
    return (
      <EmptyState
        icon={PartyPopper}
        title={t('advisor.near.emptyTitle')}
        message={t(
          decks.length > 0
            ? 'advisor.near.emptyMessage'
            : 'advisor.decks.noMetaMessage',
        )}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('advisor.near.title')}
        info={t('advisor.near.info', {minLevel})}
      />
      {nearDecks.map(deck => (
        <NearDeckPanel key={deck.deckKey} deck={deck} advice={advice} />
      ))}
    </>
  );
}

interface NearDeckPanelProps extends NearDecksProps {
  deck: NearDeck;
}

function NearDeckPanel({deck, advice}: NearDeckPanelProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const gold = deck.steps.reduce((total, step) => total + step.gold, 0);

  function getTileProps({level}: {level?: number}): CardTileState {
    if (level === undefined) {
      return {isDimmed: true, caption: MISSING_FIGURE, captionColor: 'loss'};
    }
    return level < advice.minLevel ? {captionColor: 'loss'} : {};
  }

  return (
    <Panel
      testID="nearDeck"
      onPress={() =>
        navigation.push('DeckDetail', {
          deck: {cards: deck.cards, towerTroopId: deck.towerTroopId},
          mode: 'ladder',
        })
      }>
      <DeckHeading
        name={deck.name}
        details={joinDetails(
          t('common.battleCount', {count: deck.battles}),
          t('decks.row.elixir', {elixir: formatDecimal(deck.avgElixir)}),
        )}
        winRate={deck.baseWinRate}
        winRateLabel={t('advisor.near.metaWinRate')}
        averageWinRate={advice.averageWinRate}
      />
      <DeckStrip cards={getLevelledCards(deck)} getTileProps={getTileProps} />
      <DeckRequirements deck={deck} />
      <AppText variant="caption">
        {joinDetails(
          gold > 0 && t('stats.card.gold', {gold}),
          t('advisor.near.onceReady', {
            winRate: formatPercent(deck.expectedWinRate),
          }),
        )}
      </AppText>
    </Panel>
  );
}
