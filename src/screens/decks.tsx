import {useScrollToTop} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import {type ReactElement, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {buildListEntries, type ListEntry} from '~/ads/adSlots';
import {HouseBanner} from '~/ads/houseBanner';
import {useLinkedProfile} from '~/api/players';
import type {MetaDeck} from '~/api/schema';
import {DeckFilterSheet} from '~/components/decks/deckFilterSheet';
import {DeckListControls} from '~/components/decks/deckListControls';
import {DeckListSummary} from '~/components/decks/deckListSummary';
import {DeckRow} from '~/components/decks/deckRow';
import {DeckRowSkeleton} from '~/components/decks/deckRowSkeleton';
import {EmptyDeckList} from '~/components/decks/emptyDeckList';
import {Button} from '~/components/ui/button';
import {Screen} from '~/components/ui/screen';
import {ScreenList} from '~/components/ui/screenList';
import {getDeckKey} from '~/domain/deck';
import {useDeckList} from '~/hooks/useDeckList';
import {useDeckRowActions} from '~/hooks/useDeckRowActions';
import {useIsPro} from '~/hooks/useIsPro';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {useDeckListStore} from '~/store/deckListStore';

export function DecksScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {mode, filter, setFilter} = useDeckListStore();
  const {query, decks, bands} = useDeckList();
  const list = query.data;
  const isPro = useIsPro();
  const entries = useMemo(
    () => buildListEntries(decks, !isPro),
    [decks, isPro],
  );
  const rowActions = useDeckRowActions(list?.trophyBand);
  const currentDeck = useLinkedProfile()?.currentDeck;
  const currentDeckKey = currentDeck && getDeckKey(currentDeck);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const listRef = useRef<FlashListRef<ListEntry<MetaDeck>>>(null);
  useScrollToTop(listRef);

  return (
    <Screen
      title={t('common.tabs.Decks')}
      isScrollable={false}
      headerRight={
        <Button
          size="small"
          variant="blue"
          icon={ChartScatter}
          label={t('decks.map')}
          onPress={() => navigation.navigate('ArchetypeMap', {mode})}
        />
      }>
      <ScreenList
        ref={listRef}
        query={query}
        data={entries}
        keyExtractor={entry =>
          entry.kind === 'ad' ? `ad${entry.slotIndex}` : entry.item.deckKey
        }
        getItemType={entry => entry.kind}
        renderItem={({item: entry}) =>
          entry.kind === 'ad' ? (
            <HouseBanner slotIndex={entry.slotIndex} />
          ) : (
            <DeckRow
              deck={entry.item}
              rank={entry.rank}
              averageWinRate={list?.averageWinRate ?? entry.item.winRate}
              isCurrentDeck={entry.item.deckKey === currentDeckKey}
              {...rowActions}
            />
          )
        }
        header={
          <>
            <DeckListControls
              bands={bands}
              onOpenFilters={() => setIsFilterOpen(true)}
            />
            {list && (
              <DeckListSummary
                list={list}
                matchCount={decks.length}
                query={query}
              />
            )}
          </>
        }
        skeleton={[0, 1, 2].map(index => (
          <DeckRowSkeleton key={index} />
        ))}
        empty={list && <EmptyDeckList list={list} />}
      />
      {isFilterOpen && (
        <DeckFilterSheet
          decks={list?.items ?? []}
          filter={filter}
          onChange={setFilter}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
}
