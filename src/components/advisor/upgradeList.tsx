import Crown from 'lucide-react-native/icons/crown';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {UpgradeAdvice} from '~/api/schema';
import {ShowAllButton} from '../deckDetail/showAllButton';
import {AppText} from '../ui/appText';
import {Chip} from '../ui/chip';
import {EmptyState} from '../ui/emptyState';
import {SectionHeader} from '../ui/sectionHeader';
import {hasCopies, UpgradeRow} from './upgradeRow';

const COLLAPSED_COUNT = 6;

interface UpgradeListProps {
  advice: UpgradeAdvice;
}

export function UpgradeList({
  advice: {upgrades, currentDeck, minLevel, hasLevelEffect},
}: UpgradeListProps): ReactElement {
  const {t} = useTranslation();
  const [isReadyOnly, setIsReadyOnly] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const [bestUpgrade] = upgrades;
  if (!bestUpgrade) {
    const reason = hasLevelEffect ? 'maxed' : 'noEffect';
    return (
      <EmptyState
        icon={hasLevelEffect ? Crown : Hourglass}
        title={t(`advisor.upgrades.${reason}Title`)}
        message={t(`advisor.upgrades.${reason}Message`)}
      />
    );
  }

  // The power of ten nearest to the best upgrade's cost keeps a beginner's figures readable.
  const goldUnit = 10 ** Math.round(Math.log10(bestUpgrade.gold));
  const isCurrentDeckMaxed = currentDeck?.cards.every(card =>
    upgrades.every(({cardId}) => cardId !== card.cardId),
  );
  const ready = upgrades.filter(hasCopies);
  const listed = isReadyOnly && ready.length > 0 ? ready : upgrades;
  return (
    <>
      <SectionHeader
        title={t('advisor.upgrades.title')}
        info={t('advisor.upgrades.info', {minLevel})}
        action={
          <Chip
            label={t('advisor.upgrades.ready', {count: ready.length})}
            isSelected={listed === ready}
            isDisabled={ready.length === 0}
            onPress={() => setIsReadyOnly(!isReadyOnly)}
          />
        }
      />
      {isCurrentDeckMaxed && (
        <AppText variant="caption">
          {t('advisor.upgrades.currentMaxed')}
        </AppText>
      )}
      {(isExpanded ? listed : listed.slice(0, COLLAPSED_COUNT)).map(upgrade => (
        <UpgradeRow
          key={upgrade.cardId}
          upgrade={upgrade}
          rank={upgrades.indexOf(upgrade) + 1}
          goldUnit={goldUnit}
          currentDeckKey={currentDeck?.deckKey}
        />
      ))}
      {listed.length > COLLAPSED_COUNT && (
        <ShowAllButton
          label={t('players.decks.showMore', {
            count: listed.length - COLLAPSED_COUNT,
          })}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </>
  );
}
