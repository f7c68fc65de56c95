import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import {useCardStats} from '~/api/cardStats';
import {CardListControls} from '~/components/cardStats/cardListControls';
import {MetaStamp} from '~/components/cardStats/metaStamp';
import {UsageRow} from '~/components/cardStats/usageRow';
import {NoCardMatchState} from '~/components/cards/noCardMatchState';
import {InfoButton} from '~/components/ui/infoButton';
import {ModeBar} from '~/components/ui/modeBar';
import {Screen} from '~/components/ui/screen';
import {ScreenList} from '~/components/ui/screenList';
import {buildCardList, type CardListOptions} from '~/domain/cardList';
import {formatPercent, joinDetails} from '~/domain/format';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {useDeckListStore} from '~/store/deckListStore';

const DEFAULT_OPTIONS: CardListOptions = {
  searchText: '',
  category: 'all',
  order: {key: 'usage', isDescending: true},
};

export function CardsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCardCatalog();
  const [mode, setMode] = useState(useDeckListStore.getState().mode);
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const query = useCardStats(mode);
  const stats = query.data?.items;
  const averageWinRate = query.data?.averageWinRate ?? 0;
  const cards = useMemo(
    () => (stats ? buildCardList(stats, catalog, options) : []),
    [stats, catalog, options],
  );

  return (
    <Screen
      title={t('cards.list.title')}
      isScrollable={false}
      headerRight={
        query.data && (
          <InfoButton
            isInHeader
            title={t('cards.list.infoTitle')}
            message={t('cards.list.info', {
              average: formatPercent(averageWinRate),
            })}
          />
        )
      }>
      <ScreenList
        query={query}
        header={
          <>
            <ModeBar mode={mode} onChange={setMode} />
            <CardListControls options={options} onChange={setOptions} />
            <MetaStamp query={query} />
          </>
        }
        data={cards}
        keyExtractor={card => String(card.id)}
        renderItem={({item: card}) => (
          <UsageRow
            cardId={card.id}
            title={card.name}
            subtitle={joinDetails(
              t(`cards.rarities.${card.rarity}`),
              t('cards.elixirCost', {elixir: card.elixir ?? '?'}),
            )}
            stat={{...card.stat, winRate: card.stat.record?.winRate ?? null}}
            maxUsage={stats?.[0]?.usage ?? 0}
            averageWinRate={averageWinRate}
            onPress={() =>
              navigation.push('CardDetail', {cardId: card.id, mode})
            }
          />
        )}
        empty={
          <NoCardMatchState
            onShowAll={() =>
              setOptions({...DEFAULT_OPTIONS, order: options.order})
            }
          />
        }
      />
    </Screen>
  );
}
