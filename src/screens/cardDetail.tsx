import Hammer from 'lucide-react-native/icons/hammer';
import Swords from 'lucide-react-native/icons/swords';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import {useCardDaily, useCardDetail} from '~/api/cardStats';
import {CardFormsPanel} from '~/components/cardStats/cardFormsPanel';
import {CardSummary} from '~/components/cardStats/cardSummary';
import {CardTrendPanel} from '~/components/cardStats/cardTrendPanel';
import {DeckSection} from '~/components/cardStats/deckSection';
import {MetaStamp} from '~/components/cardStats/metaStamp';
import {RelatedCardPanels} from '~/components/cardStats/relatedCardPanels';
import {Banner} from '~/components/ui/banner';
import {Button} from '~/components/ui/button';
import {EmptyState} from '~/components/ui/emptyState';
import {ModeBar} from '~/components/ui/modeBar';
import {QueryBanner, QueryView} from '~/components/ui/queryView';
import {Screen} from '~/components/ui/screen';
import {createDeckCard} from '~/domain/deckSlots';
import {useOpenInBuilder} from '~/hooks/useOpenInBuilder';
import {useRouteParams} from '~/navigation/navigationHooks';
import {useDeckListStore} from '~/store/deckListStore';

export function CardDetailScreen(): ReactElement {
  const {t} = useTranslation();
  const {cardId, mode: initialMode} = useRouteParams<'CardDetail'>();
  const [mode, setMode] = useState(
    initialMode ?? useDeckListStore.getState().mode,
  );
  const card = useCardCatalog().getCard(cardId);
  const detailQuery = useCardDetail(cardId, mode);
  const dailyQuery = useCardDaily(cardId, mode);
  const openInBuilder = useOpenInBuilder();

  return (
    <Screen
      title={card.name}
      onRefresh={() =>
        Promise.all([detailQuery.refetch(), dailyQuery.refetch()])
      }
      actionBar={
        <Button
          isFlexible
          icon={Hammer}
          label={t('cards.detail.buildDeck')}
          onPress={() =>
            openInBuilder({
              cards: [createDeckCard(cardId, 'base')],
              towerTroopId: null,
            })
          }
        />
      }>
      <QueryBanner query={detailQuery} />
      <ModeBar mode={mode} onChange={setMode} />
      <CardSummary card={card} detail={detailQuery.data} />
      <MetaStamp query={detailQuery} />
      <QueryView query={detailQuery} hasBanner={false}>
        {detail =>
          detail.battles === 0 ? (
            <EmptyState
              icon={Swords}
              title={t('cards.detail.unplayedTitle')}
              message={t('cards.detail.unplayedMessage')}
            />
          ) : (
            <>
              {detail.isLowData && (
                <Banner
                  tone="notice"
                  title={t('common.lowData')}
                  message={t('cards.detail.lowDataMessage')}
                />
              )}
              <CardFormsPanel detail={detail} />
              <CardTrendPanel query={dailyQuery} />

              <RelatedCardPanels detail={detail} />
              {detail.topDecks.length > 0 ? (
                <DeckSection
                  title={t('cards.detail.topDecksTitle')}
                  decks={detail.topDecks}
                  averageWinRate={detail.averageWinRate}
                />
              ) : (
                <Banner title={t('cards.detail.noTopDecks')} />
              )}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
