import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AdvisedDeck, UpgradeAdvice} from '~/api/schema';
import {formatTrophyBand} from '~/domain/metaLabels';
import {AppText} from '../ui/appText';
import {Banner} from '../ui/banner';
import {SectionHeader} from '../ui/sectionHeader';
import {PlayableDeckPanel} from './playableDeckPanel';

interface PlayableDecksProps {
  advice: UpgradeAdvice;
}

export function PlayableDecks({advice}: PlayableDecksProps): ReactElement {
  const {t} = useTranslation();
  const {decks, builtDecks, nearDecks, trophyBand, minLevel} = advice;
  const renderDeck = (deck: AdvisedDeck, index: number): ReactElement => (
    <PlayableDeckPanel
      key={deck.deckKey}
      deck={deck}
      rank={index + 1}
      advice={advice}
    />
  );

  return (
    <>
      {decks.length > 0 ? (
        <SectionHeader
          title={t('advisor.decks.title')}
          info={t('advisor.decks.info', {minLevel})}
          caption={
            trophyBand
              ? t('advisor.decks.band', {band: formatTrophyBand(trophyBand)})
              : t('advisor.decks.allLadder')
          }
        />
      ) : (
        <Banner
          title={t('advisor.decks.noneTitle')}
          message={
            nearDecks.length > 0
              ? t('advisor.decks.noneMessage')
              : t('advisor.decks.noMetaMessage')
          }
        />
      )}
      {decks.length > 0 && !trophyBand && (
        <AppText variant="caption">{t('advisor.decks.bandFallback')}</AppText>
      )}
      {decks.map(renderDeck)}
      {builtDecks.length > 0 && (
        <SectionHeader
          title={t('advisor.decks.builtTitle')}
          info={t('advisor.decks.builtInfo', {minLevel})}
        />
      )}
      {builtDecks.map(renderDeck)}
    </>
  );
}
