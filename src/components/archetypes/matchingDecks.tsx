import Layers from 'lucide-react-native/icons/layers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useMetaDecks} from '~/api/metaDecks';
import {DeckSection} from '~/components/cardStats/deckSection';
import {EmptyState} from '~/components/ui/emptyState';
import {QueryView} from '~/components/ui/queryView';
import type {MetaMode} from '~/domain/deck';
import {filterDecks, type DeckFilter} from '~/domain/deckList';
import {formatCount} from '~/domain/format';

interface MatchingDecksProps {
  title: string;
  mode: MetaMode;
  filter: DeckFilter;
  onBeforeOpen?(): void;
}

/** The listed decks that pass `filter`, most played first. */
export function MatchingDecks({
  mode,
  filter,
  ...sectionProps
}: MatchingDecksProps): ReactElement {
  const {t} = useTranslation();
  return (
    <QueryView query={useMetaDecks(mode)} hasBanner={false}>
      {({items, minBattles, averageWinRate}) => {
        const decks = filterDecks(items, filter);
        return decks.length > 0 ? (
          <DeckSection
            {...sectionProps}
            decks={decks}
            averageWinRate={averageWinRate}
          />
        ) : (
          <EmptyState
            icon={Layers}
            title={t('cards.map.noDecksTitle')}
            message={t('cards.map.noDecksMessage', {
              minBattles: formatCount(minBattles),
            })}
          />
        );
      }}
    </QueryView>
  );
}
