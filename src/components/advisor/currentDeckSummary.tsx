import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {UpgradeAdvice} from '~/api/schema';
import {formatDecimal, joinDetails} from '~/domain/format';
import {DeckStrip} from '../decks/deckStrip';
import {Panel} from '../ui/panel';
import {getLevelledCards} from './advisorLabels';
import {DeckHeading} from './deckHeading';

interface CurrentDeckSummaryProps {
  advice: UpgradeAdvice;
}

/** The deck with which all advice is compared. */
export function CurrentDeckSummary({
  advice: {currentDeck, opponentLevel, averageWinRate},
}: CurrentDeckSummaryProps): ReactElement | null {
  const {t} = useTranslation();
  if (!currentDeck) {
    return null;
  }
  return (
    <Panel>
      <DeckHeading
        name={t('advisor.current.title')}
        details={joinDetails(
          t('decks.card.level', {level: formatDecimal(currentDeck.meanLevel)}),
          opponentLevel !== null &&
            t('advisor.current.opponents', {
              level: formatDecimal(opponentLevel),
            }),
        )}
        winRate={currentDeck.expectedWinRate}
        winRateLabel={t(
          currentDeck.isLowData ? 'advisor.estimated' : 'advisor.atLevels',
        )}
        averageWinRate={averageWinRate}
      />
      <DeckStrip cards={getLevelledCards(currentDeck)} />
    </Panel>
  );
}
