import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import {useDeckDetail} from '~/api/metaDecks';
import {useLinkedProfile} from '~/api/players';
import {BandRecordBanner} from '~/components/deckDetail/bandRecordBanner';
import {DeckActions} from '~/components/deckDetail/deckActions';
import {DeckAnalysis} from '~/components/deckDetail/deckAnalysis';
import {DeckOverview} from '~/components/deckDetail/deckOverview';
import {ShareDeckButton} from '~/components/deckDetail/shareDeckButton';
import {Banner} from '~/components/ui/banner';
import {ModeBar} from '~/components/ui/modeBar';
import {QueryBanner, QueryView} from '~/components/ui/queryView';
import {Screen} from '~/components/ui/screen';
import {getDeckKey} from '~/domain/deck';
import {getDeckOwnership} from '~/domain/deckOwnership';
import {findDeckViolation} from '~/domain/deckSlots';
import {useDeckFigures} from '~/hooks/useDeckFigures';
import {useRouteParams} from '~/navigation/navigationHooks';

export function DeckDetailScreen(): ReactElement {
  const {t} = useTranslation();
  const {deck, trophyBand, ...params} = useRouteParams<'DeckDetail'>();
  const [mode, setMode] = useState(params.mode ?? 'ladder');
  const violation = findDeckViolation(deck, useCardCatalog().getCard);
  const deckKey = getDeckKey(deck);
  const query = useDeckDetail(violation ? null : deckKey, mode);
  const figures = useDeckFigures(deckKey, mode, query.data);
  const profile = useLinkedProfile();
  const ownership = profile && getDeckOwnership(deck, profile.cards);
  const title = figures?.name ?? t('decks.detail.title');

  return (
    <Screen
      title={title}
      onRefresh={violation ? undefined : query.refetch}
      headerRight={
        <ShareDeckButton
          deck={deck}
          name={title}
          isDisabled={violation !== null}
        />
      }
      actionBar={
        <DeckActions
          deck={deck}
          name={figures?.name}
          isLegal={violation === null}
        />
      }>
      {violation ? (
        <Banner
          tone="danger"
          title={t('decks.copy.rejected')}
          message={t(`decks.copy.violations.${violation}`)}
        />
      ) : (
        <ModeBar mode={mode} onChange={setMode} />
      )}
      <QueryBanner query={query} />
      <DeckOverview
        deck={deck}
        mode={mode}
        figures={figures}
        ownership={ownership}
      />
      {mode === 'ladder' && trophyBand && (
        <BandRecordBanner deckKey={deckKey} trophyBand={trophyBand} />
      )}
      {!violation && (
        <QueryView query={query} hasBanner={false}>
          {detail => (
            <DeckAnalysis detail={detail} ownership={ownership} query={query} />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
