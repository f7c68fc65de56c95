import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import type {Deck, MetaMode} from '~/domain/deck';
import type {DeckOwnership} from '~/domain/deckOwnership';
import {formatPercent} from '~/domain/format';
import type {DeckFigures} from '~/hooks/useDeckFigures';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {CardTile, type CardTileState} from '../cards/cardTile';
import {DeckGrid} from '../decks/deckGrid';
import {SMALL_TILE_WIDTH} from '../decks/matchupRow';
import {WinRateChange} from '../decks/winRateChange';
import {AppText} from '../ui/appText';
import {InfoButton} from '../ui/infoButton';
import {Panel} from '../ui/panel';
import {Row} from '../ui/row';
import {DeckStatTiles} from './deckStatTiles';

interface DeckOverviewProps {
  deck: Deck;
  mode: MetaMode;
  figures: DeckFigures | undefined;
  ownership: DeckOwnership | undefined;
}

/** The cards, with the player's levels, above the deck's key figures. */
export function DeckOverview({
  deck,
  mode,
  figures,
  ownership,
}: DeckOverviewProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {getCard} = useCardCatalog();

  function getTileState(cardId: number): CardTileState {
    const level = ownership?.levelByCardId.get(cardId);
    // `level` is always set, so that the levels of a battle's deck never pass for the player's.
    return ownership && level === undefined
      ? {
          isDimmed: true,
          caption: t('decks.detail.missing'),
          captionColor: 'loss',
        }
      : {level};
  }

  return (
    <Panel>
      <DeckGrid
        cards={deck.cards}
        getTileProps={card => getTileState(card.cardId)}
        onPressCard={({cardId}) =>
          navigation.push('CardDetail', {cardId, mode})
        }
      />
      <DeckStatTiles deck={deck} figures={figures} />
      <Row>
        {deck.towerTroopId !== null && (
          <View aria-hidden>
            <CardTile cardId={deck.towerTroopId} width={SMALL_TILE_WIDTH} />
          </View>
        )}
        <View accessible style={styles.fill}>
          <AppText variant="label">
            {deck.towerTroopId === null
              ? t('decks.detail.anyTowerTroop')
              : getCard(deck.towerTroopId).name}
          </AppText>
          <AppText variant="caption">{t('decks.detail.towerTroop')}</AppText>
        </View>
        {figures?.record && (
          <View accessible style={styles.figure}>
            <AppText variant="label">{formatUsage(figures.usage)}</AppText>
            <AppText variant="caption">{t('decks.detail.usage')}</AppText>
          </View>
        )}
        {figures && figures.winRateChange !== null && (
          <View style={styles.figure}>
            <WinRateChange change={figures.winRateChange} />
            <AppText variant="caption">{t('decks.detail.change')}</AppText>
          </View>
        )}
        <InfoButton
          title={t('decks.detail.infoTitle')}
          message={t('decks.detail.info')}
        />
      </Row>
    </Panel>
  );
}

function formatUsage(usage: number): string {
  return usage < 0.001 ? `<${formatPercent(0.001)}` : formatPercent(usage);
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  figure: {alignItems: 'center', paddingHorizontal: 2},
});
