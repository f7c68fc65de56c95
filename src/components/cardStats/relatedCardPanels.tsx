import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import type {CardDetail} from '~/api/schema';
import {MatchupRow} from '~/components/decks/matchupRow';
import {Panel} from '~/components/ui/panel';
import {useAppNavigation} from '~/navigation/navigationHooks';

const MAX_ROW_COUNT = 5;

interface RelatedCardPanelsProps {
  detail: CardDetail;
}

/** Partners and matchups, each compared with the card's own win rate. */
export function RelatedCardPanels({
  detail,
}: RelatedCardPanelsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {getCard} = useCardCatalog();
  const {name} = getCard(detail.cardId);
  const matchupsInfo = t('cards.detail.matchupsInfo', {name});
  const sections = [
    {
      title: t('cards.detail.partnersTitle'),
      info: t('cards.detail.partnersInfo', {name}),
      rows: detail.partners,
    },
    {
      title: t('cards.detail.bestMatchupsTitle'),
      info: matchupsInfo,
      rows: detail.bestMatchups,
    },
    {
      title: t('cards.detail.worstMatchupsTitle'),
      info: matchupsInfo,
      rows: detail.worstMatchups,
    },
  ].filter(section => section.rows.length > 0);

  return (
    <>
      {sections.map(({title, info, rows}) => (
        <Panel key={title} title={title} info={info}>
          {rows.slice(0, MAX_ROW_COUNT).map(related => (
            <MatchupRow
              key={related.cardId}
              cardId={related.cardId}
              title={getCard(related.cardId).name}
              record={related}
              isLowData={related.isLowData}
              averageWinRate={detail.record?.winRate ?? detail.averageWinRate}
              onPress={() =>
                navigation.push('CardDetail', {
                  cardId: related.cardId,
                  mode: detail.mode,
                })
              }
            />
          ))}
        </Panel>
      ))}
    </>
  );
}
