import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import {Button} from '~/components/ui/button';
import {
  listRecentWarDecks,
  selectLatestWarDecks,
} from '~/domain/warDecks/recentWarDecks';
import {createSlots, createWarDeck} from '~/domain/warDecks/warDeckSet';
import {useLinkedBattles} from '~/hooks/useLinkedBattles';
import {useWarDecksStore} from '~/store/warDecksStore';

/** Fills the check with the decks of the latest war battles; renders nothing without any. */
export function ImportLatestButton(): ReactElement | null {
  const {t} = useTranslation();
  const catalog = useCardCatalog();
  const setDraft = useWarDecksStore(state => state.setDraft);
  const decks = selectLatestWarDecks(
    listRecentWarDecks(useLinkedBattles()),
  ).map(deck => createWarDeck(deck, null, catalog));

  return decks.length === 0 ? null : (
    <Button
      label={t('warDecks.check.importLatest')}
      onPress={() => setDraft({slots: createSlots(decks), setId: null})}
    />
  );
}
