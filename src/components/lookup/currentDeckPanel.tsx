import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import type {CurrentDeck} from '~/api/schema';
import {calculateMeanLevel} from '~/domain/battle';
import {DECK_SIZE, getCardIds} from '~/domain/deck';
import {calculateAverageElixir} from '~/domain/elixir';
import {formatDecimal, joinDetails} from '~/domain/format';
import {useCopyDeck} from '~/hooks/useCopyDeck';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {DeckGrid} from '../decks/deckGrid';
import {AppText} from '../ui/appText';
import {Button} from '../ui/button';
import {Panel} from '../ui/panel';
import {Row} from '../ui/row';

interface CurrentDeckPanelProps {
  deck: CurrentDeck;
}

export function CurrentDeckPanel({deck}: CurrentDeckPanelProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCardCatalog();
  const copyDeck = useCopyDeck();
  const isComplete = deck.cards.length === DECK_SIZE;
  const elixir = calculateAverageElixir(getCardIds(deck), catalog);
  return (
    <Panel
      testID="currentDeck"
      title={t('players.decks.current')}
      caption={joinDetails(
        isComplete && t('decks.row.elixir', {elixir: formatDecimal(elixir)}),
        t('decks.card.level', {
          level: formatDecimal(calculateMeanLevel(deck.cards)),
        }),
      )}>
      <DeckGrid
        cards={deck.cards}
        onPressCard={({cardId}) => navigation.push('CardDetail', {cardId})}
      />
      {isComplete ? (
        <Row>
          <Button
            size="small"
            variant="blue"
            label={t('players.decks.details')}
            onPress={() => navigation.push('DeckDetail', {deck})}
          />
          <Button
            isFlexible
            size="small"
            label={t('decks.copy.toGame')}
            onPress={() => copyDeck(deck)}
          />
        </Row>
      ) : (
        <AppText variant="caption">{t('players.decks.incomplete')}</AppText>
      )}
    </Panel>
  );
}
