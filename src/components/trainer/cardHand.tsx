import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import {
  getCardCycle,
  getPlayCost,
  HAND_SIZE,
  type Round,
} from '~/domain/trainer/round';
import {CardTile} from '../cards/cardTile';
import {AppText} from '../ui/appText';
import {Row} from '../ui/row';

const NEXT_CARD_WIDTH = 40;
const MAX_CARD_WIDTH = 78;
/** The width that padding, gaps and the next card take from the window. */
const RESERVED_WIDTH = 96;

interface CardHandProps {
  round: Round;
  elixir: number;
  onPlay(handIndex: number): void;
}

export function CardHand({round, elixir, onPlay}: CardHandProps): ReactElement {
  const {t} = useTranslation();
  const {getCard} = useCardCatalog();
  const cardWidth = Math.min(
    MAX_CARD_WIDTH,
    (useWindowDimensions().width - RESERVED_WIDTH) / HAND_SIZE,
  );
  const cycle = getCardCycle(round);
  const nextCard = cycle[HAND_SIZE];

  return (
    <Row style={styles.hand}>
      <View>
        <AppText variant="caption" isCentered>
          {t('trainer.round.next')}
        </AppText>
        {nextCard && (
          <CardTile cardId={nextCard.cardId} width={NEXT_CARD_WIDTH} />
        )}
      </View>
      {cycle.slice(0, HAND_SIZE).map((card, handIndex) => {
        const cost = getPlayCost(round, card);
        return (
          <CardTile
            key={handIndex}
            cardId={card.cardId}
            width={cardWidth}
            isDimmed={cost > elixir}
            accessibilityLabel={t('trainer.round.playCard', {
              name: getCard(card.cardId).name,
              cost,
            })}
            onPress={() => onPlay(handIndex)}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  hand: {alignItems: 'flex-end', justifyContent: 'space-between'},
});
